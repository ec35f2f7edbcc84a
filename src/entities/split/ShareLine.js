import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { AmountField, AmountSlice, Caption, IconButton, Line, Money, Row } from '../../shared/ui';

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
  const aside = (
    <>
      {beside}
      {onReset && (
        <IconButton
          icon="restore"
          tone="primary"
          label={f.t('split.usualFor', { unit: title })}
          onPress={onReset}
        />
      )}
    </>
  );
  // The key drops the typed text when the list reuses this row for another unit.
  const field = onAmount && (
    <AmountField
      key={unit.id}
      size="compact"
      label={f.t('split.amountFor', { unit: title })}
      placeholder={f.digits(0)}
      blank={0}
      value={amount}
      onChange={onAmount}
    />
  );
  return (
    <AmountSlice {...place} amount={amount} field={field} aside={aside}>
      <Line
        title={title}
        caption={f.facts(f.text(unit.ownerName), note, !isBeside && oldWords)}
        end={!onAmount && fixed}
        {...line}
      />
    </AmountSlice>
  );
}

const styles = StyleSheet.create({ old: { flexShrink: 0, marginEnd: 6 } });
