import { useNavigation } from '@react-navigation/native';
import { cashAccountOf } from '@sullam/ledger';
import { compact } from 'es-toolkit';
import { useBuilding, useViewer } from '../../../entities/building/hooks';
import { useCashAccounts } from '../../../entities/cash/hooks';
import { accountTitle } from '../../../entities/cash/wording';
import { VoidedNotice } from '../../../entities/correction/VoidedNotice';
import { categoryOf } from '../../../entities/expense/categories';
import { useRepairs } from '../../../entities/expense/hooks';
import { useUnitsById } from '../../../entities/unit/hooks';
import { titleOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Photo } from '../../../shared/photos/Photo';
import {
  Card,
  Fact,
  IconDisc,
  Line,
  Money,
  Row,
  RowsCard,
  Stack,
  Text,
  WaitingChip,
} from '../../../shared/ui';
import { AccountLine } from '../../../entities/cash/AccountLine';

/** Whose money paid it, where there is more than one cash box to tell apart. */
function PaidFrom({ expense }) {
  const f = useFormat();
  const navigation = useNavigation();
  const accounts = useCashAccounts();
  const unit = useUnitsById()[expense.paidByUnitId];
  const { paymentId, advanceAccountId, advanceAmount, amount } = expense;
  const [account, advanced] = [cashAccountOf(expense), advanceAccountId].map((id) =>
    accounts.find((one) => one.id === id),
  );
  if (!unit && (accounts.length < 2 || !account || expense.owedTo)) return null;
  return (
    <RowsCard title={f.t(account?.kind === 'person' ? 'expenses.onAccountOf' : 'cash.paidFrom')}>
      {unit ? (
        <Line
          icon="home-outline"
          tone="green"
          title={titleOf(f, unit)}
          caption={f.t('expenses.payerHint.unit')}
          onPress={paymentId ? () => navigation.navigate('Receipt', { paymentId }) : undefined}
        />
      ) : (
        <AccountLine
          account={{ ...account, countedOn: null }}
          end={null}
          below={null}
          onPress={() => navigation.push('CashBook', { cashAccountId: account.id })}
        />
      )}
      {advanced && (
        <Fact name={f.t('expenses.fromAdvance', { name: accountTitle(f, advanced) })}>
          {f.money(Math.min(advanceAmount, amount))}
        </Fact>
      )}
    </RowsCard>
  );
}

export function ExpenseDetails({ expense }) {
  const f = useFormat();
  const { t, text } = f;
  const { amount, voidReason, splitMode, waiting } = expense;
  const category = categoryOf(f, useBuilding(), expense.category);
  const repair = useRepairs().find(({ id }) => id === expense.collectionId);
  const photos = compact([expense.receiptFileId, expense.moreFileIds].flat());
  return (
    <>
      {voidReason && <VoidedNotice reason={voidReason} />}
      <Card>
        <Stack align="center" gap="xxs">
          <IconDisc name={category.icon} tone={category.tone} size={56} />
          <Money value={amount} variant="display" struck={Boolean(voidReason)} />
          <Text tone="muted">{category.title}</Text>
          {waiting && <WaitingChip />}
        </Stack>
      </Card>
      <RowsCard>
        <Fact name={t('common.date')}>{f.day(expense.date)}</Fact>
        {expense.vendor && <Fact name={t('activity.field.vendor')}>{text(expense.vendor)}</Fact>}
        {expense.note && <Fact name={t('common.note')}>{text(expense.note)}</Fact>}
        {repair && <Fact name={t('expenses.forRepair')}>{text(repair.name)}</Fact>}
        {splitMode && <Fact name={t('expenses.split')}>{t(`split.mode.${splitMode}`)}</Fact>}
      </RowsCard>
      {useViewer().can('readBooks') && <PaidFrom expense={expense} />}
      {photos.length === 1 && <Photo id={photos[0]} width="100%" height={220} />}
      {photos.length > 1 && (
        <Row wrap>
          {photos.map((id) => (
            <Photo key={id} id={id} />
          ))}
        </Row>
      )}
    </>
  );
}
