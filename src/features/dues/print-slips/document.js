import { accountsThrough, coverage, leftOf, sumOf, withNumbersInOrder } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { coverageWords } from '../../../entities/charge/wording';
import { payerWords } from '../../../entities/unit/PayerField';
import { cachedItems, readOf } from '../../../shared/api/reads';
import { paragraph } from '../../../shared/print/blocks';
import { slips } from '../../../shared/print/slips';

/** A slip for each owner and tenant who has anything left to pay through this billed `month`. */
export const duesSlipsDocument =
  (month, today) =>
  async ({ f, building, paths, load }) => {
    const { t } = f;
    const [debts] = await Promise.all(
      [paths.sending('debts'), paths.units()].map((path) => load(readOf(path))),
    );
    const debtOf = keyBy(debts.items, ({ unitId }) => unitId);
    // As the screens have them, so that nobody is asked for money that waits to sync.
    const units = cachedItems(paths.units())
      .filter(({ id, archived }) => debtOf[id] && !archived)
      .map((unit) => ({ ...unit, open: debtOf[unit.id].open }));

    function slipOf(unit, account) {
      const amount = sumOf(account.open, leftOf);
      const dues = account.open.find(
        ({ kind, period }) => kind === 'dues' && period === month.period,
      );
      return {
        title: f.facts(
          f.unit(unit.label),
          unit.tenants ? payerWords(f, account) : f.text(account.name),
        ),
        figure: f.money(amount),
        caption: f.text(building.name),
        facts: [
          [t('receipts.covers'), coverageWords(f, coverage(account.open, amount))],
          [t('sending.slipDue', { month: f.cycleName(month) }), dues && f.day(dues.dueDate)],
          [t('building.howToPay'), f.text(withNumbersInOrder(building.howToPay))],
        ].filter(([, value]) => value),
      };
    }
    const blocks = await slips(
      units.flatMap((unit) =>
        accountsThrough(unit, month.period, today).map((account) => slipOf(unit, account)),
      ),
    );
    return {
      title: t('sending.duesSlips'),
      period: f.cycle(month),
      blocks: blocks.length > 0 ? blocks : [paragraph(t('sending.noSlips'))],
    };
  };
