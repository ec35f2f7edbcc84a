import { isPerson } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { Line, Money, Text, WaitingChip } from '../../shared/ui';
import { accountLook, accountTitle, personWords } from './wording';

/** A line that can be tapped says a person's figure under their name, to leave room for an action. */
export function AccountLine({ account, ...props }) {
  const f = useFormat();
  const { balance, countedOn, isCollectors, waiting, waitingAmount = 0 } = account;
  const words = isPerson(account) && personWords(f, balance);
  const caption = words
    ? f.facts(isCollectors && f.t('members.role.collector'), props.onPress && words)
    : countedOn && f.t('cash.countedOn', { day: f.day(countedOn) });
  const end = words ? (
    !props.onPress && <Text variant="strong">{words}</Text>
  ) : (
    <Money bare value={balance} tone={balance < 0 ? 'red' : 'text'} />
  );
  return (
    <Line
      {...accountLook(account)}
      title={accountTitle(f, account)}
      caption={caption}
      below={(waiting || waitingAmount !== 0) && <WaitingChip amount={Math.abs(waitingAmount)} />}
      end={end}
      {...props}
    />
  );
}
