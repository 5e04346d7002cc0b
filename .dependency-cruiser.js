const APP = 'apps/customer/src';
const SERVER = 'apps/server/src';

/** The folders inside each parent, lowest first. A folder imports only those before it. */
const LAYERS = {
  packages: 'core geo testing',
  'apps/stand-ins/src': 'gateway bank processor fleet chat outbox',
  [APP]: 'theme ui services components features app',
  [`${APP}/services`]: 'device session server data push crash subscriptions map payments start',
  [`${APP}/features`]: `birthday chat notifications places referral auth profile rewards
    payment booking change tracking recipients orders calculator celebration invitation home`,
  [SERVER]: 'platform places customers money ordering delivery loyalty views commands testing',
  [`${SERVER}/platform`]: 'settings operator database outbound http',
  [`${SERVER}/places`]: 'search map stop-lists',
  [`${SERVER}/customers`]: 'accounts identities notifications mail mailboxes addresses',
  [`${SERVER}/money`]: 'gateways payments vouchers',
  [`${SERVER}/ordering`]: 'quotes orders checkout restore',
  [`${SERVER}/delivery`]: 'tracking dispatch chat',
  [`${SERVER}/loyalty`]: 'rewards referrals birthdays',
};

/** Screens need the route types to navigate, and that file imports no screen. */
const OPEN_TO_ALL = `^${APP}/app/routes\\.ts$`;

const oneWay = Object.entries(LAYERS).flatMap(([parent, names]) =>
  names.split(/\s+/).map((folder, index, folders) => ({
    name: `one-way-in-${parent}`,
    from: { path: `^${parent}/${folder}/` },
    to: {
      path: `^${parent}/[^/]+/`,
      pathNot: [`^${parent}/(${folders.slice(0, index + 1).join('|')})/`, OPEN_TO_ALL],
    },
  })),
);

const workspaces = [
  { from: '^packages/(core|geo)/', to: '^apps/' },
  { from: '^apps/customer/', to: '^(apps/(server|stand-ins)|packages/(geo|testing))/' },
  { from: `^${SERVER}/`, to: '^(apps/(customer|stand-ins)|packages/testing)/' },
  { from: '^apps/stand-ins/', to: '^(apps/customer|packages/testing)/' },
].map(({ from, to }) => ({ name: 'one-way-workspaces', from: { path: from }, to: { path: to } }));

export default {
  forbidden: [
    { name: 'no-circles', from: {}, to: { circular: true } },
    ...oneWay,
    {
      name: 'platform-parts-below-their-assembly',
      from: { path: `^${SERVER}/platform/[^/]+/` },
      to: { path: `^${SERVER}/platform/(services|work|timer-runner)\\.ts$` },
    },
    {
      name: 'views-stand-alone',
      from: { path: `^${SERVER}/views/([^/]+)/` },
      to: { path: `^${SERVER}/views/`, pathNot: `^${SERVER}/views/$1/` },
    },
    ...workspaces,
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    tsPreCompilationDeps: true,
    includeOnly: '^(apps|packages)/[^/]+/src/',
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import'] },
  },
};
