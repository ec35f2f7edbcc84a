import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { AccountLine } from '../../../entities/cash/AccountLine';
import { CountOutcome } from '../../../entities/cash/CountOutcome';
import { accountTitle } from '../../../entities/cash/wording';
import { useMembers, useRoleWords } from '../../../entities/member/hooks';
import { RoleAndUnits } from '../../../entities/member/RoleAndUnits';
import { WithUnits } from '../../../entities/unit/WithUnits';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Button,
  Caption,
  Card,
  CardSlice,
  Icon,
  Line,
  List,
  Loaded,
  Notice,
  Page,
  TextField,
} from '../../../shared/ui';

function Count({ form, account, index }) {
  const f = useFormat();
  const name = `counts.${index}.counted`;
  const counted = useWatch({ control: form.control, name });
  const label = f.t('handover.countIn', { account: accountTitle(f, account) });
  return (
    <Card gap="sm">
      <AccountLine account={account} caption={f.t('cash.booksSay')} />
      <Bound form={form} name={name} as={AmountField} label={label} />
      {Number.isFinite(counted) && <CountOutcome counted={counted} balance={account.balance} />}
    </Card>
  );
}

const CountStep = ({ form, accounts }) => (
  <Page still>
    {accounts.map((account, index) => (
      <Count key={account.id} form={form} account={account} index={index} />
    ))}
  </Page>
);

function SuccessorList({ value, onChange, error }) {
  const { t, text } = useFormat();
  const { navigate } = useNavigation();
  const { membershipId } = useBuilding();
  const roleWords = useRoleWords();
  const line = (member, place) => (
    <CardSlice {...place}>
      <Line
        role="radio"
        aria-checked={member.id === value}
        icon="account-outline"
        title={text(member.displayName)}
        caption={roleWords(member)}
        end={
          <Icon name={member.id === value ? 'radiobox-marked' : 'radiobox-blank'} tone="primary" />
        }
        onPress={() => onChange(member.id)}
      />
    </CardSlice>
  );
  return (
    <Loaded query={useMembers()}>
      {(members) => (
        <List
          header={
            error ? (
              <Notice tone="red">{t('handover.chooseOne')}</Notice>
            ) : (
              <Caption>{t('handover.successorHint')}</Caption>
            )
          }
          items={members.filter(({ id }) => id !== membershipId)}
          renderItem={line}
          footer={
            <Button
              look="tinted"
              icon="account-plus-outline"
              title={t('invites.inviteSomeone')}
              onPress={() => navigate('Invite')}
            />
          }
        />
      )}
    </Loaded>
  );
}

const SuccessorStep = ({ form }) => <Bound form={form} name="successorId" as={SuccessorList} />;

function AfterwardsStep({ form }) {
  const { t } = useFormat();
  return (
    <WithUnits>
      {(units) => (
        <RoleAndUnits form={form} units={units}>
          <Bound
            form={form}
            name="note"
            as={TextField}
            label={t('handover.note')}
            hint={t('handover.noteHint')}
          />
        </RoleAndUnits>
      )}
    </WithUnits>
  );
}

export const STEPS = [
  { field: 'counts', Step: CountStep },
  { field: 'successorId', Step: SuccessorStep },
  { field: 'role', Step: AfterwardsStep },
];
