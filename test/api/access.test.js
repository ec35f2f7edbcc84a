import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../server/src/app.js';
import { ROUTES } from '../../server/src/routes.js';
import { addressOf, mountRoute } from '../../server/src/shared/mount-route.js';
import { aimAt, furnishedBuilding } from './route-walk.js';
import { testServer } from './support.js';

const server = testServer();

// Written out here, apart from the routes, so that loosening a route's own rule fails this test.
const PUBLIC =
  /^\w+ \/($|health|auth\/(methods|request|verify)|receipts|clearances|updates|app|join|privacy|u\/|\.well-known)/;
const FOR_MEMBERS =
  /^GET B($|\/(dashboard|units|ledgers|charges|payments|expenses|incomes|handovers|collections.*)$)/;
const ABOUT_UNIT_A =
  /^GET B\/(units|payments)\/:|:paymentId\/withdraw$|accept$|decline$|^GET \/files/;
const FOR_ADMINS_OF_A_UNIT = /\/(households|clearances)$/;
const ENDS_THE_CALLER = /sign-out|DELETE \/me|B\/leave/;

function statusForMember({ on }, { showAllExpenses, showReports }) {
  if (FOR_MEMBERS.test(on)) return 200;
  if (FOR_ADMINS_OF_A_UNIT.test(on)) return 403;
  if (on === 'POST B/payments/batch') return 400;
  if (ABOUT_UNIT_A.test(on) || on === 'POST B/payments') return 404;
  if (/^GET B\/(expenses|incomes)\/:/.test(on)) return showAllExpenses ? 200 : 403;
  if (on.startsWith('GET B/reports')) return showReports ? 200 : 403;
  return on.includes(' B') ? 403 : null;
}

test('every route that Express has is declared, and one with no access rule cannot be mounted', () => {
  const app = buildApp(server.parts);
  const mounted = app.router.stack
    .filter(({ route }) => route)
    .map(({ route }) => ({ method: Object.keys(route.methods)[0], path: route.path }));
  assert.deepEqual(mounted, ROUTES.map(addressOf));
  assert.throws(
    () => mountRoute(app, { on: 'GET /open', run: () => ({}) }, server.parts),
    /no access rule/,
  );
});

test('under all eight settings, nobody gets more than their role allows from any route', async () => {
  const scene = await furnishedBuilding(server);
  const { b, secrets } = scene;
  const members = [await b.admit('resident', ['B']), await b.admit('owner', ['B'])];
  const removed = await b.admit('admin');
  await b.delete(`/members/${removed.building.membershipId}`);
  await b.post('/reminders');
  const outsiders = [
    await server.signIn('Stranger'),
    removed.person,
    (await server.building()).person,
  ];

  async function check(person, route, status, hidden, target = scene) {
    const [method, path] = aimAt(route, target);
    const answer = await person.call(
      method,
      path,
      method === 'GET' ? undefined : { ...b.payment('A', 5), reason: 'Because' },
    );
    assert.ok(
      status ? answer.status === status : answer.status < 500,
      `${route.on} answered ${answer.status}`,
    );
    for (const secret of hidden)
      assert.doesNotMatch(JSON.stringify(answer.body), new RegExp(`\\b${secret}\\b`), route.on);
  }

  for (let bits = 0; bits < 8; bits += 1) {
    const toggles = {
      showAllExpenses: Boolean(bits & 1),
      showOtherUnits: Boolean(bits & 2),
      showReports: Boolean(bits & 4),
    };
    await Promise.all(['owner', 'resident'].map((role) => b.put(`/visibility/${role}`, toggles)));
    const everything = Object.values(secrets).flat();
    const hidden = [
      secrets.always,
      toggles.showOtherUnits ? [] : secrets.ofUnit,
      toggles.showAllExpenses ? [] : secrets.ofExpense,
    ].flat();
    const ownUnit = { ...scene, params: { unitId: b.ids.B } };

    for (const route of ROUTES) {
      await check(server.visitor, route, PUBLIC.test(route.on) ? null : 401, everything);
      if (ENDS_THE_CALLER.test(route.on)) continue;
      await Promise.all([
        ...outsiders.map((person) =>
          check(person, route, / B|^GET \/files/.test(route.on) ? 404 : null, everything),
        ),
        ...members.map(({ person }) =>
          check(person, route, statusForMember(route, toggles), hidden),
        ),
        ...members.map(
          ({ person }) =>
            route.on.startsWith('GET B/units/:') &&
            !FOR_ADMINS_OF_A_UNIT.test(route.on) &&
            check(person, route, 200, hidden, ownUnit),
        ),
      ]);
    }
  }
});

