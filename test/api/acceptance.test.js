import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { seedDemo } from '../../dev/demo/index.js';
import { until } from '../../dev/harness/until.js';
import { memoryStore } from '../../dev/memory-store/index.js';
import { testServer } from './support.js';

for (const [name, store] of [['PostgreSQL'], ['the memory store', memoryStore()]]) {
  describe(`the acceptance flows on ${name}`, () => {
    const server = testServer({ store });

    async function billedWithResident() {
      const b = await server.building();
      await b.bill('2027-05', 500);
      return [b, await b.admit('resident', ['B'])];
    }

    test('check 1: a new building has a balance of 0 and 60 trial days', async () => {
      const b = await server.building();
      assert.deepEqual(
        [(await b.get('/dashboard')).fundBalance, b.building.trialDaysLeft],
        [0, 60],
      );
    });

    const rule = { name: 'Lift', total: 300, frequency: 'monthly', startDate: '2027-05-01' };

    test('check 2: 300 by area is 100, 100, 50 and 50', async () => {
      const b = await server.building();
      await b.post('/recurring-charges', { ...rule, splitMode: 'area' });
      assert.deepEqual(await b.balances(), { A: -100, B: -100, C: -50, D: -50 });
    });

    test('check 3: a custom split of 290 out of 300 is refused', async () => {
      const b = await server.building();
      const short = { ...rule, splitMode: 'custom', customAmounts: { [b.ids.A]: 290 } };
      assert.equal(await b.refusal('POST', '/recurring-charges', short), '400 custom_mismatch');
    });

    test('check 4: due day 31 falls on the last day of February', async () => {
      const b = await server.building({ dueDay: 31 });
      assert.equal((await b.bill('2027-02', 500)).dueDate, '2027-02-28');
    });

    test('check 5: a second run creates 0', async () => {
      const [b] = await billedWithResident();
      assert.deepEqual(await b.bill('2027-05', 500), {
        created: 0,
        skipped: 4,
        dueDate: '2027-05-01',
      });
    });

    test('check 6: a resident of B sees only B', async () => {
      const [, resident] = await billedWithResident();
      assert.deepEqual(await resident.balances(), { B: -500 });
    });

    test("check 7: a resident's payment needs a photo, is pending, and tells the admin", async () => {
      const [b, resident] = await billedWithResident();
      assert.equal(
        await resident.refusal('POST', '/payments', resident.payment('B', 500)),
        '400 proof_required',
      );
      assert.equal((await resident.transfer('B', 500)).status, 'pending');
      assert.deepEqual(
        (await b.inbox()).map(({ kind }) => kind),
        ['payment_pending'],
      );
    });

    test('check 8: confirming drops the arrears, and gives a receipt that checks out', async () => {
      const [b, resident] = await billedWithResident();
      const { receiptNo, verifyToken } = await b.post(
        `/payments/${(await resident.transfer('B', 500)).id}/confirm`,
      );
      assert.deepEqual(
        [receiptNo, (await b.get('/dashboard')).totalArrears],
        ['B-2027-0001', 1500],
      );
      assert.equal(
        (await server.visitor.get(`/receipts/verify?receiptNo=${receiptNo}&token=${verifyToken}`))
          .result,
        'valid',
      );
    });

    test('check 9: an expense sent again after a lost answer shows once for others', async () => {
      const [b, resident] = await billedWithResident();
      const queued = [
        { amount: 70, date: '2027-05-09', category: 'water' },
        { 'Idempotency-Key': randomUUID() },
      ];
      await b.call('POST', '/expenses', ...queued);
      await b.call('POST', '/expenses', ...queued);
      assert.equal((await resident.get('/expenses?period=2027-05')).total, 70);
    });

    test('check 10: the yearly report matches the expenses and confirmed payments', async () => {
      const [b, resident] = await billedWithResident();
      await Promise.all([
        b.pay('A', 500),
        b.pay('C', 40, { date: '2026-12-31' }),
        b.spend(120),
        resident.transfer('B', 500),
      ]);
      const { openingBalance, income, expenses, closingBalance } = await b.get('/reports/2027');
      assert.deepEqual([openingBalance, income, expenses, closingBalance], [40, 500, 120, 420]);
    });

    test('check 11: a member who switches to English is written to in English', async () => {
      const [b, resident] = await billedWithResident();
      await resident.person.patch('/me', { locale: 'en' });
      server.sent.length = 0;
      await b.post('/reminders');
      await until(() => server.sent.length > 0);
      assert.match(server.sent.at(-1).text, /unit B at Jasmine House owes EGP 5\.00/);
    });

    test('check 12: after the trial an expense is refused, until a plan is bought', async () => {
      const b = await server.building();
      server.clock.moveTo('2027-07-09');
      await assert.rejects(b.spend(10), /402/);
      await b.subscribe();
      assert.equal((await b.spend(10)).amount, 10);
    });

    test('the demo shows every status, with the same fund on either store', async () => {
      const { treasurer } = await seedDemo(server);
      const { statusCounts, fundBalance } = await treasurer.get('/dashboard');
      assert.deepEqual(statusCounts, { paid: 16, behind: 5, partial: 1, credit: 1, upcoming: 1 });
      assert.equal(fundBalance, (await treasurer.get('/reports/2027')).closingBalance);
      assert.equal((await treasurer.get('/notebook/2027')).months[4].expected, 1_240_000);
      assert.equal(
        (await treasurer.get(`/units/${treasurer.ids[2]}/statement?from=2027-01-01&to=2027-12-31`))
          .closingBalance,
        -150_000,
      );
    });
  });
}
