import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';

/** What saving a count with this difference from the books will do. */
export function CountOutcome({ difference }) {
  const { t, money } = useFormat();
  if (difference === 0) return <Notice tone="green">{t('cash.agrees')}</Notice>;
  const amount = money(Math.abs(difference));
  return (
    <Notice tone="orange">{t(difference < 0 ? 'cash.isShort' : 'cash.isOver', { amount })}</Notice>
  );
}
