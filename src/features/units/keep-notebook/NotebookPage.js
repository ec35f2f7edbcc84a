import { createContext, memo, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useBilling } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import { Card, List, NoMatches, Notice, Stepper } from '../../../shared/ui';
import { useNotebookPage } from './hooks';
import { Legend, MonthNames, MonthTotals } from './margins';
import { NotebookLine } from './NotebookLine';

/** What changes with each tap. It goes straight to the lines, so the list is not laid out again. */
export const Collecting = createContext(null);

function LiveLine({ line, columns }) {
  const { selected, open, ...handlers } = use(Collecting);
  return (
    <NotebookLine
      line={line}
      columns={columns}
      waiting={line.row.waitingAmount}
      selected={selected.includes(line.id)}
      openMonth={open?.unit?.id === line.id ? open.month : undefined}
      {...handlers}
    />
  );
}

export const NotebookPage = memo(function NotebookPage({ notebook, year, units, search, onClear }) {
  const f = useFormat();
  const waitingDues = useBilling().waiting;
  const { lines, months, hasEarlier, turn } = useNotebookPage(notebook, year, units, search);
  const columns = useMemo(() => {
    const named = months.map((month) => ({
      month,
      title: f.shortMonth(`${notebook.year}-${String(month + 1).padStart(2, '0')}`),
    }));
    return hasEarlier
      ? [{ month: months[0] - 1, isEarlier: true, title: f.t('notebook.earlier') }, ...named]
      : named;
  }, [months, hasEarlier, notebook.year, f]);
  const [from, to] = [months[0], months.at(-1)].map((month) =>
    f.monthName(year.months[month].period),
  );

  return (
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
        renderItem={(line) => <LiveLine line={line} columns={columns} />}
      />
      <MonthTotals columns={columns} year={year} />
    </Card>
  );
});

const styles = StyleSheet.create({
  sheet: { flex: 1, margin: space.sm, paddingHorizontal: 4, paddingTop: 0, paddingBottom: 4 },
  lines: { paddingBottom: space.sm },
});
