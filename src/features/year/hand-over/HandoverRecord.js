import { isPerson } from '@sullam/ledger';
import { AccountLine } from '../../../entities/cash/AccountLine';
import { DocumentButtons } from '../../../entities/document/DocumentSheet';
import { signedAmount } from '../../../entities/report/wording';
import { useFormat } from '../../../shared/i18n';
import { Caption, Card, Chip, Fact, Line, Money, Row, RowsCard } from '../../../shared/ui';
import { handoverDocument } from './document';
import { differenceWords, factsOf, statusWords } from './wording';

const TONES = { offered: 'orange', accepted: 'green' };

export function HandoverRecord({ record }) {
  const f = useFormat();
  const { t, money } = f;
  return (
    <>
      <Card gap="xs">
        <Row spread wrap gap="xxs">
          <Caption>{t('home.fund')}</Caption>
          <Chip tone={TONES[record.status]} title={statusWords(f, record)} />
        </Row>
        <Money variant="display" value={record.fundBalance} />
        <DocumentButtons document={handoverDocument(record)} />
      </Card>
      <RowsCard>
        {factsOf(f, record).map(([name, value]) => (
          <Fact key={name} name={name}>
            {value}
          </Fact>
        ))}
      </RowsCard>
      <RowsCard title={t('cash.where')}>
        {record.cashAccounts.map((account) => (
          <AccountLine
            key={account.id}
            account={account}
            {...(!isPerson(account) && { caption: differenceWords(f, account.difference) })}
          />
        ))}
      </RowsCard>
      <RowsCard>
        <Fact name={t('home.arrears')}>{money(record.totalArrears)}</Fact>
        <Fact name={t('home.credit')}>{money(record.totalCredit)}</Fact>
        <Fact name={t('cash.owedNow')}>{money(record.owedToPeople)}</Fact>
      </RowsCard>
      {record.repairs.length > 0 && (
        <RowsCard title={t('handover.repairs')}>
          {record.repairs.map(({ id, name, collected, spent }) => (
            <Line
              key={id}
              icon="wrench-outline"
              tone="pink"
              title={f.text(name)}
              caption={`${t('repairs.inHand')}: ${signedAmount(f, collected - spent)}`}
            />
          ))}
        </RowsCard>
      )}
    </>
  );
}
