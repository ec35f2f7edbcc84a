import { useNavigation } from '@react-navigation/native';
import { categoryNameIn } from '@sullam/ledger';
import { useBuilding, usePaths, useViewer } from '../../../entities/building/hooks';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { ShareLine } from '../../../entities/split/ShareLine';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { Button, Columns, Footer, Heading, List } from '../../../shared/ui';
import { ExpenseDetails } from './ExpenseDetails';

export function ExpenseFacts({ expense }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const building = useBuilding();
  const paths = usePaths();
  const units = useUnitsById();
  const { id: expenseId, amount, category, voidReason } = expense;
  const canChange = useViewer().can('keepBooks') && !voidReason && !expense.locked;
  const shares = voidReason ? [] : expense.shares.filter(({ unitId }) => units[unitId]);
  const header = (
    <>
      <ExpenseDetails expense={expense} />
      {canChange && (
        <VoidButton
          what="expense"
          path={paths.expenses(expenseId)}
          about={{ amount, category: categoryNameIn(building, category), name: expense.vendor }}
          seen={{ amount, category, date: expense.date, vendor: expense.vendor }}
          warning={expense.paidByUnitId && t('expenses.voidsPayment')}
        />
      )}
      {shares.length > 0 && <Heading>{t('expenses.shares')}</Heading>}
    </>
  );
  const line = ({ unitId, ...share }, place) => (
    <ShareLine
      unit={units[unitId]}
      place={place}
      amount={share.voided ? null : share.amount}
      onPress={() => navigation.navigate('Unit', { unitId })}
    />
  );
  return (
    <>
      <List header={header} items={shares} keyOf={({ unitId }) => unitId} renderItem={line} />
      {canChange && (
        <Footer>
          <Columns least={120} gap="sm">
            <Button
              writes
              icon="pencil-outline"
              title={t('common.edit')}
              onPress={() => navigation.navigate('EditExpense', { expenseId })}
            />
            <Button
              writes
              look="tinted"
              icon="repeat"
              title={t('expenses.repeat')}
              onPress={() => navigation.replace('RecordExpense', { repeatId: expenseId })}
            />
          </Columns>
        </Footer>
      )}
    </>
  );
}
