import { paymentSchema, sumOf } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { StatusChip } from '../../../entities/unit/parts';
import { titleOf } from '../../../entities/unit/status';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Fact, FormSheet, Money, Stack, useLedgerForm } from '../../../shared/ui';
import { recordPayments } from './api';
import { useDuplicateCheck, usePaymentForm } from './hooks';
import { HowAndWhen, PayerAndNote, PaymentFields } from './PaymentFields';

const togetherSchema = paymentSchema.pick({ id: true, date: true, method: true });

export function CollectSheet({ unit, owed, onClose }) {
  const f = useFormat();
  const payment = usePaymentForm({ unitId: unit.id }, owed);
  const [detailed, setDetailed] = useState(false);
  return (
    <FormSheet
      writes
      title={titleOf(f, unit)}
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

/** Everything that the chosen units owe: one payment and one receipt each, all or none. */
export function CollectManySheet({ chosen, onDone, onClose }) {
  const f = useFormat();
  const paths = usePaths();
  const today = useToday();
  const form = useLedgerForm(togetherSchema, () => ({ id: newId(), date: today, method: 'cash' }));
  const check = useDuplicateCheck(useWatch({ control: form.control, name: 'date' }));

  async function record({ id, ...shared }) {
    const payments = chosen.map(({ unit, amount }) => ({
      id: newId(),
      unitId: unit.id,
      amount,
      ...shared,
    }));
    const labelOf = (unitId) => chosen.find(({ unit }) => unit.id === unitId).unit.label;
    const checked = await check(payments, labelOf);
    if (!checked) return false;
    await recordPayments(paths, id, checked, labelOf);
    return onDone();
  }

  const count = { count: chosen.length };
  return (
    <FormSheet
      writes
      title={f.t('notebook.collectFrom', count)}
      action={f.t('payments.recordMany', count)}
      form={form}
      onSave={record}
      onClose={onClose}
    >
      <Money value={sumOf(chosen)} variant="display" />
      <HowAndWhen form={form} />
      <Stack gap="none">
        {chosen.map(({ unit, amount }) => (
          <Fact key={unit.id} name={titleOf(f, unit)}>
            {f.amount(amount)}
          </Fact>
        ))}
      </Stack>
    </FormSheet>
  );
}
