import { figures, table } from '../../shared/print/blocks';
import { amountColumns } from '../../shared/print/columns';
import { signedAmount } from './wording';

/** What the units owe, what they have paid ahead, and what the building owes. */
export function owedFigures(f, { totalArrears, totalCredit, owedToPeople }, day) {
  const items = [
    [f.t('reports.arrearsOn', { day: f.day(day) }), totalArrears, 'red'],
    [f.t('home.credit'), totalCredit, 'blue'],
    owedToPeople > 0 && [f.t('cash.owedNow'), owedToPeople, 'orange'],
  ].filter(Boolean);
  return figures(items.map(([name, amount, tone]) => ({ name, value: f.money(amount), tone })));
}

const REPAIR_COLUMNS = [
  'repairs.agreed',
  'dues.collected',
  'repairs.spent',
  'repairs.inHand',
  'repairs.toCollect',
];

function repairRow(f, { name, total, finishedOn, collected, spent, credited, toCollect }) {
  const amounts = [total, collected, spent, collected - spent, toCollect];
  return [
    f.facts(
      f.text(name),
      finishedOn && f.t('repairs.finishedOn', { day: f.day(finishedOn) }),
      credited > 0 && `${f.t('repairs.credited')}: ${f.amount(credited)}`,
    ),
    ...amounts.map((amount) => signedAmount(f, amount)),
  ];
}

export const repairsTable = (f, title, repairs) =>
  table({
    title,
    empty: f.t('reports.noRepairs'),
    columns: [
      { title: f.t('reports.details'), width: 25 },
      ...amountColumns(
        REPAIR_COLUMNS.map((key) => f.t(key)),
        75,
      ),
    ],
    rows: repairs.map((repair) => repairRow(f, repair)),
  });
