import { sortBy } from 'es-toolkit';
import { facts } from './released.js';

const { cairo, kuwait } = facts.buildings;

/** Unit 3's advance covers June's instalment, which now counts as due and is no credit. */
export const PAID_EARLY = 30_000;

const UNITS = {
  // "Covers N months" now counts recurring charges too.
  [cairo.ids[3]]: (unit) => ({
    ...unit,
    balance: unit.balance - PAID_EARLY,
    caption: { kind: 'covers', count: 8 },
  }),
  [kuwait.ids[3]]: (unit) => ({ ...unit, caption: { kind: 'covers', count: 11 } }),
  // A refund whose payment was voided is owed as that, from its own day, and not as an opening debt.
  [cairo.ids[7]]: (unit) => ({
    ...unit,
    caption: { kind: 'refundOwed' },
    since: '2027-03-15',
    ages: [0, 50_000, 0, 0],
    ...(unit.open && { open: [{ kind: 'refund', left: 50_000 }] }),
  }),
};
const unitNow = (unit) => UNITS[unit.id]?.(unit) ?? unit;

function cairosNotebookNow(notebook) {
  const { months, rows } = structuredClone(notebook);
  Object.assign(rows[6], {
    earlier: 0,
    left: Array(12).fill(0).with(2, 50_000),
    states: rows[6].states.with(2, 'owed'),
  });
  months[2].charges.push({ kind: 'refund', amount: 50_000 });
  months[2].expected += 50_000;
  return { months, rows };
}

/** The transfers pending for unit 2 are its owner's, so they no longer show as the tenant's. */
export function forTenantNow(answer) {
  const own = (unit) => (unit.pending ? { ...unit, pending: 0, caption: { kind: 'since' } } : unit);
  const lists = ['myUnits', 'items'].filter((name) => answer[name]);
  return {
    ...own(answer),
    ...Object.fromEntries(lists.map((name) => [name, answer[name].map(own)])),
  };
}

/** What release 1.0.0 answered, with the changes that the changelog lists. */
export function expectedNow(path, then) {
  // Unit 8 has never been billed, and no longer counts as paid.
  const answer =
    path.includes(cairo.id) && then.statusCounts
      ? { ...then, statusCounts: { ...then.statusCounts, paid: 1, unbilled: 1 } }
      : then;
  if (path.endsWith('/units')) return { items: answer.items.map(unitNow) };
  if (path.includes(`${cairo.id}/notebook`)) return cairosNotebookNow(answer);
  if (path.includes(`${cairo.ids[3]}/statement`))
    return { closingBalance: answer.closingBalance - PAID_EARLY };
  if (path.includes(`${cairo.ids[3]}/ledger`))
    return { items: answer.items.map(({ effect, balance, ...entry }) => entry) };
  if (answer.totalCredit === 546_915)
    return { ...answer, totalCredit: answer.totalCredit - PAID_EARLY };
  return unitNow(answer);
}

/** Without the rows that only show when an instalment was paid, and in an order where it had none. */
export function comparable(path, answer) {
  if (path.includes('/ledger')) return { items: answer.items.filter(({ early }) => !early) };
  if (!path.includes('/notebook')) return answer;
  return {
    ...answer,
    months: answer.months.map((month) => ({
      ...month,
      charges: sortBy(month.charges, ['kind', 'name']),
    })),
  };
}
