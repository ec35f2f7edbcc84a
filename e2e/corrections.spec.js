import { expect, test } from './support/test.js';

test('dues typed as 5,000 instead of 500 are put right after payments were made', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 500000);
  await Promise.all([b.pay('A', 50000), b.pay('B', 20000)]);
  const phone = await open(b);
  await phone.tap('Dues history');
  await phone.tap('May');
  await phone.tap("Void this month's dues");
  await phone.giveReason('One zero too many', 'Void');
  await phone.tap('Generate again');
  await phone.type('Amount per unit', '500');
  await phone.tap('Generate May dues');
  await phone.sees('700 of EGP 2,000');
  expect(await b.balances()).toEqual({ A: 0, B: -30000, C: -50000, D: -50000 });

  await phone.tap('B Basem');
  await phone.sees('Voided: One zero too many');
  await phone.page.goto('/app/activity');
  await phone.sees('Hala voided May dues: EGP 20,000.', 'Reason: One zero too many');
});

test('a charge is waived, credit refunded, a payment voided and an opening figure changed', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.pay('A', 50000);
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  await phone.tap('May dues');
  await phone.tap('Waive');
  await phone.type('Amount', '600');
  await phone.giveReason('Bought the bulbs', 'Save');
  await phone.sees('At most EGP 500 of this charge can be waived.');
  await phone.type('Amount', '120');
  await phone.tap('Save');
  await phone.tap('Refund credit');
  await phone.giveReason('Asked for it back', 'Save');
  await phone.reads('Refund 10 May', '120', 'Settled');

  await phone.tap('Payment');
  await phone.tap('Void payment');
  await phone.tap('Continue');
  await phone.giveReason('The note was forged', 'Void');
  await phone.sees('Voided: The note was forged');
  await phone.tap('Back');
  await phone.tap('Edit unit');
  await phone.type('Balance on 1 May', '70');
  await phone.tap('Save');
  await phone.giveReason('Found in the old book', 'Save');
  await phone.sees('EGP 570', 'Includes an old balance');
});
