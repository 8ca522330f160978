const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const FORBIDDEN_IMPORTS_BY_LAYER = {
  components: ['pages', 'navigation', 'models', 'database', 'adapters'],
  context: ['pages', 'navigation', 'components', 'models', 'database', 'adapters'],
  pages: ['navigation', 'models', 'database', 'adapters'],
  services: ['pages', 'navigation', 'components', 'context', 'adapters'],
  models: ['pages', 'navigation', 'components', 'context', 'services', 'adapters'],
  database: ['pages', 'navigation', 'components', 'context', 'services', 'models', 'adapters'],
  adapters: ['pages', 'navigation', 'components', 'context', 'services', 'models', 'database'],
  locales: ['pages', 'navigation', 'components', 'context', 'services', 'models', 'adapters'],
  navigation: ['models', 'database', 'adapters'],
};

const importZones = [
  {
    target: ['./src', './App.js', './index.js', './registerApp.js'],
    from: ['./dev', './test', './bench'],
  },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src/utils', from: './src', except: ['./utils'] },
  { target: './src/styles', from: './src', except: ['./styles'] },
  { target: './src/services/*/*Transactions.js', from: './src/services/*/*Service.js' },
  ...Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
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
