require('./preview').exportPreview();
