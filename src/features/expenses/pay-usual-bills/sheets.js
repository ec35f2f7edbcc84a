import { isPerson, labelKey, expenseSchema, usualBillSchema } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { addCashAccount, moveMoney } from '../../../entities/cash/api';
import {
  CashAccountField,
  accountOptions,
  useOfferedAccounts,
} from '../../../entities/cash/CashAccountField';
import { useCashAccounts, useOverdraftCheck, useUsualAccounts } from '../../../entities/cash/hooks';
import { EditSheet } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { CategoryField } from '../../../entities/expense/CategoryField';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { editOf } from '../../../shared/outbox/edits';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { useKeptState } from '../../../shared/session/kept-state';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Choices,
  FormSheet,
  Notice,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';
import { addBill, changeBill } from './api';

const amountSchema = expenseSchema.pick({ amount: true, receiptFileId: true, cashAccountId: true });
// The steps that only prepare an advance need no "Saved" of their own.
const QUIETLY = { quiet: true };

export function BillSheet({ bill, onClose }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const people = useOfferedAccounts(bill?.advanceAccountId).filter(isPerson);
  const form = useEditForm(usualBillSchema, {
    id: newId(),
    name: '',
    category: null,
    amount: null,
    advanceAccountId: null,
    ...bill,
  });
  const save = (values) => (bill ? changeBill(paths, bill, values) : addBill(paths, values));
  const Frame = bill ? EditSheet : FormSheet;
  return (
    <Frame
      writes
      title={t(bill ? 'bills.one' : 'bills.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('bills.name')}
        placeholder={t('bills.nameExample')}
      />
      <Bound
        form={form}
        name="amount"
        as={AmountField}
        label={t('bills.amount')}
        placeholder={t('bills.varies')}
      />
      <Bound form={form} name="category" as={CategoryField} />
      {people.length > 0 && (
        <Bound
          form={form}
          name="advanceAccountId"
          as={Choices}
          label={t('bills.netOf')}
          options={[{ value: null, title: t('bills.nobody') }, ...accountOptions(f, people)]}
        />
      )}
    </Frame>
  );
}

/** Pays a bill whose amount differs this month. */
export function PaySheet({ bill, paying: { advanceOn, pay }, onClose }) {
  const f = useFormat();
  useKeptState('billToPay', bill.id);
  const form = useLedgerForm(amountSchema, () => ({
    amount: bill.amount ?? null,
    receiptFileId: null,
  }));
  const amount = useWatch({ control: form.control, name: 'amount' });
  const advance = amount > 0 && advanceOn({ ...bill, amount });
  return (
    <FormSheet
      writes
      title={f.text(bill.name)}
      action={f.t('expenses.save')}
      form={form}
      onSave={({ receiptFileId }) => pay({ ...bill, amount }, receiptFileId)}
      onClose={onClose}
    >
      <Bound form={form} name="amount" as={AmountField} size="large" label={f.t('common.amount')} />
      {advance > 0 && (
        <Notice>
          {f.t('bills.handOver', { net: f.money(amount - advance), advance: f.money(advance) })}
        </Notice>
      )}
      <Bound
        form={form}
        name="receiptFileId"
        as={PhotoField}
        label={f.t('activity.field.receiptFileId')}
      />
    </FormSheet>
  );
}

/** Moves money to the bill's person, who is given an account the first time. */
export function AdvanceSheet({ bill, onClose }) {
  const { t, text } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const accounts = useCashAccounts();
  const mayTake = useOverdraftCheck();
  const { settleOn } = useUsualAccounts();
  const form = useLedgerForm(amountSchema, () => ({ amount: null, cashAccountId: null }));

  async function linkAccount() {
    const { name } = bill;
    const known = accounts.find(
      (one) => isPerson(one) && labelKey(one.name ?? '') === labelKey(name),
    );
    const id = known?.id ?? newId();
    if (!known) await addCashAccount(paths, { id, name, kind: 'person' }, QUIETLY);
    await changeBill(paths, bill, editOf(bill, { advanceAccountId: id }), QUIETLY);
    return id;
  }
  async function save({ amount, cashAccountId }) {
    const fromId = settleOn('expense', cashAccountId);
    if (!(await mayTake(fromId, amount))) return false;
    const toId = bill.advanceAccountId ?? (await linkAccount());
    return moveMoney(
      paths,
      { id: newId(), fromId, toId, amount, date: today, note: t('bills.advanceNote') },
      bill.name,
    );
  }
  return (
    <FormSheet writes title={t('bills.giveAdvance')} form={form} onSave={save} onClose={onClose}>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
      <Bound
        form={form}
        name="cashAccountId"
        as={CashAccountField}
        use="expense"
        except={bill.advanceAccountId}
      />
      <Notice>{t('bills.advanceHint', { name: text(bill.name) })}</Notice>
    </FormSheet>
  );
}
