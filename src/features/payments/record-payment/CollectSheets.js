import { useState } from 'react';
import { StatusChip } from '../../../entities/unit/parts';
import { titleOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Button, FormSheet, List } from '../../../shared/ui';
import { AmountLine, AmountLines, Total } from './AmountLines';
import { usePaymentForm } from './hooks';
import { HowAndWhen, PayerAndNote, PaymentFields } from './PaymentFields';
import { useSeveralPayments } from './several';

// A longer round fills the screen, and draws only the lines in view.
const SHORT_ROUND = 8;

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
  const isLong = chosen.length > SHORT_ROUND;
  const header = (
    <>
      <HowAndWhen form={several.form} />
      <Total value={several.total} />
    </>
  );
  return (
    <FormSheet
      writes
      list={isLong}
      title={t('notebook.collectFrom', { count: chosen.length })}
      action={t('payments.recordMany', { count: several.count })}
      form={several.form}
      onSave={async (values) => (await several.record(values)) !== false && onDone()}
      onClose={onClose}
    >
      {isLong ? (
        <List
          still
          header={header}
          items={several.units}
          renderItem={(unit, place) => <AmountLine form={several.form} unit={unit} {...place} />}
        />
      ) : (
        <>
          {header}
          <AmountLines several={several} />
        </>
      )}
    </FormSheet>
  );
}
