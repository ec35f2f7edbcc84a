import { useState } from 'react';
import { StatusChip } from '../../../entities/unit/parts';
import { titleOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Button, FormSheet } from '../../../shared/ui';
import { usePaymentForm } from './hooks';
import { HowAndWhen, PayerAndNote, PaymentFields } from './PaymentFields';
import { AmountLines, useSeveralPayments } from './several';

export function CollectSheet({ unit, through, onClose }) {
  const f = useFormat();
  const payment = usePaymentForm({ unitId: unit.id }, { through });
  const [detailed, setDetailed] = useState(false);
  return (
    <FormSheet
      writes
      title={unit.tenants ? f.unit(unit.label) : titleOf(f, unit)}
      aside={<StatusChip unit={unit} />}
      action={f.t('payments.recordThis')}
      form={payment.form}
      onSave={payment.record}
      onClose={onClose}
    >
      <PaymentFields payment={payment} />
      {detailed ? (
        <PayerAndNote payment={payment} />
      ) : (
        <Button look="plain" title={f.t('payments.addDetails')} onPress={() => setDetailed(true)} />
      )}
    </FormSheet>
  );
}

export function CollectManySheet({ chosen, onDone, onClose }) {
  const { t } = useFormat();
  const several = useSeveralPayments(chosen);
  return (
    <FormSheet
      writes
      title={t('notebook.collectFrom', { count: chosen.length })}
      action={t('payments.recordMany', { count: several.count })}
      form={several.form}
      onSave={async (values) => (await several.record(values)) !== false && onDone()}
      onClose={onClose}
    >
      <HowAndWhen form={several.form} />
      <AmountLines several={several} />
    </FormSheet>
  );
}
