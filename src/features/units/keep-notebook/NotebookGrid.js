import { amountToSettle, owedThrough, sumOf } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useFormat } from '../../../shared/i18n';
import { Footer, useSheet } from '../../../shared/ui';
import { Collecting, NotebookPage } from './NotebookPage';

const stillOwed = (row, month) => Math.max(0, owedThrough(row, month) - (row.waitingAmount ?? 0));

/** `OneSheet` and `ManySheet` are the sheets that collect from one unit and from several. */
export function NotebookGrid({ OneSheet, ManySheet, ...page }) {
  const { t } = useFormat();
  const [selected, setSelected] = useState([]);
  const [sheet, show] = useSheet();

  const onSelect = useCallback((unitId) => setSelected((ids) => xor(ids, [unitId])), []);
  const onCell = useCallback(
    ({ unit, row }, month) => show(OneSheet, { unit, month, owed: stillOwed(row, month) }),
    [show, OneSheet],
  );
  const chosen = page.units
    .filter(({ id }) => selected.includes(id))
    .map((unit) => ({ unit, amount: amountToSettle(unit, unit.waitingAmount) }))
    .filter(({ amount }) => amount > 0);

  return (
    <>
      <Collecting value={{ selected, open: sheet?.props, onSelect, onCell }}>
        <NotebookPage {...page} />
      </Collecting>
      {selected.length > 0 && (
        <Footer>
          <TotalBar
            total={sumOf(chosen)}
            title={t('notebook.collectFrom', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => show(ManySheet, { chosen, onDone: () => setSelected([]) })}
          />
        </Footer>
      )}
      {sheet}
    </>
  );
}
