import assert from 'node:assert/strict';
import { lastDayOf } from '@sullam/ledger';
import Excel from 'exceljs';
import { pick } from 'es-toolkit';
import { monthOf, net, sum, waivedBy } from '../model.js';

const same = (answer, expected) => assert.deepEqual(pick(answer, Object.keys(expected)), expected);

function totalsOn(model, day) {
  const balances = model.units.map((unit) => model.balance(unit, day));
  return {
    totalArrears: sum(balances, (balance) => Math.max(0, -balance)),
    totalCredit: sum(balances, (balance) => Math.max(0, balance)),
  };
}

const progressOf = (model, charges) => ({
  expected: sum(charges, net),
  collected: sum(charges, (charge) => net(charge) - model.left(charge)),
});

const monthlyIn = (model, period) =>
  model
    .live('charges')
    .filter((one) => one.period === period && ['dues', 'recurring'].includes(one.kind));

export async function dashboard({ b, model }) {
  const period = monthOf(model.today);
  same(await b.get('/dashboard'), {
    fundBalance: model.fund(),
    ...totalsOn(model, model.today),
    month: { period, ...progressOf(model, monthlyIn(model, period)) },
  });
}

export async function duesHistory({ b, model, pastDay }) {
  for (const month of (await b.get(`/dues?year=${pastDay.slice(0, 4)}`)).items)
    same(month, progressOf(model, monthlyIn(model, month.period)));
}

export async function collections({ b, model }) {
  for (const { id } of model.collections)
    same(
      await b.get(`/collections/${id}`),
      progressOf(
        model,
        model.live('charges').filter(({ source }) => source === id),
      ),
    );
}

export async function report({ b, model, pastDay }) {
  const period = monthOf(pastDay);
  const asOf = [lastDayOf(period), model.today].sort()[0];
  const during = (kind) => model.live(kind).filter(({ day }) => monthOf(day) === period);
  const answer = await b.get(`/reports/${period}`);
  same(answer, {
    openingBalance: model.fund(period),
    income: sum(during('payments')),
    otherIncome: sum(during('incomes')),
    expenses: sum(during('expenses')),
    refunds: sum(during('refunds')),
    closingBalance: model.fund(asOf),
    ...totalsOn(model, asOf),
  });
  for (const { category, amount } of answer.byCategory)
    assert.equal(amount, sum(during('expenses').filter((one) => one.category === category)));
}

export async function workbook({ b, model }) {
  const book = await new Excel.Workbook().xlsx.load(await b.get('/export?locale=en'));
  function total(name, heading = 'Amount') {
    const sheet = book.getWorksheet(name);
    const cells = sheet.getColumn(sheet.getRow(1).values.indexOf(heading)).values.slice(2);
    return sum(cells, (value) => Math.round(value * 100));
  }
  assert.deepEqual(
    [
      total('Fund', 'Fund balance'),
      total('Units', 'Balance (minus is debt)'),
      total('Waivers'),
      ...['Charges', 'Payments', 'Refunds', 'Expenses', 'Other income'].map((name) => total(name)),
    ],
    [
      model.fund(),
      sum(model.units, (unit) => model.balance(unit)),
      sum(model.live('charges'), (one) => waivedBy(one)),
      ...['charges', 'payments', 'refunds', 'expenses', 'incomes'].map((kind) =>
        sum(model.live(kind)),
      ),
    ],
  );
}
