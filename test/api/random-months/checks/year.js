import assert from 'node:assert/strict';
import { addDays } from '@sullam/ledger';
import { sum } from '../model.js';

export async function year({ b, model, pastDay }) {
  const start = `-${String(model.yearStart ?? 1).padStart(2, '0')}-01`;
  const name = pastDay.slice(0, 4) - Number(pastDay.slice(4) < start);
  const asOf = [addDays(name + 1 + start, -1), model.today].sort()[0];
  const during = (kind, unit) =>
    sum(model.live(kind, unit, asOf).filter(({ day }) => day >= name + start));
  const listed = async (term) =>
    sum((await b.get(`/reports/${name}/entries?term=${term}&limit=200`)).items);

  const report = await b.get(`/reports/${name}`);
  assert.deepEqual(
    [report.closingBalance, report.budget?.planned, report.budget?.spent ?? report.expenses],
    [model.fund(asOf), model.budgets?.[name], during('expenses')],
  );
  assert.deepEqual(
    [await listed('repairs'), await listed('dues'), sum(report.bySource)],
    [report.repairIncome, during('payments') - report.repairIncome, during('incomes')],
  );
  assert.deepEqual(
    (await b.get(`/meetings/${name}`)).units.map(({ paid, balance }) => [paid, balance]),
    model.units.map((unit) => [
      during('payments', unit) - during('refunds', unit),
      model.balance(unit, asOf),
    ]),
  );
}
