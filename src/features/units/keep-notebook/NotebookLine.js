import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, themed } from '../../../shared/theme';
import { Icon, Tap, Text } from '../../../shared/ui';
import { Cell } from './Cell';
import { LABEL_WIDTH, stillOwed } from './hooks';

const SHORT_LABEL = 4;

function cellOf(row, month, waiting) {
  const left = month < 0 ? row.earlier : (row.left[month] ?? 0);
  const state = month < 0 ? (left > 0 ? 'owed' : 'none') : row.states[month];
  // A payment in the outbox shows where it will land, so that nobody is asked to pay twice.
  const rest = Math.min(left, stillOwed(row, month, waiting));
  return { state: rest < left ? 'waiting' : state, left: rest };
}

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
  const name = f.unit(unit.label);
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
        <Text
          variant={unit.label.length > SHORT_LABEL ? 'small' : 'strong'}
          weight="bold"
          align="center"
          lines={2}
        >
          {f.label(unit.label)}
        </Text>
      </Tap>
      {columns.map(({ month, title }) => {
        const cell = cellOf(row, month, waiting);
        const label = `${name} ${title}: ${f.t(`notebook.state.${cell.state}`)} ${cell.left > 0 ? f.amount(cell.left) : ''}`;
        return (
          <Tap
            key={month}
            label={label}
            onPress={() => onCell(line, month, waiting)}
            style={styles.column}
          >
            <Cell
              {...cell}
              outlined={month === openMonth || (month < openMonth && cell.left > 0)}
            />
          </Tap>
        );
      })}
    </View>
  );
});

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', borderRadius: radius.sm },
  selected: { backgroundColor: colors.tint },
  label: { alignItems: 'center', width: LABEL_WIDTH },
  column: { flex: 1 },
}));
