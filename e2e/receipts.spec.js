import { printed, shared } from './support/pdf.js';
import { holdUpQr, readQr } from './support/qr.js';
import { expect, test } from './support/test.js';

async function billedWithResident(server) {
  const b = await server.building();
  await b.patch(`/units/${b.ids.B}`, { phone: '01000000002' });
  await b.bill('2027-05', 50000);
  return [b, await b.admit('resident', ['B'])];
}

test("check 7: a resident's payment needs its photo, then waits, and the admin is told", async ({
  open,
  server,
}) => {
  const [b, member] = await billedWithResident(server);
  const [admin, resident] = [await open(b), await open(member)];
  await resident.tap('I have paid');
  await resident.tap('Send to the treasurer');
  await resident.sees('Attach a photo of the transfer.');
  await resident.attachPhoto();
  await resident.tap('Send to the treasurer');
  await resident.sees('500 awaiting confirmation');

  await admin.sees('1 payment waiting');
  await admin.reads('Notifications', '1 unread');
  await admin.tap('Notifications');
  await admin.tap('Unit B sent EGP 500');
  await expect(admin.control('Confirm')).toBeVisible();
});

test('check 8: confirming drops the arrears, and gives a receipt whose QR checks out', async ({
  open,
  server,
}) => {
  const [b, member] = await billedWithResident(server);
  await member.transfer('B', 50000);
  const admin = await open(b);
  await admin.reads('Arrears', 'EGP 2,000');
  await admin.tap('To review');
  await admin.tap('Confirm');
  await admin.tap('Open');
  await admin.sees('Five hundred Egyptian pounds only', 'Confirmed by', 'May 2027 dues');
  expect(await admin.whatsAppFrom('Details by WhatsApp')).toMatch(
    /wa\.me\/201000000002\?text=Received with thanks: EGP 500/,
  );

  const { text, paper } = await printed(admin, 'check-8');
  expect((await shared(admin, 'check-8')).text).toContain('B-2027-0001');
  const address = await readQr(await paper.locator('.ticket').screenshot());
  expect([text.includes('B-2027-0001'), (await (await fetch(address)).json()).result]).toEqual([
    true,
    'valid',
  ]);
  expect(await readQr(await admin.control('QR code', 'img').screenshot())).toBe(address);
  await paper.goto(address);
  await expect(paper.getByRole('heading')).toContainText('Valid receipt');
  await admin.page.goto('/');
  await admin.reads('Arrears', 'EGP 1,500');
});

test('scanning says valid, invalid, voided or cannot check', async ({ open, server }) => {
  const b = await server.building();
  const { id, verifyUrl } = await b.pay('C', 43210);
  const phone = await open(b);
  async function scan(text, ...answer) {
    await holdUpQr(phone.page, text);
    await phone.tap(phone.taps === 0 ? 'Check a receipt' : 'Scan again');
    await phone.sees(...answer);
  }
  await scan(verifyUrl, 'Valid receipt', 'EGP 432.10', 'Unit C', '10 May 2027');
  await scan(verifyUrl.replace(/.{4}$/, 'ffff'), 'Invalid receipt');
  const foreign = await (await server.building({ name: 'Palm Court' })).pay('A', 100);
  await scan(foreign.verifyUrl, "Another building's receipt", 'Palm Court');
  await phone.seesNo('Valid receipt');
  await b.post(`/payments/${id}/void`, { reason: 'Slip' });
  await scan(verifyUrl, 'Voided receipt');
  await phone.setOffline(true);
  await scan(verifyUrl, 'Cannot check now');
});

test('a rejected payment is resent without retyping, and confirmed for what arrived', async ({
  open,
  server,
}) => {
  const [b, member] = await billedWithResident(server);
  const { id } = await member.transfer('B', 48000, { note: 'From my wallet' });
  await b.pay('B', 48000, { date: '2027-05-09' });
  const [admin, resident] = [
    await open(b, { at: '/app/payment-review' }),
    await open(member, { at: `/app/receipt?paymentId=${id}` }),
  ];
  await admin.sees('This may be a duplicate');
  await admin.tap('Reject');
  await admin.giveReason('Not in the account yet', 'Reject');
  await resident.sees('Rejected: Not in the account yet');
  await resident.tap('Correct and resend');
  await resident.tap('Send to the treasurer');

  await admin.sees('From my wallet');
  await admin.tap('Another amount arrived');
  await admin.type('Amount', '475');
  await admin.tap('Confirm');
  await resident.sees('EGP 475 for Unit B is confirmed, not the EGP 480');
  await resident.page.goto(`/app/receipt?paymentId=${id}`);
  await resident.sees('Open the one that replaces it');
  await resident.seesNo('Correct and resend');
});

test('reminders reach members through the polling fake, and others by WhatsApp', async ({
  open,
  server,
}) => {
  const [b, member] = await billedWithResident(server);
  const resident = await open(member, { push: 'fake' });
  await resident.page.clock.install();
  await resident.page.reload();
  await resident.sees('You owe');
  const admin = await open(b, { at: '/app/units?filter=behind' });
  await admin.tap('Remind all who owe');
  await admin.sees('Members of every unit');
  await admin.tap('Remind');
  await admin.sees('1 unit was reminded.');
  await admin.tap('D Dina');
  expect(await admin.whatsAppFrom('Choose in WhatsApp instead')).toContain(
    'EGP 500 is outstanding for Unit D (May dues)',
  );
  await resident.page.clock.fastForward(15_000);
  await resident.sees('A reminder: Unit B owes EGP 500.');
});
