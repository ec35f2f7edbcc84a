import { isListed } from '../../../entities/unit/hooks';
import { UnitField } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import { Bound, Button, Card, Footer, Page, TextField, useFinish } from '../../../shared/ui';
import { usePaymentForm } from './hooks';
import { PaymentFields } from './PaymentFields';

export function PaymentForm({ units, start }) {
  const { t } = useFormat();
  const finish = useFinish();
  const payment = usePaymentForm(start);
  const { form } = payment;
  const record = form.submit(
    async (values) => (await payment.record(values)) !== false && finish(),
  );
  return (
    <>
      <Page still>
        <Card>
          <Bound
            form={form}
            name="unitId"
            as={UnitField}
            units={units.filter((unit) => isListed(unit) || unit.id === start.unitId)}
            startOpen={!start.unitId}
            onChange={payment.onUnit}
          />
          <PaymentFields payment={payment} />
        </Card>
        <Card title={t('common.optional')}>
          <Bound
            form={form}
            name="payerName"
            as={TextField}
            label={t('payments.payer')}
            placeholder={payment.unit?.ownerName ?? ''}
          />
          <Bound form={form} name="note" as={TextField} label={t('common.note')} />
        </Card>
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={t('payments.recordThis')} onPress={record} />
      </Footer>
    </>
  );
}
