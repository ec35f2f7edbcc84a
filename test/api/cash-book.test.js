import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Excel from 'exceljs';
import { memoryStore } from '../../dev/memory-store/index.js';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { testServer } from './support.js';

const because = { reason: 'A slip' };

for (const [name, options] of [['PostgreSQL'], ['the memory store', { store: memoryStore() }]])
  describe(`where the money is, on ${name}`, () => {
    const server = testServer(options);

    test('the worked example of docs/money.md', async () => {
      const b = await server.building({ openingFund: 10_000 });
      const doorman = await b.admit('collector');
      const wallet = await b.openAccount('Wallet', 'wallet');
      const treasurer = await b.openAccount('Hala', 'person');
      const holds = async (...row) =>
        assert.deepEqual([...(await b.cash()), (await b.get('')).fundBalance], row);

      await doorman.pay('A', 3000);
      await b.pay('B', 1000, { method: 'transfer', cashAccountId: wallet });
      await holds(10_000, 3000, 1000, 0, 14_000);
      await b.move(doorman.building.cashAccountId, b.id, 2500);
      await holds(12_500, 500, 1000, 0, 14_000);
      await b.spend(850, { cashAccountId: treasurer });
      await holds(12_500, 500, 1000, -850, 13_150);
      await b.spend(120, { paidByUnitId: b.ids.C });
      await holds(12_500, 500, 1000, -850, 13_150);
      const count = await b.post(`/cash-accounts/${b.id}/counts`, {
        counted: 12_480,
        date: b.today(),
      });
      assert.equal(count.difference, -20);
      await holds(12_480, 500, 1000, -850, 13_130);

      const report = await b.get('/reports/2027-05');
      assert.deepEqual(
        [
          report.openingBalance,
          report.income,
          report.expenses,
          report.closingBalance,
          report.owedToPeople,
        ],
        [10_000, 4120, 990, 13_130, 850],
      );
      const book = await b.get(`/cash-book?cashAccountId=${b.id}`);
      assert.deepEqual(
        book.items.map(({ balance }) => balance),
        [12_480, 12_500, 12_620, 12_500, 10_000],
      );
      assert.deepEqual(
        (await b.get('/cash-book?limit=2&after=3')).items.map(({ balance }) => balance),
        [13_150, 14_000],
      );
      assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
    });

    test("a transfer's fee is an expense, and is voided with it", async () => {
      const b = await server.building({ openingFund: 1000 });
      const bank = await b.openAccount('Bank', 'bank');
      const { id } = await b.move(b.id, bank, 600, { fee: 5 });
      assert.deepEqual([await b.cash(), (await b.get('/expenses')).total], [[395, 600], 5]);
      await b.post(`/cash-transfers/${id}/void`, because);
      assert.deepEqual([await b.cash(), (await b.get('/expenses')).total], [[1000, 0], 0]);
    });

    test('two treasurers cannot both take in the same money, or count against stale books', async () => {
      const b = await server.building();
      const fromId = await b.openAccount('Sayed', 'person');
      await b.pay('A', 500, { cashAccountId: fromId });
      const takeIn = {
        fromId,
        toId: b.id,
        amount: 500,
        date: b.today(),
        settles: fromId,
      };
      await b.post('/cash-transfers', takeIn);
      assert.equal(await b.refusal('POST', '/cash-transfers', takeIn), '409 already_settled');
      const count = { counted: 0, date: b.today(), seen: { balance: 0 } };
      assert.equal(
        await b.refusal('POST', `/cash-accounts/${b.id}/counts`, count),
        '409 changed_since',
      );
    });

    test('a count is held against its own day, and a surplus is other income', async () => {
      const b = await server.building({ openingFund: 1000 });
      await b.pay('A', 500);
      const count = (counted, date) => b.post(`/cash-accounts/${b.id}/counts`, { counted, date });
      assert.equal((await count(1030, '2027-05-09')).difference, 30);
      assert.equal((await count(1530, '2027-05-10')).difference, 0);
      assert.deepEqual([(await b.get('/incomes')).total, await b.cash()], [30, [1530]]);
    });

    test('the opening fund is spread over accounts, and the first has the rest', async () => {
      const b = await server.building({ openingFund: 1000 });
      const bank = await b.openAccount('Bank', 'bank', { opening: 700 });
      await b.openAccount('Hala', 'person', { opening: -50 });
      assert.deepEqual(await b.cash(), [350, 700, -50]);
      await b.patch('', { openingFund: 1200 });
      await b.patch(`/cash-accounts/${bank}`, { opening: 800 });
      assert.deepEqual(await b.cash(), [450, 800, -50]);
      assert.equal((await b.get('/reports/2027-05')).openingBalance, 1200);
    });

    test('only an empty account is put away, and a late entry brings it back', async () => {
      const [b, other] = [await server.building(), await server.building()];
      const wallet = await b.openAccount('Wallet', 'wallet');
      const putAway = (id) => b.refusal('PATCH', `/cash-accounts/${id}`, { archived: true });
      assert.equal((await b.patch(`/cash-accounts/${wallet}`, { archived: true })).archived, true);
      await b.pay('A', 5, { cashAccountId: wallet });
      assert.equal((await b.get('/cash-accounts')).items[1].archived, false);
      assert.equal(await putAway(wallet), '409 cash_account_not_empty');
      assert.equal(await putAway(b.id), '409 cash_account_fixed');
      assert.equal(
        await other.refusal('POST', '/payments', other.payment('A', 5, { cashAccountId: wallet })),
        '404 not_found',
      );
    });

    test("a member's transfer lands where its reviewer says, and members see no account", async () => {
      const b = await server.building();
      const owner = await b.admit('owner', ['A']);
      const cashAccountId = await b.openAccount('Own pocket', 'person');
      const { id } = await owner.transfer('A', 500, { cashAccountId: b.id });
      await b.post(`/payments/${id}/confirm`, { cashAccountId });
      const expense = await b.spend(40, { cashAccountId });
      await b.post('/incomes', { amount: 9, date: b.today(), source: 'Roof', cashAccountId });
      await b.post('/refunds', {
        unitId: b.ids.A,
        amount: 100,
        date: b.today(),
        cashAccountId,
        ...because,
      });
      assert.deepEqual(await b.cash(), [0, 369]);
      assert.deepEqual(
        (await owner.inbox()).map(({ kind }) => kind),
        ['payment_confirmed'],
      );
      for (const path of [
        '/dashboard',
        '/payments',
        '/expenses',
        `/expenses/${expense.id}`,
        '/incomes',
        '/ledgers',
        '/reports/2027',
      ])
        assert.doesNotMatch(
          JSON.stringify(await owner.get(path)),
          new RegExp(`${cashAccountId}|Own pocket`),
          path,
        );
    });

    test('the workbook has the cash book, words for every reason, and marks what is not due', async () => {
      const b = await server.building({ openingFund: 100_000 });
      await b.move(b.id, await b.openAccount('CIB', 'bank'), 30_000);
      await b.post(`/expenses/${(await b.spend(400, { splitMode: 'equal' })).id}/void`, because);
      await b.bill('2027-06', 500);
      const book = await new Excel.Workbook().xlsx.load(await b.get('/export?locale=en'));
      function column(title, heading) {
        const sheet = book.getWorksheet(title);
        return sheet.getColumn(sheet.getRow(1).values.indexOf(heading)).values.slice(2).flat();
      }
      assert.deepEqual(column('Cash book', 'Cash account'), ['Cash box', 'Cash box', 'CIB']);
      assert.deepEqual(column('Cash book', 'Balance'), [1000, 700, 300]);
      assert.deepEqual(
        column('Charges', 'Voided because'),
        Array(4).fill('Its expense was voided'),
      );
      assert.deepEqual(column('Charges', 'Due'), Array(4).fill('Not due yet'));
    });
  });
