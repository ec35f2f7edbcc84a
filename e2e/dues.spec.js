import { expect, test } from './support/test.js';

test('dues by area, then a full, a part and an advance payment', async ({ open, server }) => {
  const phone = await open(await server.building());
  await phone.sees('May not billed yet');
  await phone.tap('May dues Ready');
  await phone.choose('By shares');
  await phone.type('Total', '3,000');
  await phone.sees('Read as EGP 3,000', 'These units have no shares to split by.');
  await phone.choose('By area');
  await phone.tap('Generate May dues');
  await phone.sees('4 charges created');

  for (const [unit, amount, covers] of [
    ['Unit A', null, 'Covers: May dues'],
    ['Unit B', '٤٠٠', '400 of May dues'],
    ['Unit C', '1500', '1,000 in advance'],
  ]) {
    await phone.tap('Record payment');
    await phone.choose(unit);
    if (amount) await phone.type('Amount', amount);
    await phone.sees(covers);
    await phone.tap('Save payment');
  }
  await phone.sees('Receipt B-2027-0003', '1,900 of EGP 3,000');
  await phone.reads('Fund balance', 'EGP 2,900');
  await phone.tap('Arrears');
  await phone.sees('In arrears 2');
  await phone.choose('All');
  await phone.reads('A Amal', 'Paid through May');
  await phone.reads('B Basem', 'The rest of May', 'Partial', 'Owes 600');
  await phone.reads('C Carim', 'Covers 2 months', 'Credit');
  await phone.reads('D Dina', '1 month, since May', 'Behind', 'Owes 500');
});

test('check 3: a custom dues split of 290 out of 300 cannot be saved, and says why', async ({
  open,
  server,
}) => {
  const phone = await open(await server.building(), { at: '/app/dues' });
  await phone.choose('Custom');
  await phone.type('Total', '300');
  for (const [unit, amount] of Object.entries({ A: '100', B: '100', C: '50', D: '40' }))
    await phone.type(`Amount for Unit ${unit}`, amount);
  await phone.sees('The amounts add up to 290 of 300');
  await expect(phone.control('Generate May dues')).toBeDisabled();
  await phone.type('Amount for Unit D', '50');
  await expect(phone.control('Generate May dues')).toBeEnabled();
});

test("check 4: with due day 31, February's dues fall due on its last day", async ({
  open,
  server,
}) => {
  server.clock.moveTo('2027-02-10');
  const b = await server.building({ dueDay: 31 });
  const phone = await open(b, { at: '/app/dues' });
  await phone.reads('Due date', '28 February');
  await phone.type('Amount per unit', '500');
  await phone.tap('Generate February dues');
  await phone.tab('Units');
  await phone.reads('A Amal', '500 due 28 February', 'Upcoming');
});

test('check 5: generating a month twice creates 0 charges, and says so', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/dues' });
  await phone.type('Amount per unit', '500');
  await phone.tap('Generate May dues');
  await phone.tap('June dues');
  await phone.choose('May');
  await phone.sees('already billed');
  await phone.tap('Generate May dues');
  await phone.sees('0 charges created · 4 already there');
  expect((await b.get('/charges')).items).toHaveLength(4);
});

test("a unit missing from a billed month is asked for, with the month's new total", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.post('/units', { label: 'E' });
  const phone = await open(b, { at: '/app/dues?period=2027-05' });
  await phone.type('Amount for Unit E', '300');
  await phone.sees('EGP 2,300');
  await phone.tap('Generate May dues');
  await phone.sees('1 charge created · 4 already there');
});

test('an amount that could be read two ways asks which is meant', async ({ open, server }) => {
  const phone = await open(await server.building({ currency: 'KWD' }), { at: '/app/dues' });
  await phone.type('Amount per unit', '1,250');
  await phone.sees('Is that mark for thousands or for decimals?');
  await phone.tap('1.250');
  await phone.sees('Read as KWD 1.250', 'KWD 5');
});

test('an amount of only spaces or direction marks counts as empty', async ({ open, server }) => {
  const phone = await open(await server.building(), { at: '/app/dues' });
  for (const blank of [' ', '\u200f']) await phone.type('Amount per unit', blank);
  await phone.tap('Generate May dues');
  await phone.sees('This is required.');
});

test('search forgives Arabic spelling and either digit system', async ({ open, server }) => {
  const units = [
    { label: '12', ownerName: 'أحمد مصطفى' },
    { label: '7', ownerName: 'هالة' },
  ];
  const phone = await open(await server.building({ units }), { at: '/app/units', language: 'ar' });
  await phone.tap('بحث');
  await phone.type('رقم الوحدة', 'احمد مصطفي ١٢');
  await phone.sees('أحمد مصطفى', 'الكل ١');
  await phone.seesNo('هالة');
});

test('choosing another unit replaces a suggested amount, and keeps a typed one', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000, { overrides: { [b.ids.B]: 70000 } });
  const phone = await open(b, { at: `/app/record-payment?unitId=${b.ids.A}` });
  await phone.pick('Unit', 'Unit B');
  await expect(phone.field('Amount')).toHaveValue('700');
  await phone.type('Amount', '300');
  await phone.pick('Unit', 'Unit C');
  await phone.tap('Save payment');
  await expect.poll(b.balances).toMatchObject({ B: -70000, C: -20000 });
});

test("an address that names another building's unit asks which unit is meant", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const other = await server.building({ admin: b.person });
  const phone = await open(b, { at: `/app/record-payment?unitId=${other.ids.A}` });
  await phone.choose('Unit B');
  await phone.type('Amount', '300');
  await phone.tap('Save payment');
  await expect.poll(b.balances).toMatchObject({ A: 0, B: 30000 });
});
