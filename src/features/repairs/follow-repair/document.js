import { sumOf } from '@sullam/ledger';
import { expenseTable } from '../../../entities/expense/print';
import { titleOf } from '../../../entities/unit/status';
import { readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';
import { SUM_COLUMNS, amountColumns } from '../../../shared/print/columns';
import { partsOf, reductionsOf } from './wording';

function chargedTable(f, repair) {
  const { total, expected, collected } = repair;
  return table({
    title: f.t('repairs.charged'),
    columns: SUM_COLUMNS,
    rows: [
      ['', f.t('repairs.agreed'), f.money(total)],
      ...reductionsOf(f, repair).map(({ name, amount }) => ['−', name, f.money(amount)]),
      ['−', f.t('dues.collected'), f.money(collected)],
    ],
    totals: [['=', f.t('repairs.toCollect'), f.money(expected - collected)]],
  });
}

function unitTable(f, { units }) {
  const amountsOf = (shares) => {
    const [charged, left, late] = [
      (one) => sumOf(one.instalments),
      (one) => one.left,
      (one) => one.late,
    ].map((pick) => sumOf(shares, pick));
    return [charged, charged - left, left, late].map(f.amount);
  };
  const titles = ['share', 'paid', 'left', 'late'].map((name) => f.t(`repairs.column.${name}`));
  return table({
    title: f.t('units.title'),
    columns: [{ title: f.t('units.unit'), width: 36 }, ...amountColumns(titles, 64)],
    rows: units.map((share) => [titleOf(f, share), ...amountsOf([share])]),
    totals: [[f.t('common.total'), ...amountsOf(units)]],
  });
}

export const repairDocument =
  (id, namesUnits) =>
  async ({ f, building, paths, load }) => {
    const repair = await load(readOf(paths.collections(id)));
    const { name, total, collected, spent, expenses, finishedOn } = repair;
    const first =
      collected === null
        ? { name: f.t('repairs.agreed'), amount: total }
        : { name: f.t('dues.collected'), amount: collected };
    return {
      title: f.t('repairs.accountOf', { name: f.text(name) }),
      period: finishedOn
        ? f.t('repairs.finishedOn', { day: f.day(finishedOn) })
        : f.t('repairs.underWay'),
      blocks: [
        figures(
          [{ ...first, tone: 'blue' }, ...partsOf(f, repair)].map((part) => ({
            ...part,
            value: f.money(part.amount),
          })),
        ),
        collected !== null && chargedTable(f, repair),
        spent !== null && expenseTable(f, building, expenses, spent),
        namesUnits && unitTable(f, repair),
      ],
    };
  };
