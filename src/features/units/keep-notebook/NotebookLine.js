import { owedThrough } from '@sullam/ledger';
import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, themed } from '../../../shared/theme';
import { Icon, Tap, Text } from '../../../shared/ui';
import { Cell } from './Cell';
import { LABEL_WIDTH } from './hooks';

const SHORT_LABEL = 4;

function cellOf(row, { month, isEarlier }, waiting) {
  const left = isEarlier ? owedThrough(row, month) : (row.left[month] ?? 0);
  const state = isEarlier ? (left > 0 ? 'owed' : 'none') : row.states[month];
  // A payment in the outbox shows where it will land, so that nobody is asked to pay twice.
  const rest = waiting ? clamp(owedThrough(row, month) - waiting, 0, left) : left;
  return { state: rest < left ? 'waiting' : state, left: rest };
}

const TappableCell = memo(function TappableCell({
  line,
  month,
  title,
  state,
  left,
  isOpen,
  isCovered,
  onCell,
}) {
  const f = useFormat();
  const label = `${f.unit(line.unit.label)} ${title}: ${f.t(`notebook.state.${state}`)} ${left > 0 ? f.amount(left) : ''}`;
  return (
    <Tap label={label} onPress={() => onCell(line, month)} style={useStyles().column}>
      <Cell state={state} left={left} outlined={isOpen || (isCovered && left > 0)} />
    </Tap>
  );
});

export const NotebookLine = memo(function NotebookLine({
  line,
  columns,
  waiting,
  selected,
  openMonth,
  onSelect,
  onCell,
}) {
  const styles = useStyles();
  const f = useFormat();
  const { unit, row } = line;
  const name = f.facts(
    f.unit(unit.label),
    waiting > 0 && f.t('outbox.amountWaiting', { amount: f.amount(waiting) }),
  );
  return (
    <View style={[styles.line, selected && styles.selected]}>
      <Tap
        role="checkbox"
        aria-checked={selected}
        label={name}
        onPress={() => onSelect(unit.id)}
        style={styles.label}
      >
        {selected && <Icon name="checkbox-marked" size={16} tone="primary" />}
        {waiting > 0 && !selected && <Icon name="cloud-upload-outline" size={14} tone="purple" />}
        <Text
          variant={unit.label.length > SHORT_LABEL ? 'small' : 'strong'}
          weight="bold"
          align="center"
          lines={2}
        >
          {f.label(unit.label)}
        </Text>
      </Tap>
      {columns.map((column) => (
        <TappableCell
          key={column.month}
          {...column}
          {...cellOf(row, column, waiting)}
          line={line}
          isOpen={column.month === openMonth}
          isCovered={column.month < openMonth && owedThrough(row, column.month) > 0}
          onCell={onCell}
        />
      ))}
    </View>
  );
});

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', borderRadius: radius.sm },
  selected: { backgroundColor: colors.tint },
  label: { alignItems: 'center', width: LABEL_WIDTH },
  column: { flex: 1 },
}));
