import { owedThrough, periodOf, sumOf } from '@sullam/ledger';
import { memo } from 'react';
import { View } from 'react-native';
import { chargeTitle } from '../../../entities/charge/wording';
import { Progress } from '../../../entities/unit/DebtorList';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { themed } from '../../../shared/theme';
import { Caption, Columns, Fact, Row, Sheet, Stack, Tap, Text, useSheet } from '../../../shared/ui';
import { CELL_LOOK, Cell } from './Cell';
import { LABEL_WIDTH } from './hooks';

/** The row of month names, or of their totals. `cell(column)` gives `{ text, tone, onPress }`. */
function Margin({ corner, columns, cell, foot }) {
  const styles = useStyles();
  return (
    <View style={[styles.margin, foot && styles.foot]}>
      <Text
        variant="small"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.corner}
      >
        {corner}
      </Text>
      {columns.map((column) => {
        const { text, tone, onPress } = cell(column);
        const Frame = onPress ? Tap : View;
        return (
          <Frame key={column.month} onPress={onPress} style={styles.column}>
            <Text
              variant="small"
              weight="semibold"
              tone={tone}
              align="center"
              style={text.length > 5 && styles.tight}
            >
              {text}
            </Text>
          </Frame>
        );
      })}
    </View>
  );
}

export const earlierTotal = (rows, month = -1) => sumOf(rows, (row) => owedThrough(row, month));

/** What one month's column is made of, by name. */
function MonthSheet({ month, onClose }) {
  const f = useFormat();
  return (
    <Sheet title={f.month(month.period)} onClose={onClose}>
      {month.charges.length === 0 ? (
        <Text tone="muted">{f.t('notebook.state.none')}</Text>
      ) : (
        <Progress {...month} />
      )}
      <Stack gap="none">
        {month.charges.map((charge) => (
          <Fact key={charge.kind + charge.name} name={chargeTitle(f, charge)}>
            {f.money(charge.amount)}
          </Fact>
        ))}
      </Stack>
    </Sheet>
  );
}

export const MonthNames = memo(function MonthNames({ columns, year }) {
  const { t } = useFormat();
  const thisMonth = periodOf(useToday());
  const [sheet, show] = useSheet();
  const name = ({ month, title, isEarlier }) => ({
    text: title,
    tone: !isEarlier && year.months[month].period === thisMonth ? 'primary' : 'muted',
    onPress: isEarlier ? undefined : () => show(MonthSheet, { month: year.months[month] }),
  });
  return (
    <>
      <Margin corner={t('units.unit')} columns={columns} cell={name} />
      {sheet}
    </>
  );
});

export const MonthTotals = memo(function MonthTotals({ columns, year }) {
  const { t, amount } = useFormat();
  const sumsOf = ({ month, isEarlier }) =>
    isEarlier ? { expected: earlierTotal(year.rows, month), collected: 0 } : year.months[month];
  const figure = (value, tone) => ({ text: value > 0 ? amount(value) : '', tone });
  const paid = (column) => figure(sumsOf(column).collected, 'green');
  const left = (column) => figure(sumsOf(column).expected - sumsOf(column).collected, 'red');
  return (
    <>
      <Margin foot corner={t('notebook.paidIn')} columns={columns} cell={paid} />
      <Margin corner={t('notebook.left')} columns={columns} cell={left} />
    </>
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
  margin: { flexDirection: 'row', alignItems: 'center' },
  foot: { paddingTop: 4, borderTopWidth: 1, borderColor: colors.border },
  corner: { width: LABEL_WIDTH, flexShrink: 0 },
  column: { flex: 1 },
  tight: { fontSize: 10.5 },
  legend: { padding: 8 },
}));
