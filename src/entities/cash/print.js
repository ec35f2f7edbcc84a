import { isPerson, sumOf } from '@sullam/ledger';
import { partition } from 'es-toolkit';
import { table } from '../../shared/print/blocks';
import { SUM_COLUMNS } from '../../shared/print/columns';
import { accountTitle } from './wording';

/** Where a report's closing balance is, if in more than one place. A copy for the lobby names no person. */
export function whereItIsTable(f, { cashAccounts, closingBalance }, { namesPeople, evenOne }) {
  if (!evenOne && !(cashAccounts?.length > 1)) return null;
  const [people, places] = partition(cashAccounts, isPerson);
  const [holders, owed] = partition(people, ({ balance }) => balance > 0);
  const rowsOf = (sign, key, some) =>
    (namesPeople ? some.map((one) => [one]) : [some])
      .filter((group) => group.length > 0)
      .map((group) => [
        sign,
        namesPeople ? `${f.t(key)}: ${accountTitle(f, group[0])}` : f.t(key),
        f.money(sumOf(group, ({ balance }) => Math.abs(balance))),
      ]);
  return table({
    title: f.t('cash.where'),
    columns: SUM_COLUMNS,
    rows: [
      ...places.map((one, i) => [i > 0 ? '+' : '', accountTitle(f, one), f.money(one.balance)]),
      ...rowsOf('+', 'cash.heldNow', holders),
      ...rowsOf('−', 'cash.owedNow', owed),
    ],
    totals: [['=', f.t('reports.term.closingBalance'), f.money(closingBalance)]],
  });
}
