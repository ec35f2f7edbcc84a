import { daysWords, nameOf, placeWords } from '../../../entities/household/wording';
import { useFormat } from '../../../shared/i18n';
import { Caption, Line, Text } from '../../../shared/ui';

const LOOK = {
  owner: { icon: 'key-outline', tone: 'purple' },
  tenant: { icon: 'account-outline', tone: 'teal' },
};

export function HouseholdLine({ household, onPress }) {
  const f = useFormat();
  const { role, state, name, phone, balance } = household;
  return (
    <Line
      icon={LOOK[role].icon}
      tone={state === 'former' ? 'grey' : LOOK[role].tone}
      title={nameOf(f, household)}
      caption={f.facts(name && placeWords(f, household), daysWords(f, household))}
      below={phone ? <Caption>{f.code(phone)}</Caption> : null}
      end={
        Boolean(balance) && (
          <Text variant="label" align="end" tone={balance < 0 ? 'red' : 'blue'}>
            {f.balance(balance)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
