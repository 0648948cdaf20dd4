/** The import rules of docs/architecture.md, as zones for `import/no-restricted-paths`. */

/** Paths under `src/`, lowest layer first. A module imports only from lower layers. */
const LAYERS = [
  ['adapters', 'utils', 'navigation/routes.ts'],
  ['database', 'context'],
  ['preferences'],
  ['theme', 'i18n'],
  ['components'],
  ['features/permissions', 'features/content-pack'],
  ['features/location', 'features/notifications'],
  ['features/walk', 'features/calls', 'features/survey'],
  ['features/beacons', 'features/sightings'],
  ['features/map', 'features/guide', 'features/species-detail'],
  ['features/home', 'features/settings', 'features/onboarding'],
  ['navigation/navigators', 'createAppServices.ts'],
  ['App.tsx'],
];

const layerZones = LAYERS.slice(0, -1).flatMap((layer, layerIndex) =>
  layer.map((modulePath) => ({
    target: `./src/${modulePath}`,
    from: LAYERS.slice(layerIndex)
      .flat()
      .filter((otherPath) => otherPath !== modulePath)
      .map((otherPath) => `./src/${otherPath}`),
    message: `src/${modulePath} may import only from lower layers.`,
  })),
);

const featureEntryZones = LAYERS.flat()
  .filter((modulePath) => modulePath.startsWith('features/'))
  .map((featurePath) => ({
    target: LAYERS.flat()
      .filter((otherPath) => otherPath !== featurePath)
      .map((otherPath) => `./src/${otherPath}`),
    from: `./src/${featurePath}`,
    except: ['./index.ts', './ui.ts'],
    message: 'Import a feature through its index.ts or ui.ts.',
  }));

module.exports = [
  ...layerZones,
  ...featureEntryZones,
  {
    target: LAYERS.flat().map((modulePath) => `./src/${modulePath}`),
    from: './src/adapters/native',
    message: 'Only entry points import native adapters.',
  },
];
