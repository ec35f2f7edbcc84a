import { accountOf, coverage, leftOf, lessCovered, sumOf, usualPayerOf } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { coverageWords } from '../../../entities/charge/wording';
import { readOf } from '../../../shared/api/reads';
import { paragraph } from '../../../shared/print/blocks';
import { slips } from '../../../shared/print/slips';

/** A slip for the door of each occupant who has anything left to pay through this billed `month`. */
export const duesSlipsDocument =
  (month, today) =>
  async ({ f, building, paths, load }) => {
    const { t } = f;
    const [units, debts] = await Promise.all(
      [paths.units(), paths.sending('debts')].map((path) => load(readOf(path))),
    );
    const debtOf = keyBy(debts.items, ({ unitId }) => unitId);

    function slipOf(unit) {
      const account = accountOf({ ...unit, open: debtOf[unit.id]?.open ?? [] }, usualPayerOf(unit), today);
      const open = lessCovered(account.open, account.pending).filter(
        (debt) => leftOf(debt) && !(debt.period > month.period),
      );
      if (unit.archived || open.length === 0) return [];
      const amount = sumOf(open, leftOf);
      return {
        title: f.facts(f.unit(unit.label), f.text(account.name)),
        figure: f.money(amount),
        caption: f.text(building.name),
        facts: [
          [t('receipts.covers'), coverageWords(f, coverage(open, amount))],
          [t('sending.slipDue', { month: f.cycleName(month) }), f.day(month.dueDate)],
          [t('building.howToPay'), f.text(building.howToPay)],
        ].filter(([, value]) => value),
      };
    }
    const blocks = await slips(units.items.flatMap(slipOf));
    return {
      title: t('sending.duesSlips'),
      period: f.cycle(month),
      blocks: blocks.length > 0 ? blocks : [paragraph(t('sending.noSlips'))],
    };
  };
