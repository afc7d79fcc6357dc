/** From the top down. A folder may import its own row and the rows below it. */
const layers = ['shell', 'navigation', 'screens', 'features', 'ui|hooks', 'store', 'services', 'theme|i18n', 'lib'];

const nothingUpward = layers.slice(1).map((layer, above) => ({
  name: `nothing-upward-from-${layer.replace('|', '-')}`,
  severity: 'error',
  from: { path: `^src/(${layer})/` },
  to: { path: `^src/(${layers.slice(0, above + 1).join('|')})/` },
}));

const platformPackages = 'node_modules/(react|expo|@expo|@react-|@maplibre|@sentry)';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...nothingUpward,
    {
      name: 'lib-is-pure',
      severity: 'error',
      from: { path: '^src/lib/' },
      to: { pathNot: '^src/lib/|node_modules/(zod|date-fns|@turf|@types|papaparse|fflate)' },
    },
    {
      name: 'stores-run-without-a-phone',
      severity: 'error',
      from: { path: '^src/(store|i18n)/' },
      to: { path: platformPackages },
    },
    { name: 'kit-knows-no-store', severity: 'error', from: { path: '^src/ui/' }, to: { path: '^src/(store|hooks)/' } },
    { name: 'app-knows-no-server', severity: 'error', from: { path: '^src/' }, to: { path: '^(server|scripts)/' } },
    { name: 'server-uses-only-lib', severity: 'error', from: { path: '^server/' }, to: { path: '^src/(?!lib/)' } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default', 'types'] },
  },
};
