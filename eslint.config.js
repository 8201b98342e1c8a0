import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** For each mobile directory, the sibling directories that it may import. */
const MOBILE_IMPORTS = {
  app: ['hooks', 'context', 'components', 'constants'],
  hooks: ['context', 'store', 'constants'],
  context: ['store', 'constants'],
  store: [],
  components: ['context', 'constants'],
  constants: [],
  services: ['modules', 'widgets', 'constants'],
  widgets: ['constants'],
  modules: [],
};

const mobileZones = Object.entries(MOBILE_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `mobile/${directory}`,
  from: 'mobile',
  except: [directory, ...allowedDirectories, 'assets', 'node_modules'],
}));

const importZones = [
  ...mobileZones,
  { target: 'mobile/components', from: 'mobile/context', except: ['ThemeContext.jsx'] },
  { target: 'mobile/index.js', from: ['mobile/dev', 'mobile/test'] },
  { target: 'mobile', from: 'backend' },
  { target: 'core', from: ['mobile', 'backend'] },
  { target: ['backend/app', 'backend/database'], from: 'backend/readers' },
  {
    target: ['backend/*.js', 'backend/app', 'backend/database', 'backend/mail', 'backend/readers'],
    from: ['backend/dev', 'backend/test', 'mobile'],
  },
];

// Jest and browsers provide these APIs, so only lint catches them before they throw on a phone.
const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
    ...['RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'ListFormat', 'Segmenter'].map((property) => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
  ],
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'mobile/targets', 'test-results']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/jsconfig.json` } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/**/*.js', 'mobile/**/*.{js,jsx}'],
    ignores: ['*/test/**'],
    rules: hermesRules,
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    ignores: ['mobile/dev/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a fake from mobile/dev instead.' },
      ],
    },
  },
  {
    files: ['{backend,benchmarks,e2e,.ci,core/test,mobile/plugins}/**/*.js', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
