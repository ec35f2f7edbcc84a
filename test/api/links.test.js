import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedLabels, withoutMarks } from '@sullam/ledger';
import { testServer } from './support.js';

const server = testServer();
const linkOf = async (b, label, body) => (await b.post(`/units/${b.ids[label]}/link`, body)).url;
const handOver = (b, role, firstDay, more) =>
  b.post(`/units/${b.ids.A}/households`, { role, firstDay, ...more });

async function visit(url, query = '?lang=en', headers = {}) {
  const answer = await fetch(server.url + new URL(url).pathname + query, { headers });
  const html = await answer.text();
  const text = withoutMarks(html.replace(/^[^]*<body>/, '').replace(/<[^>]+>/g, ' '));
  return { html, status: answer.status, headers: answer.headers, text: text.replace(/\s+/g, ' ') };
}
const statusesOf = (...urls) => Promise.all(urls.map(async (url) => (await visit(url)).status));

test('a link shows what is owed, how to pay, receipts and the fund, in either language, and no name', async () => {
  const b = await server.building();
  await b.patch('', { howToPay: 'Wallet <b>0100 000</b>' });
  await b.patch(`/units/${b.ids.A}`, { phone: '01000000077' });
  await b.bill('2027-03', 40000, { through: '2027-05' });
  const paid = await b.pay('A', 50000, { payerName: 'Uncle Zaki', note: 'A private note' });
  await b.post(`/payments/${(await b.pay('A', 7700)).id}/void`, { reason: 'A private reason' });
  await b.spend(12050, { category: 'water', vendor: 'A private vendor' });
  const url = await linkOf(b, 'A');
  assert.equal(await linkOf(b, 'A'), url);

  const { text, html, headers } = await visit(url);
  assert.match(text, /Unit A, you owe EGP 700 April to May dues How to pay Wallet &lt;b&gt;0100/);
  assert.match(text, /March dues, Part of April dues EGP 500 , 10 May Receipt/);
  assert.match(text, /Building fund EGP 379.50 Spent in May Water 120.50 Building arrears 4,300/);
  assert.ok(html.includes(paid.verifyToken));
  assert.doesNotMatch(
    html,
    /Amal|Basem|Hala|Zaki|private (note|reason|vendor)|1000000077|<script|<img/,
  );
  assert.deepEqual(
    ['cache-control', 'referrer-policy', 'x-robots-tag'].map((name) => headers.get(name)),
    ['no-store', 'no-referrer', 'noindex, nofollow, noarchive'],
  );
  assert.match((await visit(url, '')).text, /وحدة A، عليك ٧٠٠ ج.م اشتراك أبريل إلى مايو/);
  assert.match((await visit(url, '?page=x', { 'Accept-Language': 'en-GB' })).text, /you owe/);

  const secret = url.split('/').at(-1);
  const preview = await visit(url, '', { 'User-Agent': 'WhatsApp/2.27.1 A' });
  assert.doesNotMatch(preview.html + html.split('<body>')[0], /Jasmine|٧٠٠|EGP/);
  assert.ok(!(html + JSON.stringify(await b.get('/activity'))).includes(secret));
});

test("a tenant's link has their own account, and each link follows its role's switches", async () => {
  const b = await server.building();
  await b.bill('2027-02', 50000, { through: '2027-05' });
  const owners = await b.pay('A', 11100, { date: '2027-02-03' });
  await handOver(b, 'tenant', '2027-04-01', { name: 'Tarek' });
  const tenants = await b.pay('A', 50000);
  await b.spend(900, { category: 'water' });
  const urls = [await linkOf(b, 'A'), await linkOf(b, 'A', { householdId: b.ids.A })];
  await b.patch('/visibility/resident', { showAllExpenses: false, showReports: false });

  const [tenant, owner] = await Promise.all(urls.map((url) => visit(url)));
  assert.match(tenant.text, /you owe EGP 500 May dues/);
  assert.doesNotMatch(tenant.text, /February|March|111|Water|arrears|Tarek/);
  assert.match(owner.text, /you owe EGP 1,389 .* Water 9 /);
  const receiptsOn = ({ html }) => [tenants, owners].map((one) => html.includes(one.verifyToken));
  assert.deepEqual([tenant, owner].map(receiptsOn), [
    [true, false],
    [false, true],
  ]);

  await b.delete(`/units/${b.ids.A}/link/${b.ids.A}`);
  assert.deepEqual(await statusesOf(...urls), [200, 404]);
  const { id } = await handOver(b, 'owner', '2027-05-05');
  const buyer = await visit(await linkOf(b, 'A', { householdId: id }));
  assert.match(buyer.text, /you owe EGP 1,389 Old balance/);
  assert.deepEqual(receiptsOn(buyer), [false, false]);
});

