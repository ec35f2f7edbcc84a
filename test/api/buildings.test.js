import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import { recount } from '../../server/src/books/recount.js';
import { writeBuilding } from '../../server/src/shared/write.js';
import { testServer } from './support.js';

const server = testServer();
const OPENED = {
  openingFund: 10000,
  units: [
    { label: 'A', openingBalance: -1200 },
    { label: 'B', openingBalance: 300 },
  ],
};

test('a new building has a 60-day trial, and shows in the picker', async () => {
  const b = await server.building({ currency: 'KWD' });
  const [listed] = (await b.person.get('/buildings')).items;
  assert.deepEqual(
    [
      listed.role,
      listed.fundBalance,
      listed.decimals,
      listed.dueDay,
      listed.openedOn,
      listed.subscriptionStatus,
      listed.trialDaysLeft,
    ],
    ['admin', 0, 3, 1, '2027-05-01', 'trial', 60],
  );
});

test("opening figures count, and a unit's never moves the fund", async () => {
  const b = await server.building(OPENED);
  const figures = async () => {
    const { fundBalance, totalArrears, totalCredit } = await b.get('/dashboard');
    return [fundBalance, totalArrears, totalCredit];
  };
  assert.deepEqual(await figures(), [10000, 1200, 300]);
  await b.patch('', { openingFund: 9000 });
  await b.patch(`/units/${b.ids.A}`, { openingBalance: -200 });
  assert.deepEqual(await figures(), [9000, 200, 300]);
});

test('an entry before the opening figures is refused, until their date is moved', async () => {
  const b = await server.building(OPENED);
  const early = b.payment('A', 100, { date: '2027-04-30' });
  assert.equal(await b.refusal('POST', '/payments', early), '400 before_opening');
  assert.equal(
    await b.refusal('POST', '/dues', { period: '2027-04', amountPerUnit: 5 }),
    '400 before_opening',
  );
  await b.patch('', { openedOn: '2027-04-01' });
  await b.post('/payments', early);
  assert.equal(
    await b.refusal('PATCH', '', { openedOn: '2027-05-01' }),
    '409 entries_before_opening',
  );
});

test('with no opening figures, the past can be entered, and then no figure can cover it', async () => {
  const b = await server.building();
  await b.bill('2026-01', 500);
  assert.equal(
    await b.refusal('PATCH', `/units/${b.ids.A}`, { openingBalance: -1 }),
    '409 entries_before_opening',
  );
});

test('the currency locks at the first money entry', async () => {
  const b = await server.building();
  assert.equal((await b.patch('', { currency: 'JOD' })).decimals, 3);
  await b.pay('A', 1);
  assert.equal(await b.refusal('PATCH', '', { currency: 'EGP' }), '409 currency_locked');
});

test('units keep their order, store phones as E.164 and never share a label', async () => {
  const b = await server.building({ units: [{ label: '2' }, { label: '10' }] });
  assert.equal(
    (await b.post('/units', { label: '1', phone: '0100 000 0001' })).phone,
    '+201000000001',
  );
  assert.deepEqual(
    (await b.units()).map((unit) => unit.label),
    ['2', '10', '1'],
  );
  assert.equal(await b.refusal('POST', '/units', { label: '١٠' }), '409 label_taken');
  assert.equal(await b.refusal('PATCH', `/units/${b.ids[2]}`, { label: '1' }), '409 label_taken');
  assert.equal(await b.refusal('POST', '/units', { label: '3', phone: '12' }), '400 phone_invalid');
});

test('an edit leaves alone the fields that it does not name', async () => {
  const b = await server.building();
  const unit = await b.patch(`/units/${b.ids.A}`, { shares: 2.5 });
  assert.deepEqual([unit.ownerName, unit.areaM2, unit.shares], ['Amal', 100, 2.5]);
});

test('bad input is refused field by field', async () => {
  const admin = await server.signIn('Hala');
  const { body } = await admin.call('POST', '/buildings', {
    name: ' ',
    currency: 'ZZZ',
    timeZone: 'Mars/Base',
    dueDay: 32,
    units: [{ label: 'A\0', areaM2: 1.23456 }],
  });
  assert.deepEqual(body.error.fields, {
    name: 'required',
    currency: 'currency_unknown',
    timeZone: 'time_zone_unknown',
    dueDay: 'due_day_range',
    'units.0.label': 'bad_characters',
    'units.0.areaM2': 'too_many_decimals',
  });
});

test('the units list says what each unit says alone, through edits and with any text', async () => {
  const odd = {
    label: '"}{\\',
    ownerName: 'هالة "}, {" 😀',
    areaM2: 86.4125,
    shares: 0.5,
    phone: '01000000002',
  };
  const b = await server.building({
    units: [{ ...odd, openingBalance: -(10 ** 13) }, { label: 'B' }],
  });
  await b.bill('2027-05', 500);
  await b.patch(`/units/${b.ids.B}`, { label: 'B2', archived: true });
  const { items, next } = await b.get('/units');
  assert.deepEqual([items.map(({ label }) => label), next], [[odd.label, 'B2'], null]);
  for (const listed of items)
    assert.deepEqual(listed, omit(await b.get(`/units/${listed.id}`), ['buildingId', 'open']));
});

test("a recount mends a unit's damaged figures, and does not blame ones that are only old", async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  await server.sql(`UPDATE units SET standing = '{"balance": 0}' WHERE id = $1`, [b.ids.A]);
  assert.deepEqual(await writeBuilding(server.parts, b.id, recount), ['unit A']);
  assert.equal((await b.get('/dashboard')).totalArrears, 2000);
  server.clock.moveTo('2027-06-10');
  assert.deepEqual(await writeBuilding(server.parts, b.id, recount), []);
});
