import { figures, table } from '../../shared/print/blocks';
import { signedAmount } from './wording';

/** Columns of amounts that share a width, from their titles. */
export const amountColumns = (titles, width) =>
  titles.map((title) => ({ title, width: width / titles.length, align: 'end' }));

/** What the units owe, what they have paid ahead, and what the building owes. */
export function owedFigures(f, { totalArrears, totalCredit, owedToPeople }, day) {
  const items = [
    [f.t('reports.arrearsOn', { day: f.day(day) }), totalArrears, 'red'],
    [f.t('home.credit'), totalCredit, 'blue'],
    owedToPeople > 0 && [f.t('cash.owedNow'), owedToPeople, 'orange'],
  ].filter(Boolean);
  return figures(items.map(([name, amount, tone]) => ({ name, value: f.money(amount), tone })));
}

export const repairsTable = (f, title, repairs) =>
  table({
    title,
    empty: f.t('reports.noRepairs'),
    columns: [
      { title: f.t('reports.details'), width: 32 },
      ...amountColumns(
        ['repairs.agreed', 'dues.collected', 'repairs.spent', 'repairs.inHand'].map((key) =>
          f.t(key),
        ),
        68,
      ),
    ],
    rows: repairs.map(({ name, total, collected, spent }) => [
      f.text(name),
      ...[total, collected, spent, collected - spent].map((amount) => signedAmount(f, amount)),
    ]),
  });
