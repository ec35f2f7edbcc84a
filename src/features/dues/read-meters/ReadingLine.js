import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { space, useTextScale } from '../../../shared/theme';
import {
  Caption,
  CardSlice,
  IconButton,
  NumberField,
  Row,
  Stack,
  Text,
  compactWidthFor,
} from '../../../shared/ui';

const LABEL_WIDTH = 76;
const SHORTEST = '00000';

/** The width of a column of readings, at which the longest so far is whole. */
export function useReadingWidth(rows) {
  const { number } = useFormat();
  const scale = useTextScale();
  const readings = rows.flatMap(({ values }) => [values.previous, values.current]).filter(Boolean);
  const texts = [SHORTEST, ...readings.map((reading) => number(reading))];
  return Math.max(...texts.map((text) => compactWidthFor(text, scale)));
}

function Remark({ row: { unit, fault, usage, hasJumped, isBilled, values }, amount, isTyping }) {
  const f = useFormat();
  if (isBilled) return <Caption>{f.t('dues.billed')}</Caption>;
  // Half of a reading is always too low.
  if (fault && !isTyping)
    return (
      <Caption role="alert" tone="red">
        {f.error({ code: fault, details: { label: f.unit(unit.label) } })}
      </Caption>
    );
  if (usage === undefined) return null;
  return (
    <Caption tone={hasJumped ? 'orange' : 'muted'}>
      {f.facts(
        amount !== undefined && f.money(amount),
        f.t('ledger.reading.used', { usage: f.number(usage) }),
        values.replaced && f.t('meters.replaced'),
        hasJumped && f.t('meters.jump'),
      )}
    </Caption>
  );
}

export function ReadingHeads({ width }) {
  const { t } = useFormat();
  return (
    <Row gap="xs" style={styles.heads}>
      {['meters.previous', 'meters.current'].map((key) => (
        <Caption key={key} align="center" style={[styles.column, { width }]}>
          {t(key)}
        </Caption>
      ))}
    </Row>
  );
}

/** `inputOf(name)` gives the props that put a field in the list's typing order. */
export function ReadingLine({ row, place, width, onChange, onMore, inputOf, ...remark }) {
  const f = useFormat();
  const { last, isBilled, values } = row;
  const unit = f.unit(row.unit.label);
  const flexBasis = LABEL_WIDTH * useTextScale();
  const column = [styles.column, { width }];
  const field = (name) => (
    <NumberField
      size="compact"
      // A browser selects a moment after the focus, and would swallow a quick first digit.
      selectTextOnFocus={false}
      label={f.t(`meters.${name}For`, { unit })}
      value={values[name]}
      onChange={(value) => onChange({ [name]: value })}
      {...inputOf(name)}
    />
  );
  const figure = (value) => <Caption align="center">{f.number(value)}</Caption>;
  return (
    <CardSlice {...place}>
      <Stack gap="none" style={styles.line}>
        <Row wrap gap="none" style={styles.toEnd}>
          <Text variant="strong" style={[styles.label, { flexBasis }]}>
            {unit}
          </Text>
          <Row gap="xs" style={styles.readings}>
            <View style={column}>
              {last ? figure(isBilled ? last.previous : values.previous) : field('previous')}
            </View>
            <View style={column}>{isBilled ? figure(last.current) : field('current')}</View>
            <View style={styles.more}>
              <IconButton
                icon="dots-vertical"
                tone="muted"
                label={f.t('meters.moreFor', { unit })}
                disabled={isBilled}
                onPress={onMore}
              />
            </View>
          </Row>
        </Row>
        <Remark row={row} {...remark} />
      </Stack>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  heads: { justifyContent: 'flex-end', paddingStart: space.md, paddingEnd: 45 },
  toEnd: { justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  readings: { maxWidth: '100%' },
  column: { flexShrink: 1 },
  more: { marginStart: -space.xs, marginEnd: -space.md },
});