test('a link ends for good: revoked, switched off, or on the day that the unit changes hands', async () => {
  const b = await server.building();
  const [revoked, other] = [await linkOf(b, 'A'), await linkOf(b, 'B')];
  const forged = revoked.slice(0, -22) + other.slice(-22);
  await b.delete(`/units/${b.ids.A}/link`);
  const renewed = await linkOf(b, 'A');
  assert.deepEqual(
    await statusesOf(revoked, forged, `${other}x`, other, renewed),
    [404, 404, 404, 200, 200],
  );

  const { id } = await handOver(b, 'tenant', '2027-05-12');
  assert.deepEqual(await statusesOf(renewed), [200]);
  server.clock.moveTo('2027-05-12');
  assert.deepEqual(await statusesOf(renewed), [404]);
  const tenants = await linkOf(b, 'A');
  await b.patch(`/households/${id}`, { lastDay: '2027-05-13' });
  server.clock.moveTo('2027-05-14');
  assert.deepEqual(await statusesOf(tenants, renewed, other), [404, 404, 200]);

  await b.put('/links', { linksOn: false });
  assert.ok((await b.get('/contacts')).items.every(({ url }) => url === null));
  await assert.rejects(linkOf(b, 'B'), /links_off/);
  assert.deepEqual(await statusesOf(other), [404]);
  await b.put('/links', { linksOn: true });
  assert.deepEqual(await statusesOf(other, await linkOf(b, 'B')), [404, 200]);
});

test('a link ends with the phone that it went to, and outlives a first phone or a new spelling', async () => {
  const b = await server.building();
  const { id } = await handOver(b, 'tenant', '2027-05-01', { phone: '01000000001' });
  const urls = [await linkOf(b, 'A'), await linkOf(b, 'A', { householdId: b.ids.A })];
  await b.patch(`/units/${b.ids.A}`, { phone: '01000000002', ownerName: 'Amaal' });
  assert.deepEqual(await statusesOf(...urls), [200, 200]);
  await b.patch(`/units/${b.ids.A}`, { phone: '01000000003' });
  assert.deepEqual(await statusesOf(...urls), [200, 404]);
  await b.patch(`/households/${id}`, { phone: null });
  assert.deepEqual(await statusesOf(...urls, await linkOf(b, 'A')), [404, 404, 200]);
});

test('the links that a treasurer has seen end when he is removed, and outlive a resident', async () => {
  const b = await server.building();
  const [second, resident] = [await b.admit('admin', []), await b.admit('resident', ['B'])];
  const url = await linkOf(b, 'A');
  await resident.post('/leave');
  assert.deepEqual(await statusesOf(url), [200]);
  await b.delete(`/members/${second.building.membershipId}`);
  assert.deepEqual(await statusesOf(url, await linkOf(b, 'A')), [404, 200]);
  assert.equal((await b.person.get('/notifications')).items[0].kind, 'links_ended');
});

test("a link's amounts have the app's marks, in the country's digits", async () => {
  for (const [country, amount] of Object.entries({ MA: '1,306', EG: '١٬٣٠٦' })) {
    const b = await server.building({ country });
    await b.bill('2027-05', 130600);
    assert.ok((await visit(await linkOf(b, 'A'), '?lang=ar')).text.includes(amount));
  }
});

test('no link ends in a sign that a chat would leave out of it', async () => {
  const b = await server.building({ units: countedLabels(30).map((label) => ({ label })) });
  for (const { url } of (await b.get('/contacts')).items) assert.match(url, /[a-z\d]{22}$/i);
});

test('a link says where money that was paid early has gone', async () => {
  const b = await server.building();
  await b.bill('2027-05', 40000, { dueDate: '2027-05-20' });
  await b.post('/collections', {
    name: 'Lift',
    total: 40000,
    splitMode: 'equal',
    dueDate: '2027-06-05',
  });
  await b.pay('A', 120000);
  await b.pay('B', 10000);
  const [whole, part] = [await visit(await linkOf(b, 'A')), await visit(await linkOf(b, 'B'))];
  assert.match(whole.text, /your credit EGP 1,100 EGP 400 of it goes to May dues Latest/);
  assert.match(whole.text, /May dues, Lift .June., and the rest in advance EGP 1,200/);
  assert.match(whole.text, /Lift .June. 10 May, paid early 100/);
  assert.match(part.text, /EGP 100 of it goes to May dues EGP 300 falls due on 20 May/);
});

