import { sumOf, viewerOf } from '@sullam/ledger';
import { entryNote, entryTitle } from '../../../entities/entry/wording';
import { titleOf } from '../../../entities/unit/status';
import { readOf } from '../../../shared/api/reads';
import { figures, table } from '../../../shared/print/blocks';

const SHORT_AMOUNT = 7;

/** A column for what was charged, one for what was paid, and one for waivers if there are any. */
function entriesTable(f, entries, { title, withBalance }) {
  const { t } = f;
  const sideOf = ({ type, effect }) =>
    type === 'waiver' ? 'waived' : effect < 0 ? 'charged' : 'paid';
  const sides = ['charged', 'paid', 'waived'].filter(
    (side) => (withBalance && side !== 'waived') || entries.some((entry) => sideOf(entry) === side),
  );
  const width = entries.some(({ effect }) => f.amount(effect).length > SHORT_AMOUNT) ? 14 : 11;
  const amounts = [
    ...sides.map((side) => ({ title: t(`ledger.side.${side}`), width, align: 'end' })),
    ...(withBalance ? [{ title: t('units.side.balance'), width: width + 6, align: 'end' }] : []),
  ];
  return table({
    title,
    empty: t('ledger.noneInRange'),
    columns: [
      { title: t('common.date'), width: 19 },
      { title: t('ledger.entry'), width: 81 - sumOf(amounts, ({ width }) => width) },
      ...amounts,
    ],
    rows: entries.map((entry) => [
      f.day(entry.date),
      f.facts(entryTitle(f, entry), entryNote(f, entry)),
      ...sides.map((side) =>
        entry.effect && sideOf(entry) === side ? f.amount(entry.effect) : '',
      ),
      ...(withBalance ? [f.balance(entry.balance)] : []),
    ]),
  });
}

const openingTable = (f, months) =>
  table({
    title: f.t('ledger.openingMonths'),
    columns: [
      { title: f.t('common.month'), width: 70 },
      { title: f.t('ledger.side.charged'), width: 30, align: 'end' },
    ],
    rows: months.map(({ period, amount }) => [f.month(period), f.amount(amount)]),
  });

export const statementDocument =
  (unit, range) =>
  async ({ f, building, paths, load }) => {
    const { t } = f;
    const statement = await load(readOf(paths.units(unit.id, 'statement'), range));
    const { from, to, items, notDue = [], openingMonths = [] } = statement;
    const standing = (name) => ({
      name: t(`reports.term.${name}`),
      value: f.balance(statement[name], f.money),
      tone: statement[name] < 0 ? 'red' : 'blue',
    });
    const whose = viewerOf(building, building).viewCutTo(unit.id)
      ? f.facts(f.unit(unit.label), t('ledger.tenantsOwn'))
      : titleOf(f, unit);
    const toCome = sumOf(notDue, ({ effect }) => -effect);
    return {
      title: f.facts(t('ledger.statement'), f.unit(unit.label)),
      period: t('common.range', { from: f.day(from), to: f.day(to) }),
      blocks: [
        figures([
          standing('openingBalance'),
          standing('closingBalance'),
          ...(toCome > 0
            ? [{ name: t('ledger.billedNotDue'), value: f.money(toCome), tone: 'orange' }]
            : []),
        ]),
        entriesTable(f, items, { title: whose, withBalance: true }),
        toCome > 0 && entriesTable(f, notDue, { title: t('ledger.billedNotDue') }),
        openingMonths.length > 0 && openingTable(f, openingMonths),
      ],
    };
  };
