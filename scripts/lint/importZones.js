const UI_FOUNDATIONS = ['theme', 'i18n'];

/** What each directory of src/ may import, besides itself and domain/. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  i18n: [],
  content: [],
  services: [],
  api: ['services'],
  platform: ['services'],
  storage: ['services'],
  store: ['storage', 'services'],
  hooks: ['store', 'services', ...UI_FOUNDATIONS],
  'components/core': UI_FOUNDATIONS,
  components: UI_FOUNDATIONS,
  screens: ['components', 'hooks', 'navigation/routeTypes.ts', ...UI_FOUNDATIONS],
  navigation: ['screens', 'components/core', 'hooks', ...UI_FOUNDATIONS],
  'App.tsx': ['navigation', 'screens', 'hooks', 'store', 'services', 'content', ...UI_FOUNDATIONS],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, 'domain', ...allowedLayers])].map(
    (allowedLayer) => `./${allowedLayer}`,
  ),
}));

exports.importZones = [
  ...layerZones,
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts', './benchmarks'] },
];
