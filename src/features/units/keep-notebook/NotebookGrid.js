import { useNavigation } from '@react-navigation/native';
import { addMonths, askInRound, owedThrough, sumOf } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { memo, useCallback, useMemo, useState } from 'react';
import { useBuilding, useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Footer, useSheet } from '../../../shared/ui';
import { linesOf, useLines } from './hooks';
import { Collecting, MissingPage, NotebookPage } from './NotebookPage';
import { routeToReceipts } from './receipts';

const SETTLED = ['paid', 'ahead', 'waived'];

/** By unit id, what a round asks of it, whichever page is open. */
function useRound(units, book) {
  const today = useToday();
  return useMemo(() => {
    const period = addMonths(today, 1);
    const next = { period, index: book.months.findIndex((month) => month.period === period) };
    return new Map(
      linesOf(units, book.rows).map((line) => [line.id, askInRound(line, next, today)]),
    );
  }, [units, book, today]);
}

/** `OneSheet` and `ManySheet` are the sheets that collect from one unit and from several. */
export const NotebookGrid = memo(function NotebookGrid({
  book,
  latest,
  units,
  search,
  onClear,
  OneSheet,
  ManySheet,
  BetweenRounds,
  ...page
}) {
  const { t, money } = useFormat();
  const { navigate } = useNavigation();
  const { id: buildingId } = useBuilding();
  const collects = useViewer().can('takeMoney');
  const [selected, setSelected] = useState([]);
  const [sheet, show] = useSheet();
  const lines = useLines(units, book ?? latest, search);
  const round = useRound(units, latest);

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
  const owing = lines.map(({ id }) => id).filter((id) => round.get(id)?.owes);
  const chosen = units
    .filter(({ id }) => selected.includes(id))
    .map((unit) => ({ unit, amount: 0, ...round.get(unit.id) }));
  const choosing = collects && { onSelect, owing, setSelected };

  return (
    <>
      <Collecting value={{ selected, open: sheet?.props, onCell, ...choosing }}>
        {book ? (
          <NotebookPage {...page} book={book} lines={lines} onClear={onClear} />
        ) : (
          <MissingPage {...page} />
        )}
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
