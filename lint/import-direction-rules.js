/** The directories of `src`, from the top. Each imports only from itself and from the layers below its own. */
const LAYERS = [
  ['app'],
  ['features'],
  ['ui', 'use-cases'],
  ['sync', 'export', 'widgets', 'recognition', 'analysis'],
  ['i18n', 'services'],
  ['database'],
  ['domain'],
];

const toPath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: toPath(directory),
    from: [...LAYERS.slice(0, layerIndex + 1).flat(), 'platform']
      .filter((other) => other !== directory)
      .map(toPath),
    message: `src/${directory} may import only from lower layers, and only index.ts imports src/platform.`,
  })),
);

module.exports = {
  'import/no-restricted-paths': [
    'error',
    {
      zones: [
        ...layerZones,
        {
          target: './src/platform',
          from: ['app', 'features', 'use-cases'].map(toPath),
          message: 'An adapter receives its callbacks from index.ts.',
        },
        {
          target: LAYERS.flat().map(toPath),
          from: './modules',
          message: 'Reach a native module through Services.',
        },
        {
          target: ['./index.ts', './src', './modules'],
          from: ['./dev', './test', './scripts'],
          message: 'The app must build without dev, test and scripts.',
        },
      ],
    },
  ],
};
