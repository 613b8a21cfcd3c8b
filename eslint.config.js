const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const hermesRules = require('./scripts/hermesRules');

/** Each folder and the other folders it may import. */
const LAYERS = {
  app: ['features'],
  features: ['shared', 'theme', 'lib'],
  shared: ['theme', 'lib'],
  theme: [],
  lib: [],
  platform: ['lib', 'modules'],
  modules: [],
};
const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const SOURCE = ['index.ts', 'start.tsx', ...Object.keys(LAYERS).map((layer) => `${layer}/**`)];

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: [...Object.keys(LAYERS), ...TOOLING]
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => `./${other}`),
  message: `${layer}/ may import ${allowed.join(', ') || 'no other folder'}.`,
}));

const features = readdirSync(`${__dirname}/features`);
const featureZones = features.map((feature) => ({
  target: ['./app', ...features.filter((other) => other !== feature).map((other) => `./features/${other}`)],
  from: `./features/${feature}`,
  except: ['./index.ts'],
  message: `Import ${feature} through its index.ts.`,
}));

const entryZone = {
  target: ['./index.ts', './start.tsx'],
  from: TOOLING.map((folder) => `./${folder}`),
  message: 'The production entry reaches no tooling.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '**/public', 'android', 'ios', 'dev/android', 'dev/ios']),
  expo,
  {
    files: SOURCE,
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, entryZone] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: SOURCE,
    // These run in a browser or in the engine's WebView.
    ignores: ['**/*.{test,web}.*', 'platform/web/**', 'modules/engine/*/**'],
    rules: hermesRules,
  },
  {
    files: ['{app,features,shared}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from theme/.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
