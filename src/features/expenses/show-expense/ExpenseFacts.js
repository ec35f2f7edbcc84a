import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { categoryLook } from '../../../entities/expense/categories';
import { useFormat } from '../../../shared/i18n';
import { Photo } from '../../../shared/photos/Photo';
import {
  Button,
  Card,
  Columns,
  Fact,
  Footer,
  IconDisc,
  Money,
  Notice,
  Page,
  RowsCard,
  Stack,
  Text,
  WaitingChip,
} from '../../../shared/ui';

export function ExpenseFacts({ expense }) {
  const { t, text, day } = useFormat();
  const navigation = useNavigation();
  const paths = usePaths();
  const { id: expenseId, amount, category, voidReason, splitMode, waiting } = expense;
  const canChange = useViewer().can('keepBooks') && !voidReason && !expense.locked;
  return (
    <>
      <Page>
        {voidReason && (
          <Notice tone="red">{t('ledger.voidedFor', { reason: text(voidReason) })}</Notice>
        )}
        <Card>
          <Stack align="center" gap="xxs">
            <IconDisc
              name={categoryLook(category).icon}
              tone={categoryLook(category).tone}
              size={56}
            />
            <Money value={amount} variant="display" struck={Boolean(voidReason)} />
            <Text tone="muted">{t(`expenses.category.${category}`)}</Text>
            {waiting && <WaitingChip />}
          </Stack>
        </Card>
        <RowsCard>
          <Fact name={t('common.date')}>{day(expense.date)}</Fact>
          {expense.vendor && <Fact name={t('activity.field.vendor')}>{text(expense.vendor)}</Fact>}
          {expense.note && <Fact name={t('common.note')}>{text(expense.note)}</Fact>}
          {splitMode && <Fact name={t('expenses.split')}>{t(`split.mode.${splitMode}`)}</Fact>}
        </RowsCard>
        {expense.receiptFileId && <Photo id={expense.receiptFileId} width="100%" height={220} />}
        {canChange && (
          <VoidButton
            what="expense"
            path={paths.expenses(expenseId)}
            about={{ amount, category, name: expense.vendor }}
            seen={{ amount, category, date: expense.date, vendor: expense.vendor }}
          />
        )}
      </Page>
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
