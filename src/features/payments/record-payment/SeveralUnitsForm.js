import { amountToSettle } from '@sullam/ledger';
import { HowToPay } from '../../../entities/building/HowToPay';
import { useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { Bound, Button, Card, Footer, Page, TextField, useFinish } from '../../../shared/ui';
import { AmountLines, Total } from './AmountLines';
import { HowAndWhen } from './PaymentFields';
import { useSeveralPayments } from './several';

/** An owner of several units sends in one transfer for them all, with one photo. */
export function SeveralUnitsForm({ units, onOne }) {
  const { t } = useFormat();
  const finish = useFinish();
  const { holds } = useViewer();
  const several = useSeveralPayments(
    units
      .filter(({ id }) => holds(id))
      .map((unit) => ({
        unit,
        amount: amountToSettle(unit, unit.pending + (unit.waitingAmount ?? 0)),
      })),
  );
  const { form } = several;
  const send = form.submit(async (values) => (await several.record(values)) !== false && finish());
  return (
    <>
      <Page still>
        <Card>
          <Total value={several.total} />
          <AmountLines several={several} />
          <Bound form={form} name="proofFileId" as={PhotoField} label={t('payments.proof')} />
          <HowAndWhen form={form} />
          <Bound form={form} name="note" as={TextField} label={t('common.note')} />
          <Button look="plain" title={t('payments.oneUnitOnly')} onPress={onOne} />
        </Card>
        <HowToPay />
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={t('payments.submit')} onPress={send} />
      </Footer>
    </>
  );
}