test("a link gives the readings behind a meter's charge", async () => {
  const b = await server.building();
  const replaced = { oldEnd: 1500, newStart: 0 };
  const readings = [{ unitId: b.ids.A, previous: 1200.5, current: 350, replaced }];
  const bill = { name: 'Generator', period: '2027-04', dueDate: b.today(), rate: 200, readings };
  await b.post('/meter-bills', bill);
  const { text } = await visit(await linkOf(b, 'A'));
  assert.match(text, /read 1,200.5 to 1,500, new meter 0 to 350, used 649.5 1,299/);
});

test('a long history with the longest names stays under 30 KB, and pages back to its start', async () => {
  const long = (length, start = '') => start.padEnd(length, 'صيانة المصعد والخزان ');
  const b = await server.building({ name: long(200) });
  await b.patch('', { howToPay: long(2000) });
  await b.bill('2025-06', 123456789, { through: '2027-05' });
  for (let i = 0; i < 12; i += 1) {
    const name = long(200, `${i}`);
    const { id } = await b.post('/charges', {
      unitId: b.ids.A,
      name,
      amount: 5,
      dueDate: b.today(),
    });
    await b.pay('A', 50, { chargeIds: [id] });
  }
  const url = await linkOf(b, 'A');
  const { html } = await visit(url, '');
  assert.ok(Buffer.byteLength(html) < 30_000, `${Buffer.byteLength(html)} bytes`);
  assert.match(html, /page=2/);
  assert.match((await visit(url, '?lang=en&page=4')).text, /June 2025 dues .* Newer Sullam/);
});

test('the queue holds new receipts until they are opened or skipped, for every treasurer', async () => {
  const b = await server.building();
  const [second, owner] = [await b.admit('admin'), await b.admit('owner', ['D'])];
  const [opened, skipped, waiting, voided] = [
    await b.pay('A', 1),
    await b.pay('B', 2),
    await b.pay('C', 3),
    await b.pay('C', 4),
  ];
  await b.post(`/payments/${voided.id}/void`, { reason: 'Slip' });
  await b.post(`/payments/${(await owner.transfer('D', 5)).id}/confirm`);
  const { revision } = await b.get('');
  await b.post('/sending/marks', { kind: 'receipt', refs: [opened.id] });
  await b.post('/sending/marks', { kind: 'receipt', refs: [skipped.id], skipped: true });
  await b.post('/sending/marks', { kind: 'summary', refs: ['2027-04'] });
  await (await server.building()).post('/sending/marks', { kind: 'receipt', refs: [waiting.id] });

  const queued = async () => (await second.get('/sending/receipts')).items.map(({ id }) => id);
  const mark = { day: '2027-05-10', skipped: false };
  assert.deepEqual((await second.get('/sending')).marks, { [opened.id]: mark, '2027-04': mark });
  assert.equal((await b.get('')).revision, revision + 3);
  assert.deepEqual(await queued(), [opened.id, waiting.id]);
  server.clock.moveTo('2027-05-11');
  assert.deepEqual(await queued(), [waiting.id]);
  assert.deepEqual((await b.get('/sending')).rounds, ['2027-05-10']);
  server.clock.moveTo('2027-05-25');
  assert.deepEqual(await queued(), []);
});

test("a treasurer's tenant gets a receipt, and a reminder's mark apart from the owner's", async () => {
  const b = await server.building();
  const landlady = await b.admit('admin', ['A']);
  const { id } = await handOver(b, 'tenant', '2027-05-01');
  const tenants = await landlady.pay('A', 1);
  await landlady.pay('A', 2, { householdId: b.ids.A });
  await b.post('/reminders/opened', { unitIds: [b.ids.A], tenantId: id });
  await b.post('/reminders/opened', { unitIds: [b.ids.B] });
  const { receipts, marks } = await b.get('/sending');
  assert.deepEqual(receipts, [{ id: tenants.id, date: b.today() }]);
  assert.deepEqual(Object.keys(marks).sort(), [id, b.ids.B].sort());
});

test("the fund's trend is each month's closing balance, from when the books began", async () => {
  const b = await server.building({ openingFund: 1000, openedOn: '2027-03-01' });
  await b.pay('A', 500, { date: '2027-03-31' });
  await b.spend(200, { date: '2027-04-01' });
  await b.pay('B', 40);
  assert.deepEqual((await b.get('/dashboard')).fundTrend, [
    { period: '2027-03', balance: 1500 },
    { period: '2027-04', balance: 1300 },
    { period: '2027-05', balance: 1340 },
  ]);
  assert.equal((await (await b.admit('owner', ['A'])).get('/dashboard')).fundTrend, null);
});