/** What each route of a building answers this person, by its address. */
async function walk(person, scene) {
  const answers = {};
  for (const route of ROUTES.filter(({ on }) => / B|^GET \/(files|buildings|notif)/.test(on))) {
    if (ENDS_THE_CALLER.test(route.on)) continue;
    const [method, path] = aimAt(route, scene);
    const body = { ...scene.b.payment('E', 5), reason: 'Because' };
    answers[route.on] = await person.call(
      method,
      path,
      method === 'GET' ? undefined : { ...body, payments: [body] },
    );
  }
  return answers;
}
const allowedIn = (answers) => Object.keys(answers).filter((on) => answers[on].status < 400);

function assertHides(answers, secrets) {
  for (const [on, { body }] of Object.entries(answers))
    assert.doesNotMatch(JSON.stringify(body), new RegExp(`\\b(${secrets.join('|')})\\b`), on);
}

test('a collector gets the doors, his own cash and his own receipts, and nothing else', async () => {
  const scene = await furnishedBuilding(server);
  const { b, secrets } = scene;
  const { person } = await b.admit('collector', ['A']);
  await b.post('/reminders');
  await b.pay('A', 7_700_000);
  const { fundBalance } = await b.get('');
  const answers = await walk(person, scene);
  const empty = [
    'GET B/ledgers',
    'GET B/expenses',
    'GET B/incomes',
    'GET B/charges',
    'GET B/handovers',
    'GET /notifications',
  ];
  assert.deepEqual(
    allowedIn(answers).sort(),
    [
      ...empty,
      ...[
        '',
        '/dashboard',
        '/units',
        '/payments',
        '/payments/nearby',
        '/cash-accounts',
        '/cash-book',
      ].map((path) => `GET B${path}`),
      'GET /buildings',
      'POST B/payments',
      'POST B/payments/batch',
    ].sort(),
  );
  for (const on of empty) assert.deepEqual(answers[on].body.items, [], on);
  const nameAndDues = ['Hidden Owner', 7_711_000];
  const others = secrets.always.filter((secret) => !nameAndDues.includes(secret));
  assertHides(answers, [...others, ...secrets.ofExpense, fundBalance]);
});

test('an auditor reads all that an admin does, less contacts and codes, and changes nothing', async () => {
  const scene = await furnishedBuilding(server);
  const answers = await walk((await scene.b.admit('auditor')).person, scene);
  assert.deepEqual(
    allowedIn(answers),
    Object.keys(answers).filter(
      (on) => on.startsWith('GET') && !/members|invites|contacts|sending|nearby/.test(on),
    ),
  );
  assertHides(answers, scene.contacts);
});

test('a unit id from another building is refused in every request body', async () => {
  const [b, other] = [await server.building(), await server.building()];
  const [own, foreign, date] = [b.ids.A, other.ids.A, b.today()];
  const base = {
    name: 'x',
    reason: 'x',
    period: '2027-05',
    from: '2027-05',
    factor: 2,
    date,
    dueDate: date,
    startDate: date,
    frequency: 'monthly',
    category: 'water',
    method: 'cash',
    role: 'owner',
    amount: 5,
    total: 5,
    splitMode: 'equal',
    seen: {},
    successorId: (await b.admit('owner', ['C'])).building.membershipId,
    counts: [],
    unitId: own,
    unitIds: [own],
  };
  const keyed = { [foreign]: 0 };
  const intrusions = {
    unitId: foreign,
    paidByUnitId: foreign,
    unitIds: [own, foreign],
    customAmounts: keyed,
    overrides: keyed,
    fixedFees: keyed,
    amounts: keyed,
    readings: [{ unitId: foreign, previous: 0, current: 1 }],
    previewed: keyed,
    moveIns: { [foreign]: null },
    payments: [other.payment('A', 5)],
  };
  const params = {
    ruleId: (await b.post('/recurring-charges', base)).id,
    paymentId: (await b.pay('A', 5)).id,
    expenseId: (await b.spend(5)).id,
    typeId: (await b.post('/unit-types', { ...base, name: 'Shop' })).id,
    groupId: (await b.post('/unit-groups', { ...base, name: 'Lift' })).id,
    period: (await b.bill('2027-04', 5)).dueDate.slice(0, 7),
    membershipId: (await b.admit('owner', ['B'])).building.membershipId,
  };

  const tried = [];
  for (const route of ROUTES) {
    for (const name of Object.keys(intrusions).filter((key) => route.body?.shape[key])) {
      assert.equal(
        await b.person.refusal(...aimAt(route, { b, params }), {
          ...(name === 'overrides' ? { period: '2027-05', amountPerUnit: 5 } : base),
          [name]: intrusions[name],
        }),
        '404 not_found',
        `${route.on} ${name}`,
      );
      tried.push(name);
    }
  }
  assert.deepEqual(new Set(tried), new Set(Object.keys(intrusions)));
  assert.equal(
    await b.refusal('POST', '/units', { id: foreign, label: 'Z' }),
    '409 already_exists',
  );
  assert.deepEqual(await other.balances(), { A: 0, B: 0, C: 0, D: 0 });
});
