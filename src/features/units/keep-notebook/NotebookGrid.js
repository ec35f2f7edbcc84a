import { amountToSettle, owedThrough, sumOf } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBilling } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import { Card, Footer, List, NoMatches, Notice, Stepper, useSheet } from '../../../shared/ui';
import { useNotebookPage } from './hooks';
import { Legend, MonthNames, MonthTotals } from './margins';
import { NotebookLine } from './NotebookLine';

const toOnePayment =
  (waiting) =>
  ({ unit }) => ({ unit, amount: amountToSettle(unit, waiting[unit.id]) });

/** `OneSheet` and `ManySheet` are the sheets that collect from one unit and from several. */
export function NotebookGrid({ notebook, year, units, search, onClear, OneSheet, ManySheet }) {
  const f = useFormat();
  const waiting = useWaitingPayments(notebook.query).byUnit;
  const waitingDues = useBilling().waiting;
  const { all, lines, months, hasEarlier, turn } = useNotebookPage(notebook, year, units, search);
  const [selected, setSelected] = useState([]);
  const [sheet, show] = useSheet();

  const columns = useMemo(() => {
    const named = months.map((month) => ({
      month,
      title: f.shortMonth(`${notebook.year}-${String(month + 1).padStart(2, '0')}`),
    }));
    return hasEarlier
      ? [{ month: months[0] - 1, isEarlier: true, title: f.t('notebook.earlier') }, ...named]
      : named;
  }, [months, hasEarlier, notebook.year, f]);
  const onSelect = useCallback((unitId) => setSelected((ids) => xor(ids, [unitId])), []);
  const onCell = useCallback(
    ({ unit, row }, month) => show(OneSheet, { unit, month, owed: owedThrough(row, month) }),
    [show, OneSheet],
  );

  const [from, to] = [months[0], months.at(-1)].map((month) =>
    f.monthName(year.months[month].period),
  );
  const chosen =
    selected.length > 0
      ? all
          .filter(({ id }) => selected.includes(id))
          .map(toOnePayment(waiting))
          .filter(({ amount }) => amount > 0)
      : [];

  return (
    <>
      <Card gap="none" style={styles.sheet}>
        <Stepper
          title={`${from === to ? from : f.t('common.range', { from, to })} ${f.digits(notebook.year)}`}
          onStep={turn}
        />
        {waitingDues.length > 0 && (
          <Notice tone="purple" icon="cloud-upload-outline">
            {f.facts(f.t('dues.ofMonth', { month: f.months(waitingDues) }), f.t('outbox.waiting'))}
          </Notice>
        )}
        <MonthNames columns={columns} year={year} />
        <List
          items={lines}
          contentContainerStyle={styles.lines}
          drawDistance={60}
          empty={<NoMatches onClear={onClear} />}
          footer={<Legend />}
          renderItem={(line) => (
            <NotebookLine
              line={line}
              columns={columns}
              waiting={waiting[line.id]}
              selected={selected.includes(line.id)}
              openMonth={sheet?.props.unit?.id === line.id ? sheet.props.month : undefined}
              onSelect={onSelect}
              onCell={onCell}
            />
          )}
        />
        <MonthTotals columns={columns} year={year} />
      </Card>
      {selected.length > 0 && (
        <Footer>
          <TotalBar
            total={sumOf(chosen)}
            title={f.t('notebook.collectFrom', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => show(ManySheet, { chosen, onDone: () => setSelected([]) })}
          />
        </Footer>
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, margin: space.sm, paddingHorizontal: 4, paddingTop: 0, paddingBottom: 4 },
  lines: { paddingBottom: space.sm },
});
