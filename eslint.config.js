const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each directory of src/ imports only itself and the directories listed here.
const ALLOWED_IMPORTS_BY_LAYER = {
  navigation: [
    'pages',
    'components',
    'context',
    'services',
    'locales',
    'styles',
    'domain',
    'utils',
  ],
  pages: ['components', 'context', 'services', 'locales', 'styles', 'domain', 'utils'],
  components: ['context', 'services', 'locales', 'styles', 'domain', 'utils'],
  context: ['services', 'locales', 'styles', 'domain', 'utils'],
  services: ['models', 'database', 'locales', 'domain', 'utils'],
  models: ['database', 'domain', 'utils'],
  database: ['domain', 'utils'],
  adapters: ['locales', 'styles', 'domain', 'utils'],
  locales: ['domain', 'utils'],
  styles: [],
  domain: [],
  utils: [],
};

const importZones = [
  {
    target: ['./src', './App.js', './index.js', './registerApp.js'],
    from: ['./dev', './test', './bench'],
  },
  { target: './src/services/*/*Transactions.js', from: './src/services/*/*Service.js' },
  {
    target: './src/{navigation,pages,components,context}/**',
    from: './src/services/*/*Transactions.js',
  },
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['ios/', 'android/', 'targets/', '.tools/', '**/dist/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/{domain,models,database,services}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
