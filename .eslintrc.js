const fs = require('node:fs');
const path = require('node:path');

/** Directories of `src/`, highest first. Each imports only from lower rows. */
const layers = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'hooks'],
  ['store'],
  ['api'],
  ['device', 'domain', 'theme', 'localization'],
];

/** Type declarations and constants that any layer may import. */
const sharedModules = {
  navigation: ['./routeTypes.ts'],
  api: ['./generated'],
};

const layerZones = layers.flatMap((directories, layerIndex) => {
  const lowerDirectories = layers.slice(layerIndex + 1).flat();
  return lowerDirectories.flatMap(lowerDirectory =>
    directories.map(directory => ({
      target: `./src/${lowerDirectory}`,
      from: `./src/${directory}`,
      except: sharedModules[directory] ?? [],
      message: `${lowerDirectory}/ must not import from ${directory}/, a higher layer.`,
    })),
  );
});

const screenAreaZones = fs
  .readdirSync(path.join(__dirname, 'src/screens'))
  .map(area => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
    message: 'Move code that several screen areas share to features/.',
  }));

const entryPointZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './scripts', './bench'],
    message: 'The release bundle must not contain development code.',
  },
  {
    target: ['./src/!(device)/**', './src/*', './src/device/*', './dev/**'],
    from: './src/device/native',
    message: 'Only index.js imports the native device services.',
  },
  {
    target: '.',
    from: './server',
    except: ['./package.json'],
    message: 'The app reaches the server only over HTTP.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/bundled-assets/',
    '/src/api/generated/',
  ],
  settings: {
    'import/resolver': {typescript: {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...screenAreaZones, ...entryPointZones],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        // It reports the idiomatic `const Card = memo(function Card() {})`.
        '@typescript-eslint/no-shadow': 'off',
      },
    },
    {
      files: ['src/**'],
      rules: {'no-console': 'error'},
    },
    {
      files: ['*.js', '*.mts', 'dev/runner/**', 'scripts/**', 'test/**'],
      env: {node: true, es2022: true},
    },
    {
      files: ['test/**'],
      env: {jest: true},
    },
  ],
};
