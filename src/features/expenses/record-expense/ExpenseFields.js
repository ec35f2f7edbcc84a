import { CATEGORIES } from '@sullam/ledger';
import { categoryLook } from '../../../entities/expense/categories';
import { CashDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { AmountField, Bound, Card, Choices, Columns, TextField } from '../../../shared/ui';

/** An expense as its form holds it, with every field present. */
export const expenseValues = ({
  amount = null,
  date,
  category = null,
  vendor = null,
  note = null,
  receiptFileId = null,
}) => ({ amount, date, category, vendor, note, receiptFileId });

export function ExpenseFields({ form }) {
  const { t } = useFormat();
  const categories = CATEGORIES.map((value) => ({
    value,
    title: t(`expenses.category.${value}`),
    icon: categoryLook(value).icon,
  }));
  return (
    <Card>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
      <Bound
        form={form}
        name="category"
        as={Choices}
        label={t('activity.field.category')}
        options={categories}
      />
      <Columns>
        <Bound form={form} name="date" as={CashDayField} />
        <Bound form={form} name="vendor" as={TextField} label={t('activity.field.vendor')} />
      </Columns>
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
      <Bound
        form={form}
        name="receiptFileId"
        as={PhotoField}
        label={t('activity.field.receiptFileId')}
      />
    </Card>
  );
}
