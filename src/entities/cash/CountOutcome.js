import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';

/** What saving a count will do, where the books say `balance`. */
export function CountOutcome({ counted, balance }) {
  const { t, money } = useFormat();
  const difference = counted - balance;
  if (difference === 0) return <Notice tone="green">{t('cash.agrees')}</Notice>;
  const amount = money(Math.abs(difference));
  return (
    <>
      <Notice tone="orange">
        {t(difference < 0 ? 'cash.isShort' : 'cash.isOver', { amount })}
      </Notice>
      {balance < 0 && <Notice tone="red">{t('cash.wasBelowZero')}</Notice>}
    </>
  );
}
