import { useState } from 'react';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Scanner } from '../../../shared/scan/Scanner';
import { lookIn } from '../../../shared/theme';
import { Blank, Button, Fact, RowsCard } from '../../../shared/ui';
import { checkPaper } from './api';

const LOOK = {
  valid: { icon: 'check-decagram-outline', tone: 'green' },
  voided: { icon: 'cancel', tone: 'orange' },
  invalid: { icon: 'close-circle-outline', tone: 'red' },
  elsewhere: { icon: 'office-building-remove-outline', tone: 'red' },
  unchecked: { icon: 'cloud-off-outline', tone: 'grey' },
};

function ReceiptFacts({ check }) {
  const f = useFormat().with({ building: check });
  return (
    <RowsCard>
      <Fact name={f.t('receipts.building')}>{f.text(check.buildingName)}</Fact>
      <Fact name={f.t('receipts.number')}>{f.code(check.receiptNo)}</Fact>
      <Fact name={f.t('common.amount')}>{f.money(check.amount)}</Fact>
      <Fact name={f.t('units.unit')}>{f.unit(check.unitLabel)}</Fact>
      <Fact name={f.t('common.date')}>{f.date(check.date, 'd MMMM y')}</Fact>
      <Fact name={f.t('receipts.confirmedBy')}>{f.text(check.issuedBy)}</Fact>
    </RowsCard>
  );
}

function LetterFacts({ check }) {
  const f = useFormat();
  return (
    <RowsCard>
      <Fact name={f.t('receipts.building')}>{f.text(check.buildingName)}</Fact>
      <Fact name={f.t('units.clearance.number')}>{f.code(check.number)}</Fact>
      <Fact name={f.t('units.unit')}>{f.unit(check.unitLabel)}</Fact>
      <Fact name={f.t('common.date')}>{f.date(check.date, 'd MMMM y')}</Fact>
      <Fact name={f.t('units.clearance.issuedBy')}>{f.text(check.issuedBy)}</Fact>
    </RowsCard>
  );
}

export function ReceiptChecker() {
  const { t } = useFormat();
  const building = useBuilding();
  const [check, setCheck] = useState(null);
  if (!check) return <Scanner onScan={async (scanned) => setCheck(await checkPaper(scanned))} />;
  const result =
    check.result === 'valid' && check.buildingId !== building.id ? 'elsewhere' : check.result;
  return (
    <Blank
      {...lookIn(LOOK, result)}
      title={t(check.isLetter ? `units.clearance.result.${result}` : `receipts.result.${result}`)}
      message={t(
        check.isLetter ? `units.clearance.resultHint.${result}` : `receipts.resultHint.${result}`,
      )}
    >
      {check.receiptNo && <ReceiptFacts check={check} />}
      {check.number && <LetterFacts check={check} />}
      <Button
        look="tinted"
        icon="qrcode-scan"
        title={t('receipts.scanAgain')}
        onPress={() => setCheck(null)}
      />
    </Blank>
  );
}
