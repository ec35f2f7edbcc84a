import { LIMITS } from '@sullam/ledger';
import { compact } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { CountedSince } from '../../../entities/cash/CountedSince';
import { CategoryField } from '../../../entities/expense/CategoryField';
import { useRepairs } from '../../../entities/expense/hooks';
import { CashDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { PhotosField } from '../../../shared/photos/PhotoField';
import { AmountField, Bound, Card, Choices, Columns, TextField } from '../../../shared/ui';
import { PayerFields } from './PayerFields';

const OPTIONAL = [
  'amount',
  'category',
  'vendor',
  'note',
  'receiptFileId',
  'paidByUnitId',
  'owedTo',
  'collectionId',
];
const REPAIR_CATEGORIES = ['repairs', 'elevator'];

/** An expense as its form holds it, with every field present and one payer. */
export const expenseValues = (expense, usualAccountId) => ({
  ...Object.fromEntries(OPTIONAL.map((name) => [name, expense[name] ?? null])),
  date: expense.date,
  moreFileIds: expense.moreFileIds ?? [],
  cashAccountId:
    expense.paidByUnitId || expense.owedTo ? null : (expense.cashAccountId ?? usualAccountId),
});

function RepairField(props) {
  const { t, text } = useFormat();
  const options = useRepairs()
    .filter(({ id, finishedOn }) => !finishedOn || id === props.value)
    .map(({ id, name }) => ({ value: id, title: text(name) }));
  return (
    options.length > 0 && (
      <Choices
        label={t('expenses.forRepair')}
        options={[{ value: null, title: t('common.no') }, ...options]}
        {...props}
      />
    )
  );
}

function Photos({ form }) {
  const [first, more] = useWatch({ control: form.control, name: ['receiptFileId', 'moreFileIds'] });
  function keep([receiptFileId = null, ...moreFileIds]) {
    form.setValue('receiptFileId', receiptFileId, { shouldDirty: true });
    form.setValue('moreFileIds', moreFileIds, { shouldDirty: true });
  }
  return (
    <PhotosField
      label={useFormat().t('activity.field.receiptFileId')}
      most={LIMITS.expensePhotos}
      error={form.formState.errors.receiptFileId?.message}
      value={compact([first, ...more])}
      onChange={keep}
    />
  );
}

/** A new expense is asked about a repair only when its category suggests one. */
export function ExpenseFields({ form, units, isNew }) {
  const { t } = useFormat();
  const [category, collectionId] = useWatch({
    control: form.control,
    name: ['category', 'collectionId'],
  });
  return (
    <Card>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
      <Bound form={form} name="category" as={CategoryField} />
      {(!isNew || collectionId || REPAIR_CATEGORIES.includes(category)) && (
        <Bound form={form} name="collectionId" as={RepairField} />
      )}
      <Columns>
        <Bound form={form} name="date" as={CashDayField} />
        <Bound form={form} name="vendor" as={TextField} label={t('activity.field.vendor')} />
      </Columns>
      <PayerFields form={form} units={units} isNew={isNew} />
      {isNew && <CountedSince form={form} />}
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
      <Photos form={form} />
    </Card>
  );
}
