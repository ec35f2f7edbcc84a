import { useNavigation } from '@react-navigation/native';
import {
  accountOf,
  addMonths,
  amountInRound,
  instalmentsIn,
  owedThrough,
  sumOf,
  usualPayerOf,
} from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { memo, useCallback, useMemo, useState } from 'react';
import { useBuilding, useViewer } from '../../../entities/building/hooks';
import { get } from '../../../shared/api/client';
import { pathsIn } from '../../../shared/api/paths';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Footer, useSheet } from '../../../shared/ui';
import { linesOf, useLines } from './hooks';
import { Collecting, NotebookPage } from './NotebookPage';

const SETTLED = ['paid', 'ahead', 'waived'];

/** Where a month leads: to its receipt, to its several, or else to the unit's ledger. */
async function routeToReceipts(building, unitId, covers) {
  const { items } = await get(pathsIn(building).payments(), { unitId, covers }).catch(() => ({
    items: [],
  }));
  if (items.length === 1) return ['Receipt', { paymentId: items[0].id }];
  return items.length > 1 ? ['PaymentBook', { unitId, covers }] : ['Unit', { unitId }];
}

/** By unit id, what a round asks of it, whichever page is open. */
function useRoundAmounts(units, book) {
  const today = useToday();
  return useMemo(() => {
    const next = addMonths(today, 1);
    const index = book.months.findIndex(({ period }) => period === next);
    const amountOf = ({ unit, row }) =>
      amountInRound(
        accountOf(unit, usualPayerOf(unit), today),
        (row.left[index] ?? 0) - instalmentsIn(row, next),
      );
    return new Map(linesOf(units, book.rows).map((line) => [line.id, amountOf(line)]));
  }, [units, book, today]);
}

/** `OneSheet` and `ManySheet` are the sheets that collect from one unit and from several. */
export const NotebookGrid = memo(function NotebookGrid({
  book,
  latest = book,
  last,
  turnTo,
  units,
  search,
  onClear,
  OneSheet,
  ManySheet,
  BetweenRounds,
}) {
  const { t, money } = useFormat();
  const { navigate } = useNavigation();
  const { id: buildingId } = useBuilding();
  const collects = useViewer().can('takeMoney');
  const [selected, setSelected] = useState([]);
  const [sheet, show] = useSheet();
  const lines = useLines(units, book, search);
  const amounts = useRoundAmounts(units, latest);

  const onSelect = useCallback((unitId) => setSelected((ids) => xor(ids, [unitId])), []);
  const onCell = useCallback(
    ({ unit, row }, { index, period }, state) => {
      if (SETTLED.includes(state) || !collects)
        return routeToReceipts({ id: buildingId }, unit.id, period).then((route) =>
          navigate(...route),
        );
      const through = { period, owed: owedThrough(row, index), instalments: row.instalments };
      return show(OneSheet, { unit, index, through });
    },
    [show, OneSheet, collects, buildingId, navigate],
  );
  // Someone whose transfer awaits confirmation is not asked again.
  const owing = lines.filter(({ id, unit }) => amounts.get(id) > unit.pending).map(({ id }) => id);
  const chosen = units
    .filter(({ id }) => selected.includes(id))
    .map((unit) => ({ unit, amount: amounts.get(unit.id) ?? 0 }));
  const choosing = collects && { onSelect, owing, setSelected };

  return (
    <>
      <Collecting value={{ selected, open: sheet?.props, onCell, ...choosing }}>
        <NotebookPage book={book} lines={lines} last={last} turnTo={turnTo} onClear={onClear} />
      </Collecting>
      {chosen.length > 0 && (
        <Footer>
          <Button
            writes
            title={t('notebook.collectSum', { count: chosen.length, amount: money(sumOf(chosen)) })}
            onPress={() => show(ManySheet, { chosen, onDone: () => setSelected([]) })}
          />
        </Footer>
      )}
      {chosen.length === 0 && <BetweenRounds units={units} />}
      {sheet}
    </>
  );
});
