import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { space } from '../../shared/theme';
import { AmountField, Caption, CardSlice, IconButton, Line, Money, Row } from '../../shared/ui';

const LONGEST_BESIDE = 6;

/**
 * One unit and its amount: typed in with `onAmount`, and left out when the amount is null. What it
 * `was` stands beside an amount that has changed, and `onReset` gives it the usual one again.
 */
export function ShareLine({ unit, place, note, amount, was, onAmount, onReset, ...line }) {
  const f = useFormat();
  const title = f.unit(unit.label);
  const old = was !== undefined && was !== (amount ?? 0) && f.amount(was);
  const oldWords = old && f.t('split.was', { amount: old });
  const isBeside = old && old.length <= LONGEST_BESIDE;
  const beside = isBeside && (
    <Caption struck style={styles.old}>
      {old}
    </Caption>
  );
  const fixed = (
    <Row>
      {beside}
      {amount === null ? <Caption>{f.t('split.leftOut')}</Caption> : <Money bare value={amount} />}
    </Row>
  );
  // The key drops the typed text when the list reuses this row for another unit.
  const field = onAmount && (
    <Row gap={onReset ? 'none' : 'sm'}>
      {beside}
      {onReset && (
        <IconButton
          icon="restore"
          tone="primary"
          label={f.t('split.usualFor', { unit: title })}
          onPress={onReset}
        />
      )}
      <View style={styles.field}>
        <AmountField
          key={unit.id}
          size="compact"
          label={f.t('split.amountFor', { unit: title })}
          placeholder={f.digits(0)}
          blank={0}
          value={amount}
          onChange={onAmount}
        />
      </View>
    </Row>
  );
  return (
    <CardSlice {...place} action={field}>
      <Line
        title={title}
        caption={f.facts(f.text(unit.ownerName), note, !isBeside && oldWords)}
        end={!onAmount && fixed}
        {...line}
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  field: { width: 104, paddingVertical: space.xs },
  old: { flexShrink: 0 },
});
