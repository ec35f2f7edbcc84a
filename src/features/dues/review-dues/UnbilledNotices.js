import { useNavigation } from '@react-navigation/native';
import { useBilling } from '../../../entities/building/hooks';
import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Dues that would otherwise be forgotten: an earlier cycle that was voided, and units missing from this one. */
export function UnbilledNotices() {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { billed, waiting } = useBilling();
  const { gaps, thisCycle } = useFeePlan().data ?? {};
  if (!thisCycle) return null;
  const { period, count } = thisCycle;
  const voided = gaps.filter(
    (gap) => gap.voided && gap.period < period && !waiting.includes(gap.period),
  );
  const bill = (title, params) => ({
    writes: true,
    title,
    onPress: () => navigate('Dues', params),
  });
  return (
    <>
      {voided.length > 0 && (
        <Notice
          tone="orange"
          action={bill(f.t('dues.generateAgain'), { period: voided[0].period, again: true })}
        >
          {f.t('dues.wasVoided', { month: f.list(voided.map(f.cycle)) })}
        </Notice>
      )}
      {count > 0 && billed.includes(period) && !waiting.includes(period) && (
        <Notice tone="orange" action={bill(f.t('dues.billThem'), { period })}>
          {f.t('dues.unitsNotBilled', { count, month: f.cycle(thisCycle) })}
        </Notice>
      )}
    </>
  );
}
