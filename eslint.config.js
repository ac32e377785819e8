import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const SHIPPED = ['app', 'src', 'domain', 'server', 'bridge'];

/** What each shipped folder may import besides itself. */
const MAY_IMPORT = {
  domain: [],
  app: ['src', 'domain'],
  src: ['domain'],
  server: ['domain'],
  bridge: ['domain'],
};

/** Inside src/, each layer imports only the ones after it. */
const LAYERS = ['components', 'hooks', 'contexts', 'stores', 'services', 'theme'];

const zones = [
  ...SHIPPED.map((folder) => ({
    target: folder,
    from: [...SHIPPED, ...TOOLING].filter(
      (other) => other !== folder && !MAY_IMPORT[folder].includes(other),
    ),
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  })),
  { target: 'src/components/ui', from: ['domain', 'src/stores', 'src/services'] },
  { target: 'src/components/ui', from: 'src/components', except: ['ui'] },
];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'history'];

export default defineConfig([
  globalIgnores(['dist', '.dev', '.expo', 'public/vendor', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-unresolved': ['error', { ignore: ['/generated/'] }],
      // tsc checks these, and knows CommonJS packages better.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SHIPPED.map((folder) => `${folder}/**`),
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['app/**', 'src/**', 'domain/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] },
  },
  {
    files: ['domain/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(?!\\.|zod$|date-fns/)' }] }],
      'no-restricted-syntax': [
        'error',
        "NewExpression[callee.name='Date'][arguments.length=0]",
        "MemberExpression[object.name='Date'][property.name='now']",
        "MemberExpression[object.name='Math'][property.name='random']",
      ],
    },
  },
]);
