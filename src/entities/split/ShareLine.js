import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { space } from '../../shared/theme';
import { AmountField, Caption, CardSlice, Line, Money } from '../../shared/ui';

/** One unit and its amount: typed in with `onAmount`, and left out when the amount is null. */
export function ShareLine({ unit, place, note, amount, onAmount, ...line }) {
  const f = useFormat();
  const title = f.unit(unit.label);
  const fixed =
    amount === null ? <Caption>{f.t('split.leftOut')}</Caption> : <Money bare value={amount} />;
  // The key drops the typed text when the list reuses this row for another unit.
  const field = onAmount && (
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
  );
  return (
    <CardSlice {...place} action={field}>
      <Line
        title={title}
        caption={f.facts(f.text(unit.ownerName), note)}
        end={!onAmount && fixed}
        {...line}
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({ field: { width: 112, paddingVertical: space.xs } });
