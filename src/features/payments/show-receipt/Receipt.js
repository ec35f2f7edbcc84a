import { useBuilding } from '../../../entities/building/hooks';
import { VoidedNotice } from '../../../entities/correction/VoidedNotice';
import { DocumentButtons } from '../../../entities/document/DocumentSheet';
import { PaymentChip, isDead } from '../../../entities/payment/PaymentChip';
import { chequeWords, factsOf } from '../../../entities/payment/wording';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { Photo, UploadProgress } from '../../../shared/photos/Photo';
import { Qr } from '../../../shared/scan/Qr';
import {
  Caption,
  Card,
  Fact,
  Footer,
  Money,
  Notice,
  Page,
  RowsCard,
  Stack,
} from '../../../shared/ui';
import { receiptDocument } from './document';
import { MessageButton } from './MessageButton';

/** A payment in any state, which is a receipt once it is confirmed. The children act on it. */
export function Receipt({ payment, children }) {
  const f = useFormat();
  const { t } = f;
  const unit = useUnitsById()[payment.unitId];
  const facts = factsOf(f, payment, { label: unit?.label, buildingName: useBuilding().name });
  const { amount, receiptNo, proofFileId, rejectReason, voidReason } = payment;
  return (
    <>
      {/* A new state starts from the top again, where it is said. */}
      <Page key={`${payment.status} ${payment.locked}`}>
        {payment.isOutline && <Notice>{t('receipts.outline')}</Notice>}
        {payment.waiting && !receiptNo && <Notice>{t('receipts.numberOnSync')}</Notice>}
        {rejectReason && (
          <Notice tone="red">{t('payments.rejectedFor', { reason: f.text(rejectReason) })}</Notice>
        )}
        {voidReason && <VoidedNotice reason={voidReason} />}
        {payment.replacedBy && children}
        <Card>
          <Stack align="center" gap="xxs">
            <PaymentChip payment={payment} />
            <Money value={amount} variant="display" struck={isDead(payment)} />
            <Caption align="center">{chequeWords(f, amount)}</Caption>
            <UploadProgress id={proofFileId} />
            {receiptNo && <Qr value={payment.verifyUrl} />}
          </Stack>
        </Card>
        <RowsCard>
          {facts.map(([name, value]) => (
            <Fact key={name} name={name}>
              {value}
            </Fact>
          ))}
        </RowsCard>
        {proofFileId && <Photo id={proofFileId} width="100%" height={180} />}
        {receiptNo && payment.status === 'confirmed' && <MessageButton payment={payment} />}
        {!payment.waiting && !payment.replacedBy && children}
      </Page>
      {receiptNo && (
        <Footer>
          <DocumentButtons document={receiptDocument(payment.id)} />
        </Footer>
      )}
    </>
  );
}
