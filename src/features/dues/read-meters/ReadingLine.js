import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import { Caption, CardSlice, IconButton, NumberField, Row, Stack, Text } from '../../../shared/ui';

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
        f.t('ledger.reading.used', { usage: f.number(usage) }),
        amount !== undefined && f.money(amount),
        values.replaced && f.t('meters.replaced'),
        hasJumped && f.t('meters.jump'),
      )}
    </Caption>
  );
}

export function ReadingHeads() {
  const { t } = useFormat();
  return (
    <Row gap="xs" style={styles.heads}>
      <Caption grow>{t('units.unit')}</Caption>
      {['meters.previous', 'meters.current'].map((key) => (
        <Caption key={key} align="center" style={styles.column}>
          {t(key)}
        </Caption>
      ))}
    </Row>
  );
}

/** `inputOf(name)` gives the props that put a field in the list's typing order. */
export function ReadingLine({ row, place, onChange, onMore, inputOf, ...remark }) {
  const f = useFormat();
  const { last, isBilled, values } = row;
  const unit = f.unit(row.unit.label);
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
  const figure = (value) => (
    <Text tone="muted" align="center">
      {f.number(value)}
    </Text>
  );
  return (
    <CardSlice {...place}>
      <Stack gap="none" style={styles.line}>
        <Row gap="xs">
          <Text grow variant="strong" lines={3}>
            {unit}
          </Text>
          <View style={styles.column}>
            {last ? figure(isBilled ? last.previous : values.previous) : field('previous')}
          </View>
          <View style={styles.column}>{isBilled ? figure(last.current) : field('current')}</View>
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
        <Remark row={row} {...remark} />
      </Stack>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  heads: { paddingStart: space.md, paddingEnd: 45 },
  column: { flex: 1.4 },
  more: { marginStart: -space.xs, marginEnd: -space.md },
});
