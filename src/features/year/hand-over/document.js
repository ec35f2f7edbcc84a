import { isPerson } from '@sullam/ledger';
import { accountTitle } from '../../../entities/cash/wording';
import { owedFigures, repairsTable } from '../../../entities/report/print';
import { signedAmount } from '../../../entities/report/wording';
import { attached, paragraph, table } from '../../../shared/print/blocks';
import { amountColumn } from '../../../shared/print/columns';
import { signatures } from '../../../shared/print/signatures';
import { differenceWords, factsOf, statusWords } from './wording';

function accountRow(f, account, index) {
  const { balance, difference } = account;
  const isOwed = balance < 0;
  return [
    isOwed ? '−' : index > 0 ? '+' : '',
    accountTitle(f, account),
    isPerson(account)
      ? f.t(isOwed ? 'cash.owedNow' : 'cash.heldNow')
      : differenceWords(f, difference),
    f.amount(balance),
  ];
}

export const handoverDocument =
  (record) =>
  ({ f }) => ({
    title: f.t('handover.record'),
    period: f.day(record.date),
    blocks: [
      table({ columns: [{ width: 35 }, { width: 65 }], rows: factsOf(f, record) }),
      table({
        title: f.t('cash.where'),
        columns: [
          { title: '', width: 5, align: 'center' },
          { title: f.t('cash.account'), width: 37 },
          { title: f.t('reports.details'), width: 34 },
          amountColumn(f, 24),
        ],
        rows: record.cashAccounts.map((account, index) => accountRow(f, account, index)),
        totals: [['=', f.t('home.fund'), '', signedAmount(f, record.fundBalance)]],
      }),
      owedFigures(f, record, record.date),
      table({
        title: f.t('handover.balances'),
        empty: f.t('reports.noArrears'),
        columns: [
          { title: f.t('units.unit'), width: 24 },
          { title: f.t('units.column.ownerName'), width: 52 },
          amountColumn(f, 24),
        ],
        rows: record.units.map(({ label, ownerName, balance }) => [
          f.unit(label),
          f.text(ownerName),
          f.balance(balance),
        ]),
      }),
      repairsTable(f, f.t('handover.repairs'), record.repairs),
      attached(paragraph(f.t('handover.declaration'))),
      signatures([
        [f.t('handover.from'), f.text(record.treasurerName)],
        [f.t('handover.to'), f.text(record.successorName), statusWords(f, record)],
      ]),
    ],
  });
