import { useNavigation } from '@react-navigation/native';
import { entryNote, entryTitle } from '../../../entities/entry/wording';
import { PaymentChip, isDead } from '../../../entities/payment/PaymentChip';
import { useFormat } from '../../../shared/i18n';
import { lookIn } from '../../../shared/theme';
import { Line, Money, Text } from '../../../shared/ui';

const LOOK = {
  charge: { icon: 'calendar-month-outline', tone: 'blue' },
  payment: { icon: 'cash-check', tone: 'green' },
  waiver: { icon: 'hand-heart-outline', tone: 'purple' },
  refund: { icon: 'cash-refund', tone: 'orange' },
  opening: { icon: 'book-open-outline', tone: 'grey' },
  others: { icon: 'account-check-outline', tone: 'green' },
  earlier: { icon: 'history', tone: 'grey' },
};

const CORRECTABLE = ['charge', 'waiver', 'refund'];

/** A payment opens its receipt. With `onCorrect`, the other live rows can be corrected. */
export function EntryLine({ entry, onCorrect }) {
  const { navigate } = useNavigation();
  const isCorrectable =
    onCorrect &&
    CORRECTABLE.includes(entry.type) &&
    (!entry.early || entry.standsFor) &&
    !entry.voidReason &&
    !entry.waiting;
  const correct = isCorrectable ? () => onCorrect(entry.standsFor ?? entry) : undefined;
  const onPress =
    entry.type === 'payment' ? () => navigate('Receipt', { paymentId: entry.id }) : correct;
  const f = useFormat();
  const struck = Boolean(entry.voidReason) || isDead(entry);
  const isUnsettled =
    entry.waiting || (entry.type === 'payment' && !entry.receiptNo && !entry.isOutline);
  const after =
    entry.balance === null
      ? f.t('ledger.notDueYet')
      : entry.balance === 0
        ? f.t('ledger.settled')
        : f.balance(entry.balance);
  const end = (
    <>
      <Money
        bare
        value={Math.abs(entry.effect) || entry.amount}
        struck={struck}
        tone={
          struck || (entry.type === 'charge' && !entry.effect)
            ? 'muted'
            : entry.effect > 0
              ? 'green'
              : 'text'
        }
      />
      {Boolean(entry.effect) && (
        <Text variant="small" tone="muted" align="end">
          {after}
        </Text>
      )}
    </>
  );
  return (
    <Line
      {...lookIn(LOOK, entry.type)}
      struck={struck}
      title={entryTitle(f, entry)}
      caption={f.facts(f.day(entry.date), entryNote(f, entry))}
      below={isUnsettled && <PaymentChip payment={entry} />}
      end={end}
      onPress={onPress}
    />
  );
}
