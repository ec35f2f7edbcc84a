import { SPLIT_MODES } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { AmountField, Card, Choices, Columns, Text } from '../../shared/ui';
import { SplitModes } from '../split/SplitPreview';
import { namesOf } from '../unit/names';

const MODES = ['fixed', ...SPLIT_MODES];
const ANSWERS = ['scale', 'keep'];

/** The mode and amount of `useFees`. The children stand beside the amount. */
export function FeeFields({ fees, children }) {
  const f = useFormat();
  const { mode, draft, amountError } = fees;
  const hasExtras = mode !== 'fixed' && Object.values(draft.fixedFees).some(Boolean);
  return (
    <>
      <SplitModes split={fees} modes={MODES} />
      <Columns least={130}>
        <AmountField
          label={f.t(mode === 'fixed' ? 'dues.perUnit' : 'common.total')}
          value={fees.amount}
          onChange={fees.setFee}
          hint={hasExtras && f.t('feePlan.fixedOnTop')}
          error={amountError && f.error({ code: amountError })}
        />
        {children}
      </Columns>
    </>
  );
}

/** When the fee moves, lists the units that have one of their own, and asks if theirs move too. */
export function FixedFeesQuestion({ fees: { question, follow, setFollow } }) {
  const f = useFormat();
  if (!question) return null;
  const { owners, kept, scaled } = question;
  const describe = ({ id, label }) =>
    f.t('feePlan.wouldBecome', {
      unit: f.unit(label),
      now: f.amount(kept[id]),
      then: f.amount(scaled[id]),
    });
  return (
    <Card gap="xs" stripe={follow ? undefined : 'orange'} title={f.t('feePlan.fixedQuestion')}>
      <Text variant="caption">{namesOf(f, owners, describe)}</Text>
      <Choices
        options={ANSWERS.map((value) => ({ value, title: f.t(`feePlan.follow.${value}`) }))}
        value={follow}
        onChange={setFollow}
      />
    </Card>
  );
}

/** Whether a change to a cycle's dues is for that `cycle` alone. `value` is `fromNowOn`. */
export function LastingChoice({ cycle, ...props }) {
  const f = useFormat();
  const options = [
    { value: false, title: f.t('dues.only', { month: f.cycleName(cycle) }) },
    { value: true, title: f.t('dues.fromNowOn') },
  ];
  return <Choices options={options} {...props} />;
}
