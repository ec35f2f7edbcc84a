import { isListed } from '@sullam/ledger';
import { HowToPay } from '../../../entities/building/HowToPay';
import { useViewer } from '../../../entities/building/hooks';
import { UnitField } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import { PhotoField } from '../../../shared/photos/PhotoField';
import {
  Bound,
  Button,
  Card,
  Footer,
  Notice,
  Page,
  TextField,
  useFinish,
} from '../../../shared/ui';
import { usePaymentForm } from './hooks';
import { PayerAndNote, PaymentFields } from './PaymentFields';

/** An admin records a payment here, and an owner or resident sends one in with its photo. */
export function PaymentForm({ units, start, replaces }) {
  const { t, code } = useFormat();
  const finish = useFinish();
  const { can, opens } = useViewer();
  const choices = units.filter(
    (unit) => (can('takeMoney') || opens(unit.id)) && (isListed(unit) || unit.id === start.unitId),
  );
  const unitId =
    choices.find(({ id }) => (start.unitId ? id === start.unitId : choices.length === 1))?.id ??
    null;
  const payment = usePaymentForm({ ...start, unitId }, { replaces });
  const { form } = payment;
  const record = form.submit(
    async (values) => (await payment.record(values)) !== false && finish(),
  );
  const action = can('takeMoney') ? 'payments.recordThis' : 'payments.submit';
  const photo = (
    <Bound
      form={form}
      name="proofFileId"
      as={PhotoField}
      label={t(can('takeMoney') ? 'photos.photo' : 'payments.proof')}
    />
  );
  return (
    <>
      <Page still>
        {replaces && (
          <Notice>{t('payments.reissue.hint', { number: code(replaces.receiptNo) })}</Notice>
        )}
        <Card>
          <Bound
            form={form}
            name="unitId"
            as={UnitField}
            units={choices}
            startOpen={!form.getValues('unitId')}
            onChange={payment.onUnit}
          />
          {!can('takeMoney') && photo}
          <PaymentFields payment={payment} />
          {replaces && (
            <Bound form={form} name="reason" as={TextField} label={t('common.reason')} />
          )}
        </Card>
        <Card title={t('common.optional')}>
          <PayerAndNote payment={payment} />
          {can('takeMoney') && photo}
        </Card>
        {!can('takeMoney') && <HowToPay />}
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={t(replaces ? 'payments.reissue.action' : action)} onPress={record} />
      </Footer>
    </>
  );
}
