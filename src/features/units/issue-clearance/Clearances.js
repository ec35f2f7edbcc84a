import { leftOf, sumOf } from '@sullam/ledger';
import { useBuilding, usePaths, useViewer } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Button,
  Caption,
  Card,
  Chip,
  Fact,
  Line,
  Loaded,
  Notice,
  RowsCard,
  Text,
  useSheet,
} from '../../../shared/ui';
import { clearanceDocument, statementWords } from './document';

function LetterSheet({ letter, onClose }) {
  const f = useFormat();
  const { t } = f;
  return (
    <DocumentSheet
      title={t('units.clearance.title')}
      document={clearanceDocument(letter)}
      onClose={onClose}
    >
      {!letter.holds && <Notice tone="red">{t('units.clearance.resultHint.voided')}</Notice>}
      <Text>{statementWords(f, letter)}</Text>
      <RowsCard>
        <Fact name={t('units.clearance.number')}>{f.code(letter.number)}</Fact>
        {letter.notDue.length > 0 && (
          <Fact name={t('ledger.billedNotDue')}>{f.money(sumOf(letter.notDue, leftOf))}</Fact>
        )}
      </RowsCard>
    </DocumentSheet>
  );
}

function IssueButton({ unit, onIssued }) {
  const { t, error } = useFormat();
  const building = useBuilding();
  const path = usePaths().units(unit.id, 'clearances');
  const today = useToday();
  const amount = unit.open
    ? sumOf(
        unit.open.filter(({ dueDate }) => dueDate <= today),
        leftOf,
      )
    : -unit.balance;
  if (amount > 0)
    return <Notice tone="orange">{error({ code: 'unit_not_clear', details: { amount } })}</Notice>;
  return (
    <Button
      writes
      look="outline"
      icon="file-sign"
      title={t('units.clearance.issue')}
      onPress={async () => onIssued(await sendNow(building, 'post', path, {}))}
    />
  );
}

export function Clearances({ unit }) {
  const f = useFormat();
  const { t } = f;
  const { can } = useViewer();
  const query = useItems(usePaths().units(unit.id, 'clearances'));
  const [sheet, show] = useSheet();
  const open = (letter) => show(LetterSheet, { letter });
  const line = (letter) => (
    <Line
      key={letter.id}
      dense
      icon="file-check-outline"
      tone={letter.holds ? 'green' : 'grey'}
      title={f.code(letter.number)}
      caption={f.facts(f.day(letter.issuedOn), f.text(letter.issuedBy))}
      below={!letter.holds && <Chip tone="red" icon="cancel" title={t('units.clearance.void')} />}
      onPress={() => open(letter)}
    />
  );
  return (
    <Card title={t('units.clearance.title')} gap="sm">
      <Caption>{t('units.clearance.hint')}</Caption>
      <Loaded query={query}>{(letters) => letters.map(line)}</Loaded>
      {can('keepBooks') && <IssueButton unit={unit} onIssued={open} />}
      {sheet}
    </Card>
  );
}
