import { addMonths } from '@sullam/ledger';
import { createContext, memo, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useBilling } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import { Card, List, Loaded, NoMatches, Notice, Stepper, Tap, Text } from '../../../shared/ui';
import { useColumns } from './hooks';
import { Legend, MonthNames, MonthTotals } from './margins';
import { NotebookLine } from './NotebookLine';

/** What changes with each tap. It goes straight to the lines, so the list is not laid out again. */
export const Collecting = createContext(null);

function LiveLine({ id, unit, row, columns }) {
  // One unit's payment leaves the other lines as they are.
  const line = useMemo(() => ({ id, unit, row }), [id, unit, row]);
  const { selected, open, onSelect, onCell } = use(Collecting);
  return (
    <NotebookLine
      line={line}
      columns={columns}
      selected={selected.includes(id)}
      openIndex={open?.unit?.id === id ? open.index : undefined}
      onSelect={onSelect}
      onCell={onCell}
    />
  );
}

function SelectOwing() {
  const { t } = useFormat();
  const { selected, owing = [], setSelected } = use(Collecting);
  const hasAll = owing.every((id) => selected.includes(id));
  if (owing.length + selected.length === 0) return null;
  return (
    <Tap onPress={() => setSelected(hasAll ? [] : [...new Set([...selected, ...owing])])}>
      <Text variant="caption" weight="semibold" tone="primary">
        {t(hasAll ? 'common.selectNone' : 'notebook.selectOwing')}
      </Text>
    </Tap>
  );
}

export const NotebookPage = memo(function NotebookPage({ book, lines, last, turnTo, onClear }) {
  const f = useFormat();
  const waitingDues = useBilling().waiting;
  const { columns, before, after } = useColumns(book, last);
  const { period: first } = columns.find(({ isEarlier }) => !isEarlier);
  const { through } = columns.at(-1);
  const inFull = f.with({ year: null }).month;
  const from = (first.startsWith(through.slice(0, 4)) ? f.monthName : inFull)(first);
  const footer = (
    <>
      <MonthTotals columns={columns} book={book} />
      <Legend />
    </>
  );

  return (
    <Card gap="none" style={styles.sheet}>
      <Stepper
        title={
          first === through ? inFull(first) : f.t('common.range', { from, to: inFull(through) })
        }
        onStep={(way) => turnTo(way > 0 ? after : before)}
      />
      {waitingDues.length > 0 && (
        <Notice tone="purple" icon="cloud-upload-outline">
          {f.facts(f.t('dues.ofMonth', { month: f.months(waitingDues) }), f.t('outbox.waiting'))}
        </Notice>
      )}
      <MonthNames columns={columns} book={book} corner={<SelectOwing />} />
      <List
        items={lines}
        contentContainerStyle={styles.lines}
        drawDistance={60}
        empty={<NoMatches onClear={onClear} />}
        footer={footer}
        renderItem={(line) => <LiveLine {...line} columns={columns} />}
      />
    </Card>
  );
});

/** A page that is still coming, or cannot be had, can be turned like any other. */
export function MissingPage({ last, turnTo, slots, error, refetch }) {
  return (
    <Card gap="none" style={styles.sheet}>
      <Stepper
        title={useFormat().with({ year: null }).month(last)}
        onStep={(way) => turnTo(addMonths(last, way * (slots - 1)))}
      />
      <Loaded query={{ error, refetch }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, margin: space.sm, paddingHorizontal: space.xs, paddingVertical: 0 },
  lines: { paddingBottom: space.sm },
});
