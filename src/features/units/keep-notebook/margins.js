import { lastMonthOf, owedThrough, periodOf, sumOf } from '@sullam/ledger';
import { memo } from 'react';
import { View } from 'react-native';
import { chargeTitle } from '../../../entities/charge/wording';
import { Progress } from '../../../entities/unit/DebtorList';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { themed } from '../../../shared/theme';
import { Caption, Columns, Fact, Row, Sheet, Stack, Tap, Text, useSheet } from '../../../shared/ui';
import { CELL_LOOK, Cell } from './Cell';
import { GridRow } from './GridRow';

/** The row of month names, or of their totals. `cell(column)` gives `{ text, tone, onPress }`. */
function Margin({ corner, columns, cell, foot }) {
  const styles = useStyles();
  function draw(column) {
    const { text, tone, onPress } = cell(column);
    const Frame = onPress ? Tap : View;
    return (
      <Frame key={column.index} onPress={onPress} style={{ width: column.width }}>
        <Text
          variant="small"
          weight={tone === 'muted' ? 'regular' : 'semibold'}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={column.largestText}
        >
          {text}
        </Text>
      </Frame>
    );
  }
  const head = <View style={styles.corner}>{corner}</View>;
  return <GridRow head={head} columns={columns} cell={draw} style={foot && styles.foot} />;
}

export const earlierTotal = (rows, month = -1) => sumOf(rows, (row) => owedThrough(row, month));

/** What one month's column is made of, by name. */
function MonthSheet({ months, index, onClose }) {
  const f = useFormat();
  const month = months[index];
  // A longer cycle's dues are filed under its first month.
  const charges = months
    .slice(0, index + 1)
    .flatMap((one) => one.charges)
    .filter((charge) => lastMonthOf(charge) >= month.period);
  return (
    <Sheet title={f.month(month.period)} onClose={onClose}>
      {charges.length === 0 && <Text tone="muted">{f.t('notebook.state.none')}</Text>}
      {month.expected > 0 && <Progress {...month} />}
      <Stack gap="none">
        {charges.map((charge) => (
          <Fact key={charge.period + charge.kind + charge.name} name={chargeTitle(f, charge)}>
            {f.money(charge.amount)}
          </Fact>
        ))}
      </Stack>
    </Sheet>
  );
}

export function MonthNames({ columns, book: { months }, corner }) {
  const thisMonth = periodOf(useToday());
  const [sheet, show] = useSheet();
  const name = ({ index, period, through, title, isEarlier }) => ({
    text: title,
    tone: !isEarlier && period <= thisMonth && thisMonth <= through ? 'primary' : 'muted',
    onPress: isEarlier ? undefined : () => show(MonthSheet, { months, index }),
  });
  return (
    <>
      <Margin corner={corner} columns={columns} cell={name} />
      {sheet}
    </>
  );
}

export const MonthTotals = memo(function MonthTotals({ columns, book }) {
  const { t, amount } = useFormat();
  const sumsOf = ({ index, isEarlier }) =>
    isEarlier ? { expected: earlierTotal(book.rows, index), collected: 0 } : book.months[index];
  const figure = (value, tone) => ({ text: value > 0 ? amount(value) : '', tone });
  const paid = (column) => figure(sumsOf(column).collected, 'green');
  const left = (column) => figure(sumsOf(column).expected - sumsOf(column).collected, 'red');
  return (
    <Stack gap="xxs">
      <Margin
        foot
        corner={<Caption>{t('notebook.paidIn')}</Caption>}
        columns={columns}
        cell={paid}
      />
      <Margin corner={<Caption>{t('notebook.left')}</Caption>} columns={columns} cell={left} />
    </Stack>
  );
});

export const Legend = memo(function Legend() {
  const styles = useStyles();
  const { t, currency } = useFormat();
  return (
    <Stack gap="sm" style={styles.legend}>
      <Columns least={130} gap="xxs">
        {Object.keys(CELL_LOOK).map((state) => (
          <Row key={state}>
            <View aria-hidden>
              <Cell state={state} left={state === 'owed' && 50 * 10 ** currency.decimals} />
            </View>
            <Caption>{t(`notebook.state.${state}`)}</Caption>
          </Row>
        ))}
      </Columns>
      <Caption>{t('notebook.hint')}</Caption>
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  foot: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.border },
  corner: { paddingHorizontal: 4 },
  legend: { padding: 8 },
}));
