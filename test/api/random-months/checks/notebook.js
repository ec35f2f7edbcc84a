import assert from 'node:assert/strict';
import { monthOf, net, sum } from '../model.js';

function cellOf(model, unit, period) {
  const { today } = model;
  const debts = model
    .debts(unit)
    .filter((debt) => debt.period === period && (debt.kind !== 'refund' || model.left(debt) > 0));
  const left = sum(debts, (debt) => model.left(debt));
  const isOverdue = debts.some((debt) => model.left(debt) > 0 && debt.day <= today);
  const isEarly = period >= monthOf(today) && debts.every((debt) => debt.day > today);
  const unpaid = isOverdue ? (left < sum(debts, net) ? 'partial' : 'owed') : 'notDue';
  return {
    left,
    billed: sum(debts, net),
    state:
      debts.length === 0
        ? 'none'
        : sum(debts, net) === 0
          ? 'waived'
          : left > 0
            ? unpaid
            : isEarly
              ? 'ahead'
              : 'paid',
  };
}

export async function notebook({ b, model, pastDay }) {
  const { months, rows } = await b.get(`/notebook/${pastDay.slice(0, 4)}`);
  const left = (row) => model.left(row);
  months.forEach(({ period, expected, collected }, month) => {
    const cells = model.units.map((unit) => cellOf(model, unit, period));
    assert.deepEqual(
      [expected, collected],
      [sum(cells, (cell) => cell.billed), sum(cells, (cell) => cell.billed - cell.left)],
    );
    cells.forEach((cell, i) => {
      // Spare money is also drawn on coming months, which have no charge to compare it with.
      const mayForecast =
        cell.state === 'none' &&
        period >= monthOf(model.today) &&
        sum(model.money(model.units[i]), left) > 0;
      if (mayForecast && rows[i].states[month] === 'ahead') return;
      assert.deepEqual(
        [period, rows[i].states[month], rows[i].left[month] ?? 0],
        [period, cell.state, cell.left],
      );
    });
  });
  assert.deepEqual(
    rows.map((row) => row.earlier),
    model.units.map((unit) =>
      sum(
        model.debts(unit).filter(({ period }) => period < months[0].period),
        left,
      ),
    ),
  );
}
