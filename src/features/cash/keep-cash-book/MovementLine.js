import { useNavigation } from '@react-navigation/native';
import { isPerson } from '@sullam/ledger';
import { useBuilding, usePaths, useViewer } from '../../../entities/building/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { useFormat } from '../../../shared/i18n';
import { useReadOnly, useUser } from '../../../shared/session';
import { Line, Money, Row, Text, WaitingChip } from '../../../shared/ui';
import { balanceWords, describeLine } from './wording';

const SIDES = { 1: ['cash.in', 'green'], 0: ['cash.moved', 'text'], '-1': ['cash.out', 'orange'] };

/** What a tap on the line does, if anything: opens its entry, or offers to void a transfer. */
function useOpening({ source, sourceId, unitId, amount, recordedBy, isNew, locked }, title) {
  const { navigate } = useNavigation();
  const { can } = useViewer();
  const paths = usePaths();
  const voidIt = useVoid();
  const canChange = !useReadOnly() && can('keepBooks') && !locked;
  const seesReceipt = useUser()?.id === recordedBy || can('readBooks');
  const actions = {
    payment: seesReceipt && (() => navigate('Receipt', { paymentId: sourceId })),
    expense: can('seeExpenses') && (() => navigate('Expense', { expenseId: sourceId })),
    refund: can('readBooks') && (() => navigate('Unit', { unitId })),
    income: canChange && (() => navigate('EditIncome', { incomeId: sourceId })),
    transfer:
      canChange &&
      (() => voidIt('transfer', paths.cashTransfers(sourceId), { amount, name: title })),
  };
  return isNew ? () => navigate('Outbox') : actions[source] || undefined;
}

export function MovementLine({ line, accounts, account }) {
  const f = useFormat();
  const words = describeLine(f, line, { building: useBuilding(), accounts, account });
  // An opening balance is brought forward, and is not in the month's money in.
  const isBrought = line.source === 'opening' && line.effect > 0;
  const [side, tone] = isBrought ? [] : SIDES[Math.sign(line.effect)];
  const balance = !line.isNew && balanceWords(f, line.balance, account);
  const end = (
    <>
      <Row gap="xs" align="baseline">
        {side && (
          <Text variant="small" tone="muted">
            {f.t(side)}
          </Text>
        )}
        <Money bare value={line.amount} tone={tone} />
      </Row>
      {balance && (
        <Text variant="small" tone="muted" align="end">
          {account && isPerson(account) ? balance : f.t('cash.balanceAfter', { amount: balance })}
        </Text>
      )}
    </>
  );
  return (
    <Line
      {...words}
      figure={line.amount}
      below={line.waiting && <WaitingChip />}
      end={end}
      onPress={useOpening(line, words.title)}
    />
  );
}
