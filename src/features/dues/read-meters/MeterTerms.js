import { DueDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Card,
  Choices,
  Columns,
  MonthRail,
  NumberField,
  TextField,
} from '../../../shared/ui';

const PRICINGS = ['rate', 'total'];

export function MeterTerms({ form, pricing, isNew }) {
  const { t, symbol } = useFormat();
  const options = PRICINGS.map((value) => ({ value, title: t(`meters.pricing.${value}`) }));
  return (
    <>
      <Bound form={form} name="period" as={MonthRail} />
      <Card gap="sm">
        {isNew && (
          <Bound
            form={form}
            name="name"
            as={TextField}
            label={t('activity.field.name')}
            placeholder={t('meters.example')}
          />
        )}
        <Bound form={form} name="pricing" as={Choices} options={options} />
        <Columns least={140}>
          {pricing === 'rate' ? (
            <Bound
              key="rate"
              form={form}
              name="rate"
              as={NumberField}
              label={t('meters.rate')}
              suffix={symbol}
            />
          ) : (
            <Bound
              key="total"
              form={form}
              name="total"
              as={AmountField}
              label={t('meters.total')}
            />
          )}
          <Bound
            form={form}
            name="fixedFee"
            as={AmountField}
            label={t('meters.fixedFee')}
            blank={0}
          />
        </Columns>
        <Bound form={form} name="dueDate" as={DueDayField} />
      </Card>
    </>
  );
}
