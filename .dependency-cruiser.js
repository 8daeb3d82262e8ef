// A layer may import only those below it.
const LAYERS = ['app', 'features', 'ui', 'platform', 'store', 'formats', 'domain'];
const inLayers = (layers) => `^src/(${layers.join('|')})/`;

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, above) => ({
      name: `${layer}-imports-only-downwards`,
      severity: 'error',
      from: { path: inLayers([layer]) },
      to: { path: inLayers(LAYERS.slice(0, above + 1)) },
    })),
    {
      name: 'ui-knows-no-storage',
      severity: 'error',
      from: { path: inLayers(['ui']) },
      to: { path: '^src/(store|platform/sqlite)/' },
    },
    {
      name: 'core-runs-in-node',
      severity: 'error',
      from: { path: inLayers(['store', 'formats', 'domain']) },
      to: { path: ['node_modules/.*react', 'node_modules/@?expo'] },
    },
    {
      name: 'no-node-on-a-phone',
      severity: 'error',
      from: { path: '^src/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true },
    },
    {
      name: 'no-cycles-between-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/features/' },
      to: { path: '^src/features/', circular: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
