const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const LAYERS = ['navigation', 'screens', 'features', 'entities', 'shared'];
const SHIPPED = ['index.js', 'App.js', 'src/**', 'server/src/**', 'packages/**'];
const TESTS = ['**/*.test.js'];

const foldersIn = (path) => readdirSync(`${__dirname}/${path}`).map((name) => `${path}/${name}`);
const useCases = foldersIn('src/features').flatMap(foldersIn);

const walls = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
    message: 'Layers import downward only.',
  })),
  ...useCases.map((folder) => ({
    target: folder,
    from: 'src/features',
    except: [folder.replace('src/features', '.')],
    message: 'No feature imports another. Share it through an entity.',
  })),
  { target: 'src', from: 'server' },
  { target: 'server', from: 'src' },
  { target: 'packages', from: ['src', 'server'] },
  {
    target: '.',
    from: ['dev', 'e2e', 'bench', 'test'],
    message: 'Nothing that ships imports this.',
  },
];

const ban = (selector, message) => ({ selector, message });
const noBuildBranch = ban('Identifier[name=/^(__DEV__|NODE_ENV)$/]', 'Stand-ins are handed in.');
const noClock = [
  ban(
    "CallExpression[callee.object.name='Date'][callee.property.name='now']",
    'Take the time from the caller.',
  ),
  ban("NewExpression[callee.name='Date'][arguments.length=0]", 'Take the time from the caller.'),
];
const noSql = ban(
  ':matches(Literal[value=/^(SELECT|INSERT|UPDATE) /], TemplateElement[value.raw=/^(SELECT|INSERT|UPDATE) /])',
  'SQL lives in stores.',
);
const noBareEntry = ban(
  'MemberExpression[object.property.name=/^(charges|waivers|payments|refunds|expenses|incomes|movements|coverage)$/][property.name=/^(insert|update|addTo|remove)/]',
  'Write money rows through books/entries.js.',
);
const appBans = [
  ban('JSXText[value=/[A-Za-z\\u0600-\\u06ff]/]', 'Text lives in the translation files.'),
  ban(
    "CallExpression:matches([callee.name='themed'], [callee.object.name='StyleSheet']) Property[key.name=/^(left|right)$|Left|Right/]",
    'Use start and end.',
  ),
];
const noColour = ban('Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', 'Colours live in the theme.');
const restrict = (files, ignores, ...bans) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-syntax': ['error', noBuildBranch, ...bans] },
});

const message = 'Hermes lacks it, so it would fail on a phone.';
const NOT_IN_HERMES = [
  ...[
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Locale',
    'Segmenter',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map((api) => ({ ...api, message }));

module.exports = [
  { ignores: ['**/dist', '**/.expo', 'e2e/.*', 'dev/.data', 'dev/public'] },
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_$' },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: walls }] },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'packages/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', { name: 'crypto', message }],
    },
  },
  restrict(['index.js', 'App.js', 'src/**'], ['src/shared/theme/**'], ...appBans, noColour),
  restrict(
    ['packages/**'],
    [],
    ...noClock,
    ban('ImportDeclaration[source.value=/^node:/]', 'No I/O here.'),
  ),
  restrict(
    ['server/src/**'],
    ['server/src/parts/clock.js', 'server/src/store/**', '**/store.js'],
    ...noClock,
    noSql,
  ),
  restrict(['server/src/features/**'], ['**/store.js'], ...noClock, noSql, noBareEntry),
  {
    files: ['*.config.js', 'server/**', 'packages/**', 'dev/**', 'e2e/**', 'bench/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  { files: ['src/**/*.test.js', 'test/phone/**'], languageOptions: { globals: globals.jest } },
];
