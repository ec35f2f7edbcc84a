import { isPerson } from '@sullam/ledger';
import { cashBookParams } from '../../../entities/cash/hooks';
import { whereItIsTable } from '../../../entities/cash/print';
import { accountTitle } from '../../../entities/cash/wording';
import { pagesOf, readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';
import { amountColumns } from '../../../shared/print/columns';
import { balanceWords, describeLine } from './wording';

export const cashBookDocument =
  (period, account) =>
  async ({ f, building, paths, load }) => {
    const { t } = f;
    const [{ pages }, { items: accounts }, report] = await Promise.all([
      load(pagesOf(paths.cashBook, cashBookParams(period, account?.id))),
      load(readOf(paths.cashAccounts())),
      !account && load(readOf(paths.reports(period))),
    ]);
    const [{ opening, moneyIn, moneyOut, closing }] = pages;
    const balance = (value) => balanceWords(f, value, account);
    const headline = account && isPerson(account) ? balance : f.money;
    function row(line) {
      const { title, caption } = describeLine(f, line, { building, accounts, account });
      const amount = f.amount(line.amount);
      return [
        f.date(line.day, 'd MMMM'),
        f.facts(title, line.effect === 0 && amount, caption),
        line.effect > 0 ? amount : '',
        line.effect < 0 ? amount : '',
        balance(line.balance),
      ];
    }
    const lines = pages
      .flatMap(({ items }) => items)
      .filter(({ source }) => source !== 'opening')
      .reverse();
    return {
      title: t('cash.book'),
      period: f.facts(f.month(period), account && accountTitle(f, account)),
      blocks: [
        figures([
          { name: t('cash.broughtForward'), value: headline(opening), tone: 'grey' },
          { name: t('reports.moneyIn'), value: f.money(moneyIn), tone: 'green' },
          { name: t('reports.moneyOut'), value: f.money(moneyOut), tone: 'orange' },
          { name: t('reports.term.closingBalance'), value: headline(closing), tone: 'blue' },
        ]),
        report && whereItIsTable(f, report, { namesPeople: true }),
        table({
          title: t('cash.movements'),
          columns: [
            { title: t('common.date'), width: 15 },
            { title: t('reports.details'), width: 40 },
            ...amountColumns([t('cash.in'), t('cash.out'), t('cash.balance')], 45),
          ],
          rows: [['', t('cash.broughtForward'), '', '', balance(opening)], ...lines.map(row)],
          totals: [
            [t('common.total'), '', f.amount(moneyIn), f.amount(moneyOut), balance(closing)],
          ],
        }),
      ],
    };
  };
