import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { ROUTES } from '../../server/src/routes.js';
import { SAMPLE_QUERY, aimAt, furnishedBuilding } from './route-walk.js';
import { testServer } from './support.js';

const server = testServer();
const ENDS_THE_CALLER = /sign-out|DELETE \/me|B\/leave/;

const awkward = fc.constantFrom(
  ...[
    null,
    '',
    ' ',
    '\0',
    'a\0b',
    '😀',
    "'; --",
    '%',
    '__proto__',
    'x'.repeat(3000),
    '٥',
    '1_',
    '1e9',
    'Infinity',
    '+02:00',
  ],
  ...[0, -1, 1, 0.5, 2 ** 31, 10 ** 13, 2 ** 53, 1e308, true, [], [null], {}, { length: 1e9 }],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1970-01-01',
    '2199-12-31',
    '9999-12-31',
    '2199-12',
    '1970-01',
    '1970',
    '2199',
    '2027-13',
    '2027-05-10_1',
  ],
);
const anyValue = fc.oneof(
  { weight: 4, arbitrary: awkward },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

test('no input to any route gives a 500, and the totals still equal a recount', async (t) => {
  for (const route of ROUTES.filter(
    ({ on }) => !ENDS_THE_CALLER.test(on) && !on.endsWith('/health'),
  )) {
    const scene = route.on.startsWith('GET')
      ? (server.scene ??= await furnishedBuilding(server))
      : await furnishedBuilding(server);
    const { b } = scene;
    const date = b.today();
    const sound = {
      ...b.payment('B', 5),
      unitIds: [b.ids.B],
      name: 'x',
      label: 'Z',
      source: 'x',
      reason: 'x',
      total: 5,
      splitMode: 'equal',
      period: '2027-06',
      dueDate: date,
      startDate: date,
      version: 1,
      frequency: 'monthly',
      category: 'water',
      role: route.on.includes('households') ? 'tenant' : 'resident',
      firstDay: date,
      paymentIds: [],
      currency: 'EGP',
      timeZone: 'UTC',
      units: [],
      payments: [],
      identifier: 'a@example.com',
      code: '123456',
      planId: 'x',
      proof: 'x',
      token: 'x',
      platform: 'ios',
      enabled: true,
      from: '2027-06',
      factor: 2,
      kind: route.on.endsWith('/marks') ? 'receipt' : 'bank',
      refs: [scene.params.paymentId],
      linksOn: true,
      icon: 'fuel',
      fromId: b.id,
      toId: scene.params.cashAccountId,
      counted: 5,
      readings: [{ unitId: b.ids.B, previous: 0, current: 4 }],
      through: { 'POST /notifications/read': 1, 'POST B/closings': '2027-05-09' }[route.on],
      successorId: scene.params.membershipId,
      counts: [{ cashAccountId: b.id, counted: 5 }],
      showAllExpenses: true,
      showOtherUnits: true,
      showReports: true,
    };
    const parts = {
      body: Object.keys(route.body?.shape ?? {}),
      query: Object.keys(route.query?.shape ?? {}),
      params: route.on.match(/(?<=:)\w+/g) ?? [],
    };
    const places = Object.entries(parts).flatMap(([part, names]) =>
      names.filter((name) => name !== 'wait').map((name) => [part, name]),
    );

    if (route.on === 'POST B/handovers')
      await b.post(`/handovers/${scene.params.handoverId}/withdraw`);
    const service = t.mock.method(route, 'run').mock;
    async function send(part, change) {
      const input = { body: sound, query: SAMPLE_QUERY, params: scene.params };
      input[part] = { ...input[part], ...change };
      const [method, path] = aimAt(route, { ...scene, params: input.params }, input.query);
      const { status } = await b.person.call(
        method,
        path,
        method === 'GET' ? undefined : input.body,
      );
      assert.ok(status < 500, `${route.on} with ${JSON.stringify(change)}`);
    }

    for (const [part, name] of places) {
      await server.sql('DELETE FROM rate_limits');
      for (const value of fc.sample(anyValue, { seed: name.length + route.on.length, numRuns: 16 }))
        await send(part, {
          [name]: part === 'body' || typeof value === 'string' ? value : JSON.stringify(value),
        });
      // Or every value could have been turned away for some other field's sake.
      service.resetCalls();
      await server.sql('DELETE FROM rate_limits');
      await send(part, {});
      assert.equal(service.callCount(), 1, `${route.on} never reaches its service`);
    }
  }
  assert.match((await COMMANDS.recount.run(server.parts)).join(), /^Recounted \d+, mended 0$/);
});

test('an amount is never rounded, and never read from text', async () => {
  const b = await server.building();
  for (const amount of [0.5, '500', 0, -5, 10 ** 13 + 1, null, [5]]) {
    assert.equal(await b.refusal('POST', '/payments', b.payment('A', amount)), '400 invalid_input');
  }
});

test('a body is read whatever type it is sent as', async () => {
  const b = await server.building();
  const { body } = await b.call(
    'PATCH',
    `/units/${b.ids.A}`,
    { archived: true },
    { 'Content-Type': 'application/x-www-form-urlencoded' },
  );
  assert.equal(body.archived, true);
});
