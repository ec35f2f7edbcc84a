import { useNavigation } from '@react-navigation/native';
import { isPerson, sumOf } from '@sullam/ledger';
import { useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { AccountLine } from '../../../entities/cash/AccountLine';
import { expectedIn } from '../../../entities/cash/hooks';
import { accountLook, accountTitle } from '../../../entities/cash/wording';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Caption,
  Card,
  IconDisc,
  Line,
  Money,
  Pill,
  Row,
  RowsCard,
  Stack,
  Text,
  WaitingChip,
} from '../../../shared/ui';
import { balanceWords } from './wording';

/** "Take in" for a person who holds money, "Repay" for one who is owed, and otherwise nothing. */
export const settlingTitle = (f, account) =>
  isPerson(account) &&
  expectedIn(account) !== 0 &&
  f.t(expectedIn(account) > 0 ? 'cash.takeIn' : 'cash.repay');

export function AccountsCard({ accounts, onSettle }) {
  const f = useFormat();
  const navigation = useNavigation();
  const keepsBooks = useViewer().can('keepBooks');
  const [showsAll, setShowsAll] = useState(false);
  const shown = accounts.filter((one) => showsAll || !one.archived || one.waitingAmount);
  const add = keepsBooks && (
    <Button
      writes
      look="plain"
      title={f.t('cash.newAccount')}
      onPress={() => navigation.navigate('EditCashAccount')}
    />
  );

  function line(account) {
    const action = keepsBooks && settlingTitle(f, account);
    const open = () => navigation.push('CashBook', { cashAccountId: account.id });
    return (
      <Row key={account.id}>
        <Stack grow>
          <AccountLine
            account={account}
            role="button"
            onPress={account.isNew ? () => navigation.navigate('Outbox') : open}
          />
        </Stack>
        {action && (
          <Pill
            writes
            look="chosen"
            title={action}
            label={`${action}: ${accountTitle(f, account)}`}
            onPress={() => onSettle(account)}
          />
        )}
      </Row>
    );
  }
  return (
    <RowsCard title={f.t('cash.where')} aside={add}>
      {shown.map(line)}
      {shown.length < accounts.length && (
        <Button look="plain" title={f.t('cash.showPutAway')} onPress={() => setShowsAll(true)} />
      )}
      <Line
        title={f.t('home.fund')}
        end={<Money variant="heading" value={sumOf(accounts, ({ balance }) => balance)} />}
      />
    </RowsCard>
  );
}

export function OneAccountCard({ account }) {
  const f = useFormat();
  const { balance, countedOn, waitingAmount } = account;
  const { icon, tone } = accountLook(account);
  const side = isPerson(account) && (balance < 0 ? 'cash.owedNow' : 'cash.heldNow');
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={56} />
        <Stack grow gap="none" align="flex-start">
          <Caption>{f.t(side || 'cash.balanceNow')}</Caption>
          <Money variant="display" value={side ? Math.abs(balance) : balance} />
          {countedOn && <Caption>{f.t('cash.countedOn', { day: f.day(countedOn) })}</Caption>}
          {Boolean(waitingAmount) && <WaitingChip amount={Math.abs(waitingAmount)} />}
        </Stack>
      </Row>
    </Card>
  );
}

export function MonthTotals({ book, account }) {
  const f = useFormat();
  const figures = [
    ['cash.broughtForward', balanceWords(f, book.opening, account), 'text'],
    ['reports.moneyIn', f.amount(book.moneyIn), 'green'],
    ['reports.moneyOut', f.amount(book.moneyOut), 'orange'],
  ];
  return (
    <Card>
      <Row spread wrap>
        {figures.map(([name, words, tone]) => (
          <Stack key={name} gap="none">
            <Caption>{f.t(name)}</Caption>
            <Text variant="strong" tone={tone}>
              {words}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
