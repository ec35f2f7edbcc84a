import { entryNote, entryTitle } from '../../../entities/entry/wording';
import { titleOf } from '../../../entities/unit/status';
import { readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';

export const statementDocument =
  (unit, range) =>
  async ({ f, paths, load }) => {
    const { t } = f;
    const { from, to, openingBalance, closingBalance, items } = await load(
      readOf(paths.units(unit.id, 'statement'), range),
    );
    const standing = (name, balance) => ({
      name,
      value: f.balance(balance, f.money),
      tone: balance < 0 ? 'red' : 'blue',
    });
    const amount = (title, width) => ({ title, width, align: 'end' });
    const entries = table({
      title: titleOf(f, unit),
      empty: t('ledger.noneInRange'),
      columns: [
        { title: t('common.date'), width: 19 },
        { title: t('ledger.entry'), width: 33 },
        amount(t('ledger.charged'), 14),
        amount(t('ledger.credited'), 14),
        amount(t('units.side.balance'), 20),
      ],
      rows: items.map((entry) => [
        f.day(entry.date),
        f.facts(entryTitle(f, entry), entryNote(f, entry)),
        entry.effect < 0 ? f.amount(entry.effect) : '',
        entry.effect > 0 ? f.amount(entry.effect) : '',
        f.balance(entry.balance),
      ]),
    });
    return {
      title: f.facts(t('ledger.statement'), f.unit(unit.label)),
      period: t('common.range', { from: f.day(from), to: f.day(to) }),
      blocks: [
        figures([
          standing(t('reports.term.openingBalance'), openingBalance),
          standing(t('reports.term.closingBalance'), closingBalance),
        ]),
        entries,
      ],
    };
  };
