import { periodOf } from '@sullam/ledger';
import { isEqual, pick } from 'es-toolkit';
import { choicesOf } from '../../../entities/fee-plan/terms';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Caption, Card, Chip, Money, Row, Text, WaitingChip } from '../../../shared/ui';
import { feeWords } from './wording';

/** The fee in force, what it was before, and any change that is still to come. */
export function FeeCard({ feePlan: { history, automatic }, plan, units }) {
  const f = useFormat();
  const { t } = f;
  const { mode, amount } = choicesOf(units, plan);
  // A plan that only gave one unit a fee of its own is no change of the fee.
  const feeOf = (one) => [one.cycleMonths, pick(choicesOf(units, one), ['mode', 'amount'])];
  const changes = history.filter(
    (one, i) => i === 0 || !isEqual(feeOf(one), feeOf(history[i - 1])),
  );
  const index = changes.findLastIndex(({ from }) => from <= plan.from);
  const [before, { from }] = [changes[index - 1], changes[index]];
  const story = [
    t(from > periodOf(useToday()) ? 'feePlan.starts' : 'feePlan.since', {
      month: f.date(`${from}-01`, 'LLLL y'),
    }),
    before && t('feePlan.before', { fee: feeWords(f, units, before, plan) }),
  ];
  const every = t(`feePlan.every.${plan.cycleMonths}`);
  return (
    <Card gap="none">
      <Row spread wrap gap="xxs">
        <Caption>{t(mode === 'fixed' ? 'feePlan.flatPays' : 'feePlan.allPay', { every })}</Caption>
        {automatic && <Chip tone="green" title={t('feePlan.automatic')} />}
      </Row>
      <Money value={amount} variant="display" />
      <Caption>{story.filter(Boolean).join(' ')}</Caption>
      {changes.slice(index + 1).map((next) => (
        <Text key={next.from} variant="label" tone="blue">
          {t('feePlan.coming', { month: f.month(next.from), fee: feeWords(f, units, next, plan) })}
        </Text>
      ))}
      {history.some(({ waiting }) => waiting) && (
        <Row>
          <WaitingChip />
        </Row>
      )}
    </Card>
  );
}
