import { amountToSettle, periodOf, sumOf } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBilling } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { space } from '../../../shared/theme';
import { Card, Footer, List, NoMatches, Notice, Stepper, useSheet } from '../../../shared/ui';
import { stillOwed, useNotebookPage } from './hooks';
import { Legend, Margin, MonthSheet, earlierTotal } from './margins';
import { NotebookLine } from './NotebookLine';

const toOnePayment =
  (waiting) =>
  ({ unit }) => ({ unit, amount: amountToSettle(unit, waiting[unit.id]) });

/** `OneSheet` and `ManySheet` are the sheets that collect from one unit and from several. */
export function NotebookGrid({ notebook, year, units, search, onClear, OneSheet, ManySheet }) {
  const f = useFormat();
  const thisMonth = periodOf(useToday());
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
    return hasEarlier ? [{ month: -1, title: f.t('notebook.earlier') }, ...named] : named;
  }, [months, hasEarlier, notebook.year, f]);
  const onSelect = useCallback((unitId) => setSelected((ids) => xor(ids, [unitId])), []);
  const onCell = useCallback(
    ({ unit, row }, month, queued) =>
      show(OneSheet, { unit, month, amount: stillOwed(row, month, queued) }),
    [show, OneSheet],
  );

  const head = ({ month, title }) => ({
    text: title,
    tone: year.months[month]?.period === thisMonth ? 'primary' : 'muted',
    onPress: month >= 0 ? () => show(MonthSheet, { month: year.months[month] }) : undefined,
  });
  const sumsOf = (month) =>
    year.months[month] ?? { expected: earlierTotal(year.rows), collected: 0 };
  const figure = (amount, tone) => ({ text: amount > 0 ? f.amount(amount) : '', tone });
  const paid = ({ month }) => figure(sumsOf(month).collected, 'green');
  const left = ({ month }) => figure(sumsOf(month).expected - sumsOf(month).collected, 'red');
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
        <Margin corner={f.t('units.unit')} columns={columns} cell={head} />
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
        <Margin foot corner={f.t('notebook.paidIn')} columns={columns} cell={paid} />
        <Margin corner={f.t('notebook.left')} columns={columns} cell={left} />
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
