import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { AmountField, Choices, Stack } from '../../shared/ui';

/**
 * A signed amount whose side is chosen in words, so that nobody has to know which sign means which.
 * `sides` are `{ value: 1 | -1, title }`, the usual one first. With `quiet` they wait for an amount.
 */
export function SidedAmountField({ value, onChange, sides, quiet, ...props }) {
  const [chosen, setChosen] = useState(Math.sign(value) || sides[0].value);
  const sign = Math.sign(value) || chosen;
  function report(amount, side) {
    setChosen(side);
    onChange(amount === 0 ? 0 : amount * side);
  }
  return (
    <Stack gap="xxs">
      <AmountField
        {...props}
        blank={0}
        value={Math.abs(value)}
        onChange={(amount) => report(amount, sign)}
      />
      {(!quiet || value !== 0) && (
        <Choices options={sides} value={sign} onChange={(side) => report(Math.abs(value), side)} />
      )}
    </Stack>
  );
}

export function OpeningFundField(props) {
  const { t } = useFormat();
  const sides = [
    { value: 1, title: t('building.inHand') },
    { value: -1, title: t('building.inDeficit') },
  ];
  return <SidedAmountField quiet label={t('building.openingFund')} sides={sides} {...props} />;
}
