import { DeviceActivitySelectionView } from 'react-native-device-activity';

import { SelectionIconsView } from '../modules/fairtime-ios';
import { createActivityViews } from './components/picker/activityViews';

export const PICKER_VIEWS = createActivityViews({
  DeviceActivitySelectionView,
  SelectionIconsView,
});
