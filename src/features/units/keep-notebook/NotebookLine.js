import { notebookCell } from '@sullam/ledger';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, space, themed } from '../../../shared/theme';
import { Stack, Tap, Text, Tick } from '../../../shared/ui';
import { Cell } from './Cell';
import { GridRow } from './GridRow';

const TappableCell = memo(function TappableCell({ line, column, openIndex, onCell }) {
  const f = useFormat();
  const { index, title, width, isEarlier } = column;
  const { state, left } = notebookCell(line, column);
  if (isEarlier && state === 'none') return <View style={{ width }} />;
  const label = `${f.unit(line.unit.label)} ${title}: ${f.t(`notebook.state.${state}`)} ${left > 0 ? f.amount(left) : ''}`;
  return (
    <Tap label={label} onPress={() => onCell(line, column, state)} style={{ width }}>
      <Cell
        state={state}
        left={left}
        largestText={column.largestText}
        outlined={index === openIndex || (index < openIndex && left > 0)}
      />
    </Tap>
  );
});

/** Without `onSelect` the name is only read. */
export const NotebookLine = memo(function NotebookLine({
  line,
  columns,
  selected,
  onSelect,
  ...cell
}) {
  const styles = useStyles();
  const f = useFormat();
  const { id, label, ownerName, tenants, waitingAmount } = line.unit;
  const name = f.text(tenants?.find(({ state }) => state === 'present')?.name ?? ownerName);
  const waiting =
    waitingAmount > 0 && f.t('outbox.amountWaiting', { amount: f.amount(waitingAmount) });
  const Frame = onSelect ? Tap : View;
  const choice = onSelect && {
    role: 'checkbox',
    'aria-checked': selected,
    label: f.facts(f.unit(label), waiting, name),
    onPress: () => onSelect(id),
  };
  const head = (
    <Frame {...choice} style={styles.name}>
      {onSelect && <Tick checked={selected} />}
      <Stack grow gap="none">
        <Text variant="label">{f.unit(label)}</Text>
        {name !== '' && (
          <Text variant="small" tone="grey" lines={2}>
            {name}
          </Text>
        )}
      </Stack>
    </Frame>
  );
  return (
    <GridRow
      head={head}
      columns={columns}
      cell={(column) => <TappableCell key={column.index} line={line} column={column} {...cell} />}
      style={[styles.line, selected && styles.selected]}
    />
  );
});

const useStyles = themed((colors) => ({
  line: { marginBottom: 1, paddingVertical: 1, borderRadius: radius.sm },
  selected: { backgroundColor: colors.tint },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xxs },
}));
