import { printed } from './support/pdf.js';
import { holdUpQr } from './support/qr.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

/** Tarek has rented A since 15 March, and February to May are billed at 500. */
async function withTenant(server) {
  const b = await server.building();
  const tenant = await b.admit('resident', ['A'], { name: 'Tarek', movedInOn: '2027-03-15' });
  await b.bill('2027-02', 50000, { through: '2027-05' });
  return { b, tenant, people: `/app/households?unitId=${b.ids.A}` };
}

test("a change of tenant says what is owed, ends the old one's access, and invites the new one", async ({
  open,
  server,
}) => {
  const { b, tenant } = await withTenant(server);
  const [admin, old] = [await open(b, { at: `/app/unit?unitId=${b.ids.A}` }), await open(tenant)];
  await tapAll(admin, 'Amal Owner', 'Change tenant');
  await admin.sees('dues start with June', 'Tarek owes EGP 1,500 today', 'ends at once for Tarek');
  await admin.type("New tenant's name", 'Nour');
  await admin.type('Phone', '01000000077');
  await admin.tap('Save');
  await admin.reads('Tarek Former tenant', '15 March to 9 May', 'Owes 1,500');
  await old.sees('You are no longer a member');

  await tapAll(admin, 'Nour', 'Invite to Sullam', 'Make the code');
  expect(await admin.whatsAppFrom('WhatsApp')).toMatch(
    /201000000077.*Resident · Unit A.*17 May at \d\d:00/s,
  );
});

test('a tenant leaves, and his spare money is part refunded and part left to the unit', async ({
  open,
  server,
}) => {
  const { b, people } = await withTenant(server);
  await b.pay('A', 210000);
  const admin = await open(b, { at: people });
  await tapAll(admin, 'Tarek', 'Tenant leaves');
  await admin.pickDay('Last day', '9 May 2027');
  await admin.sees('Tarek has EGP 600 spare');
  await tapAll(admin, 'Save', 'Tarek Former tenant', 'Refund credit');
  await admin.type('Amount', '400');
  await admin.giveReason('Moved out', 'Save');
  await admin.reads('Tarek', '200 ahead');
  await tapAll(admin, 'Tarek', 'Leave it to the unit');
  await admin.control('Cancel').waitFor();
  await admin.tap('Leave it to the unit');
  await admin.sees('EGP 300 is still due');
});

test('a sale dated ahead can be taken back, and an invite can replace a resident', async ({
  open,
  server,
}) => {
  const { b, tenant, people } = await withTenant(server);
  const admin = await open(b, { at: people });
  await admin.tap('Change owner');
  await admin.sees('The unit owes EGP 2,000');
  await admin.type("New owner's name", 'Rania');
  await admin.pickDay('First day', '20 May 2027');
  await tapAll(admin, 'Save', 'Rania Next owner', 'Take back this change');
  await admin.control('Cancel').waitFor();
  await admin.tap('Take back this change');
  await admin.sees('Amal');
  await admin.seesNo('Rania');

  await admin.page.goto(`/app/invite?unitId=${b.ids.A}`);
  await admin.choose('Resident');
  await expect(admin.control('Same household as Tarek', 'radio')).toBeChecked();
  await admin.choose('Replaces them');
  await admin.sees('ends at once for Tarek');
  await admin.tap('Make the code');
  await admin.sees('One use');
  expect(await tenant.refusal('GET', '')).toBe('404 not_found');
});

test('a seller who settles after the sale gets a receipt of her own', async ({ open, server }) => {
  const { b } = await withTenant(server);
  const admin = await open(b);
  for (const [label, seller] of [
    ['A', 'Amal'],
    ['B', 'Basem'],
  ]) {
    const unitId = b.ids[label];
    await b.post(`/units/${unitId}/households`, {
      role: 'owner',
      firstDay: b.today(),
      name: 'Rania',
    });
    await admin.page.goto(`/app/households?unitId=${unitId}`);
    await tapAll(admin, `${seller} Former owner`, 'Record payment');
    await expect(admin.control(seller, 'radio')).toBeChecked();
    await admin.tap('Save payment');
    const paid = async () =>
      (await b.get(`/payments?unitId=${unitId}`)).items.map((one) => [
        one.receipt.payerName,
        one.amount,
      ]);
    await expect.poll(paid).toEqual([[seller, 200000]]);
  }
});

test("what owners pay, and the owner's money, never reach the tenant's screens", async ({
  open,
  server,
}) => {
  const { b, tenant } = await withTenant(server);
  await b.patch('/visibility/resident', { showOtherUnits: true });
  const admin = await open(b);
  await admin.tap('New expense');
  await admin.type('Amount', '56000');
  await admin.choose('Repairs');
  await admin.tap('Charge it to the units', 'switch');
  await admin.tap('Owners pay', 'switch');
  await tapAll(admin, 'Save expense', 'Save anyway');
  await expect.poll(async () => (await b.balances()).A).toBe(-1600000);
  await expect(admin.page).not.toHaveURL(/record-expense/);
  await admin.page.goto(`/app/record-payment?unitId=${b.ids.A}`);
  await admin.choose('Amal');
  await admin.type('Amount', '300');
  await admin.tap('Save payment');
  await admin.sees('Receipt B-2027-0001');

  const phone = await open(tenant);
  await phone.reads('Unit A', 'You owe', 'EGP 1,500');
  await phone.tab('Units');
  await phone.reads('A Amal', 'Owes 1,500');
  await phone.tap('A Amal');
  await phone.sees("The tenant's own account", 'March dues');
  await phone.tap('Statement');
  const { text } = await printed(phone, 'tenant-statement');
  expect(text).toContain('Owes EGP 1,500');
  expect(text).not.toMatch(/February|Repairs|Payment|Amal|15,700/);
});

test('a clearance letter prints in both languages, and its QR says when it no longer holds', async ({
  open,
  server,
}) => {
  const { b, people } = await withTenant(server);
  await b.bill('2027-06', 50000);
  const admin = await open(b, { at: people });
  await admin.sees('EGP 2,000 is still due');
  const { id } = await b.pay('A', 200000, { householdId: b.ids.A });
  await admin.tap('Issue a letter');
  const { text, pages, paper } = await printed(admin, 'clearance-en');
  expect(pages).toBe(1);
  expect(text).toMatch(/C-2027-0001.*Tarek.*June 2027 dues/s);
  await expect(paper.getByText('إلى من يهمه الأمر')).toBeVisible();
  const arabic = await open(b, { at: people, language: 'ar' });
  await arabic.tap('C-2027-0001');
  expect((await printed(arabic, 'clearance-ar', 'طباعة')).text).toContain('To whom it may concern');

  await admin.page.goto('/');
  await holdUpQr(admin.page, (await b.get(`/units/${b.ids.A}/clearances`)).items[0].verifyUrl);
  await admin.tap('Check a receipt');
  await admin.sees('This letter holds', 'C-2027-0001');
  await b.post(`/payments/${id}/void`, { reason: 'Bounced' });
  await admin.tap('Scan again');
  await admin.sees('This letter no longer holds');
});
