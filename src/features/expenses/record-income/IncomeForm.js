import { incomeChangeSchema, incomeSchema } from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { CashAccountField } from '../../../entities/cash/CashAccountField';
import { CountedSince } from '../../../entities/cash/CountedSince';
import { useUsualAccounts } from '../../../entities/cash/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { CashDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Button,
  Card,
  Footer,
  Notice,
  Page,
  TextField,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { changeIncome, recordIncome } from './api';

function IncomeFields({ form }) {
  const { t } = useFormat();
  return (
    <Card>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
      <Bound form={form} name="source" as={TextField} label={t('expenses.source')} />
      <Bound form={form} name="cashAccountId" as={CashAccountField} use="income" />
      <Bound form={form} name="date" as={CashDayField} />
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
    </Card>
  );
}

export function IncomeForm({ start }) {
  const { t } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const finish = useFinish();
  const { settleOn } = useUsualAccounts();
  const form = useLedgerForm(incomeSchema, () => ({
    id: newId(),
    amount: null,
    date: today,
    source: '',
    note: null,
    cashAccountId: null,
    ...start,
  }));
  const save = form.submit((income) =>
    recordIncome(paths, {
      ...income,
      cashAccountId: settleOn('income', income.cashAccountId),
    }).then(finish),
  );
  return (
    <>
      <Page still>
        <Notice>{t('expenses.noneHint.income')}</Notice>
        <IncomeFields form={form} />
        <CountedSince form={form} use="income" />
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={t('common.save')} onPress={save} />
      </Footer>
    </>
  );
}

export function EditIncomeForm({ income, entry }) {
  const paths = usePaths();
  const finish = useFinish();
  const voidIt = useVoid();
  const firstAccountId = useBuilding().id;
  const { id, amount, source, date, note } = income;
  const form = useEditForm(
    incomeChangeSchema,
    { amount, source, date, note, cashAccountId: income.cashAccountId ?? firstAccountId },
    entry,
  );
  const remove = async () =>
    (await voidIt(
      'income',
      paths.incomes(id),
      { amount, name: source },
      { amount, source, date },
    )) && finish();
  return (
    <>
      <Page still>
        <IncomeFields form={form} />
        <Button
          writes
          look="danger"
          icon="cancel"
          title={useFormat().t('corrections.void.income')}
          onPress={remove}
        />
      </Page>
      <EditFooter
        form={form}
        onPress={form.saveEdit((edit, entryId) => changeIncome(paths, income, edit, entryId))}
      />
    </>
  );
}
