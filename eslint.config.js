import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A folder imports only folders on the lines below its own.
const SERVER_LAYERS = [
  ['commands'],
  ['demo'],
  ['loans', 'selling', 'auctions', 'searches', 'chat', 'road', 'faq', 'stock'],
  ['bookings'],
  ['catalog', 'garage', 'identity'],
  ['history', 'lenders', 'dealerships', 'photos', 'pictures', 'notifications'],
  ['reference', 'realtime'],
  ['auth'],
  ['platform'],
];
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['theme', 'i18n'],
  ['utils'],
];

function layerZones(root, layers, exceptions = {}) {
  return layers.flatMap((layer, depth) =>
    layer.flatMap(folder =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter(other => other !== folder)
        .map(other => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
          except: exceptions[`${folder}>${other}`] ?? [],
        })),
    ),
  );
}

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'ListFormat'].map(property => ({ object: 'Intl', property })),
  ...['toSorted', 'formatToParts'].map(property => ({ property })),
].map(rule => ({ ...rule, message: 'Hermes lacks it, so it fails on phones only.' }));

const COMPACT_NOTATION = {
  selector: "Property[key.name='notation'][value.value='compact']",
  message: 'Hermes on iOS lacks compact notation.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '.data', 'test-results', 'app/android', 'app/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/*.js', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,contract,server}/src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'app/src', from: 'server' },
            { target: 'server/src', from: 'app' },
            { target: 'contract/src', from: ['app', 'server'] },
            ...layerZones('server/src', SERVER_LAYERS),
            ...layerZones('app/src', APP_LAYERS, { 'screens>navigation': ['./types.ts'] }),
          ],
        },
      ],
    },
  },
  { files: ['server/src/commands/**', 'server/src/cli.ts'], rules: { 'no-console': 'off' } },
  {
    files: ['{app,contract}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', COMPACT_NOTATION],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/theme/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        COMPACT_NOTATION,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'JSXAttribute[name.name=/[sS]tyle$/] ObjectExpression > Property > Literal',
          message: 'Put fixed styles in the style sheet at the foot of the file.',
        },
        {
          selector:
            "JSXAttribute[name.name='key'] > JSXExpressionContainer > Identifier[name='index']",
          message: 'Key an item by what it is, not by where it stands.',
        },
      ],
    },
  },
);
