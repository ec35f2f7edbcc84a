import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../dev/harness/until.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { NotSent } from '../../server/src/parts/not-sent.js';
import { testServer, times } from './support.js';

const server = testServer();
const kindsOf = async (member) => (await member.inbox()).map(({ kind }) => kind).reverse();

test('each person hears of what concerns them, unless they have switched it off', async () => {
  const b = await server.building();
  const [resident, owner, neighbour] = [
    await b.admit('resident', ['B']),
    await b.admit('owner', ['B']),
    await b.admit('owner', ['C']),
  ];
  await neighbour.person.patch('/me', { mutedTopics: ['charges'] });
  await b.bill('2027-05', 500);
  await b.post(`/payments/${(await resident.transfer('B', 500)).id}/reject`, { reason: 'Blurred' });
  await b.post(`/payments/${(await b.pay('B', 9, { date: '2027-05-01' })).id}/void`, {
    reason: 'Slip',
  });
  assert.deepEqual(await Promise.all([b, resident, owner, neighbour].map(kindsOf)), [
    ['payment_pending'],
    ['charge_raised', 'payment_rejected'],
    ['charge_raised', 'payment_confirmed', 'payment_voided'],
    [],
  ]);

  const { cursor, unread } = await owner.person.get('/notifications');
  await owner.person.post('/notifications/read', { through: cursor });
  assert.deepEqual([unread, (await owner.person.get('/notifications')).unread], [3, 0]);
});

test('held requests take no pooled connection, and wake on a change to the watched building', async () => {
  const b = await server.building();
  const { person } = await b.admit('resident', ['B']);
  const { cursor, revision } = await person.get(`/notifications?watch=${b.id}`);
  const held = times(40, () =>
    person.get(`/notifications?since=${cursor}&wait=50&watch=${b.id}&revision=${revision}`),
  );
  await b.get('/dashboard');
  await b.spend(5);
  for (const answer of await held)
    assert.deepEqual([answer.items, answer.revision], [[], revision + 1]);
});

test('reminders go out in the daytime, on the due date and a week later, once each', async () => {
  const b = await server.building();
  const [late, waiting, paid] = [
    await b.admit('owner', ['A']),
    await b.admit('owner', ['B']),
    await b.admit('owner', ['C']),
  ];
  await b.bill('2027-06', 500);
  await Promise.all([waiting.transfer('B', 500), b.pay('C', 500)]);
  const remindersOf = async (member) =>
    (await kindsOf(member)).filter((kind) => kind === 'reminder').length;

  const counts = [];
  for (const moment of [
    '2027-05-31',
    '2027-06-01T02:00:00Z',
    '2027-06-01',
    '2027-06-02',
    '2027-06-08',
    '2027-06-15',
  ]) {
    server.clock.moveTo(moment);
    await times(2, () => runJobs(server.parts));
    counts.push(await remindersOf(late));
  }
  assert.deepEqual(
    [counts, await remindersOf(waiting), await remindersOf(paid)],
    [[0, 0, 1, 1, 2, 2], 0, 0],
  );
  assert.equal(
    server.sent.filter(
      ({ to, subject }) => to === late.person.user.email && subject.includes('تذكير'),
    ).length,
    2,
  );
  assert.deepEqual(await b.post('/reminders'), {
    reminded: [b.ids.A],
    alreadyReminded: [],
    unreached: [b.ids.D],
  });
});

test('a device token ends with its session', async () => {
  const person = await server.signIn('Sami');
  const stored = async () =>
    (await server.sql('SELECT 1 FROM devices WHERE user_id = $1', [person.user.id])).length;
  await times(2, () => person.put('/devices', { token: 'phone-1', platform: 'ios' }));
  assert.equal(await stored(), 1);
  await person.post('/auth/sign-out');
  assert.equal(await stored(), 0);
});

test('a paid charge sets off no reminder for a later one', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  await b.bill('2027-05', 500, { dueDate: '2027-05-10' });
  await Promise.all([b.pay('A', 500), b.spend(400, { splitMode: 'equal', dueDate: '2027-05-16' })]);
  for (const day of ['2027-05-16', '2027-05-17']) {
    server.clock.moveTo(day);
    await runJobs(server.parts);
  }
  assert.deepEqual(
    (await kindsOf(owner)).filter((kind) => kind === 'reminder'),
    ['reminder'],
  );
});

test(
  'a reminder mail that failed goes out once later, with what is owed by then',
  { timeout: 60_000 },
  async (t) => {
    const b = await server.building();
    const owners = [
      await b.admit('owner', ['A']),
      await b.admit('owner', ['B']),
      await b.admit('owner', ['C']),
    ];
    const [late, , unknown] = owners.map(({ person }) => person.user.email);
    await b.bill('2027-05', 50000);
    const failing = t.mock.method(server.parts.mailer, 'send', async ({ to }) => {
      throw new NotSent('refused', to === unknown);
    });
    await b.post('/reminders');
    await until(
      async () => (await server.sql('SELECT FROM messages WHERE tries = 0')).length === 0,
    );
    failing.mock.restore();

    await Promise.all([b.pay('A', 20000), b.pay('B', 50000)]);
    const isOurs = ({ to }) => owners.some(({ person }) => person.user.email === to);
    server.sent.length = 0;
    const sent = [];
    for (const moment of ['2027-05-10T23:00:00Z', '2027-05-11', '2027-05-12']) {
      server.clock.moveTo(moment);
      await times(2, () => runJobs(server.parts));
      sent.push(server.sent.filter(isOurs).map(({ to }) => to));
    }
    assert.deepEqual(sent, [[], [late], [late]]);
    assert.match(server.sent.find(isOurs).text, /\b300\b/);
  },
);

test('a unit is reminded once a day, however often and by whomever it is asked', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  await b.bill('2027-05', 500, { dueDate: '2027-05-10' });
  const answers = await times(20, () => b.post('/reminders', { unitIds: [b.ids.A] }));
  await runJobs(server.parts);
  const mails = server.sent.filter(
    ({ to, subject }) => to === owner.person.user.email && subject.includes('تذكير'),
  );
  assert.deepEqual(
    [
      answers.flatMap(({ reminded }) => reminded).length,
      answers.flatMap(({ alreadyReminded }) => alreadyReminded).length,
    ],
    [1, 19],
  );
  assert.deepEqual([await kindsOf(owner), mails.length], [['charge_raised', 'reminder'], 1]);
  server.clock.moveTo('2027-05-11');
  assert.deepEqual((await b.post('/reminders')).reminded, [b.ids.A]);
});
