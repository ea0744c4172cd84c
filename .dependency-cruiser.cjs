// Imports run one way. docs/architecture.md draws the floors.
const SERVER_FLOORS = [
  'public|calendar|my-stuff|workflows',
  'plan|volunteers|money|directory',
  'events|files|notifications',
  'orgs|auth',
  'mail|db|http|time|storage|documents',
];

const APP_FLOORS = ['screens|navigation', 'services|components', 'stores|contexts', 'device', 'theme|utils'];

function downwardOnly(root, floors) {
  return floors.slice(1).map((floor, index) => ({
    name: 'imports-run-downward',
    from: { path: `^${root}/(${floor})/` },
    to: { path: `^${root}/(${floors.slice(0, index + 1).join('|')})/` },
  }));
}

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'nothing-shipped-imports-dev', from: { pathNot: '^(dev|test)/' }, to: { path: '^(dev|test)/' } },
  { name: 'app-and-server-meet-in-core', from: { path: '^(src/|App|index)' }, to: { path: '^server/' } },
  { name: 'app-and-server-meet-in-core', from: { path: '^server/' }, to: { path: '^src/' } },
  {
    name: 'core-is-pure',
    from: { path: '^core/' },
    to: { pathNot: '^(core|node_modules/(zod|date-fns))/' },
  },
  {
    name: 'features-meet-in-workflows',
    from: { path: `^server/src/(${SERVER_FLOORS[1]})/` },
    to: { path: `^server/src/(${SERVER_FLOORS[1]})/`, pathNot: '^server/src/$1/' },
  },
  { name: 'the-kit-makes-no-calls', from: { path: '^src/components/' }, to: { path: '^src/services/' } },
  ...downwardOnly('server/src', SERVER_FLOORS),
  ...downwardOnly('src', APP_FLOORS),
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
