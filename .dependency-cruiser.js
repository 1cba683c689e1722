const APP = '^(app|components|hooks|store)/';

/**
 * The folders of api/ that others import, lowest first. Each may import only those before it, so no ring can form.
 * A folder that is not listed may import any of these, and only the files at the top of api/ may import it.
 */
const API_LAYERS = [
  'migrations',
  'platform',
  'readings',
  'files',
  'places',
  'fleet',
  'calculations',
  'members',
  'accounts',
  'alerts',
  'notifications',
  'groups',
  'devices',
  'ingest',
  'graphs',
  'dashboards',
  'reports',
  'layers',
];

function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: typeof to === 'string' ? { path: to } : to };
}

/** Any folder of api/ but these and the importer's own. */
function apiFoldersExcept(allowed) {
  return { path: '^api/[^/]+/', pathNot: `^api/(${['$1', ...allowed].join('|')})/` };
}

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('api-features-stand-apart', '^api/([^/]+)/', apiFoldersExcept(API_LAYERS)),
    ...API_LAYERS.map((folder, index) =>
      forbid('api-folders-import-downwards', `^api/(${folder})/`, apiFoldersExcept(API_LAYERS.slice(0, index))),
    ),
    forbid('api-folders-know-no-entry-point', '^api/[^/]+/', '^api/(features|server)\\.ts'),
    forbid('domain-stands-alone', '^domain/', { pathNot: '^domain/|node_modules' }),
    forbid('api-meets-the-app-only-in-domain', '^(api|bin)/', `${APP}|^map/`),
    forbid('app-meets-the-api-only-in-domain', `${APP}|^(map|constants)/`, '^(api|bin)/'),
    forbid('map-knows-only-its-protocol', '^map/', APP),
    forbid('app-knows-only-the-map-protocol', APP, { path: '^map/', pathNot: '^map/protocol' }),
    forbid('store-has-no-views', '^store/', '^(app|components|hooks)/'),
    forbid('screens-go-through-the-store', '^(app|components|hooks)/', 'node_modules/axios/'),
    forbid('source-holds-no-stand-ins', '^(?!dev/|test/)', '^(dev|test)/'),
    forbid('only-entry-points-load-adapters', '^(?!adapters/|bin/|index\\.ts)', '^adapters/'),
    forbid('server-installs-without-the-app', '^(api|bin)/', {
      dependencyTypes: ['npm-dev'],
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
