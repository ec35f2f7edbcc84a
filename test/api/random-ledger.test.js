import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, addDays, addMonths, lastDayOf } from '@sullam/ledger';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { standingsJob } from '../../server/src/jobs/standings.js';
import { createModel } from './model.js';
import { testServer } from './support.js';

const server = testServer();
const OPENINGS = { A: 0, B: -700, C: 400 };
const UNITS = Object.keys(OPENINGS);
const because = { reason: 'A slip' };

/** Sends a write that the model says must or must not go through, and gives its answer if it did. */
async function attempt(b, allowed, path, body) {
  const answer = await b.call('POST', path, body);
  assert.equal(
    Math.floor(answer.status / 100),
    allowed ? 2 : 4,
    `${path} ${JSON.stringify(answer.body)}`,
  );
  return allowed && answer.body;
}

const voiding =
  (kind) =>
  async (b, { book }, { pick }) => {
    const row = book[kind][pick % book[kind].length];
    if (row && (await attempt(b, !row.voided, `/${kind}/${row.id}/void`, because)))
      row.voided = true;
  };

const STEPS = {
  wait: (b, model, { days }) => server.clock.advance(days * DAY_MS),
  jobs: () => standingsJob(server.parts),
  async bill(b, model, { amount, months, days }) {
    const period = addMonths(b.today(), months);
    const day = addDays(`${period}-01`, days % 40);
    const missing = UNITS.filter((unit) => !model.isBilled(unit, period));
    assert.equal((await b.bill(period, amount, { dueDate: day })).created, missing.length);
    for (const unit of missing)
      model.book.charges.push({
        id: (await b.chargeOf(unit, period)).id,
        unit,
        period,
        day,
        amount,
        waived: 0,
      });
  },
  async pay(b, { book }, { unit, amount, days }) {
    const day = addDays(b.today(), -days);
    book.payments.push({ id: (await b.pay(unit, amount, { date: day })).id, unit, day, amount });
  },
  async waive(b, { book }, { pick, amount }) {
    const charge = book.charges[pick % book.charges.length];
    const fits = charge && !charge.voided && charge.waived + amount <= charge.amount;
    if (charge && (await attempt(b, fits, `/charges/${charge.id}/waivers`, { amount, ...because })))
      charge.waived += amount;
  },
  async refund(b, model, { unit, amount }) {
    const day = b.today();
    const refund = await attempt(b, amount <= model.balance(unit, day), '/refunds', {
      unitId: b.ids[unit],
      amount,
      date: day,
      ...because,
    });
    if (refund) model.book.refunds.push({ id: refund.id, unit, day, amount });
  },
  async voidRun(b, { book }, { pick }) {
    const { period, voided = !period } = book.charges[pick % book.charges.length] ?? {};
    if (voided) return;
    await b.post(`/dues/${period}/void`, because);
    for (const charge of book.charges) charge.voided ||= charge.period === period;
  },
  voidCharge: voiding('charges'),
  voidPayment: voiding('payments'),
  voidRefund: voiding('refunds'),
};

function checkTotals(answer, balances) {
  assert.equal(answer.totalArrears, sum(balances.filter((balance) => balance < 0).map(Math.abs)));
  assert.equal(answer.totalCredit, sum(balances.filter((balance) => balance > 0)));
}

function checkNotebook({ months, rows }, model, today) {
  months.forEach(({ period, expected, collected }, month) => {
    const cells = UNITS.map((unit) => model.cell(unit, period, today));
    assert.deepEqual(
      [expected, collected],
      [sum(cells.map((cell) => cell.billed)), sum(cells.map((cell) => cell.billed - cell.left))],
    );
    cells.forEach(({ state, left }, i) => {
      // Spare credit is also drawn on coming months, which have no charge to compare it with.
      const isForecast =
        state === 'none' && rows[i].states[month] === 'ahead' && model.balance(UNITS[i], '9') > 0;
      if (!isForecast)
        assert.deepEqual(
          [period, rows[i].states[month], rows[i].left[month] ?? 0],
          [period, state, left],
        );
    });
  });
  assert.deepEqual(
    rows.map((row) => row.earlier),
    UNITS.map((unit) => model.before(unit, months[0].period)),
  );
}

async function compare(b, model, { unit, pick }) {
  const today = b.today();
  const past = addMonths(today, -1 - (pick % 12));
  const [units, dashboard, notebook, report, ledger] = await Promise.all([
    b.units(),
    b.get('/dashboard'),
    b.get(`/notebook/${past.slice(0, 4)}`),
    b.get(`/reports/${past}`),
    b.get(`/units/${b.ids[unit]}/ledger`),
  ]);
  const balancesOn = (day) => UNITS.map((label) => model.balance(label, day));
  assert.deepEqual(
    units.map(({ balance, status }) => [balance, status]),
    UNITS.map((label) => [model.balance(label, today), model.status(label, today)]),
  );
  assert.deepEqual(
    [dashboard.fundBalance, report.closingBalance],
    [model.fund(today), model.fund(lastDayOf(past))],
  );
  checkTotals(dashboard, balancesOn(today));
  checkTotals(report, balancesOn(lastDayOf(past)));
  assert.equal(
    dashboard.month.expected - dashboard.month.collected,
    sum(UNITS.map((label) => model.cell(label, dashboard.month.period, today).left)),
  );
  assert.equal(
    ledger.items.find(({ balance }) => balance !== null)?.balance ?? 0,
    model.balance(unit, today),
  );
  checkNotebook(notebook, model, today);
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'wait', 'jobs', 'bill', 'pay', 'pay', 'pay'),
  unit: fc.constantFrom(...UNITS),
  amount: fc.constantFrom(1, 200, 300, 500, 500, 1500),
  months: fc.integer({ min: -9, max: 2 }),
  days: fc.nat(70),
  pick: fc.nat(1000),
});

test('random dues, payments and corrections always agree with the model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
      server.clock.moveTo('2027-05-10');
      const b = await server.building({
        openedOn: '2026-01-01',
        openingFund: 900,
        units: UNITS.map((label) => ({ label, openingBalance: OPENINGS[label] })),
      });
      await COMMANDS.grant.run(server.parts, b.id, '240');
      const model = createModel(OPENINGS, 900);
      for (const taken of steps) {
        await STEPS[taken.name](b, model, taken);
        await compare(b, model, taken);
      }
      assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
    }),
    { seed: 31, numRuns: 10, endOnFailure: true },
  );
});
