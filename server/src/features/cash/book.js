import { netFlow, periodOf, spanOf, sumOf } from '@sullam/ledger';
import { omit, partition } from 'es-toolkit';
import { cashAccountsOn } from '../../books/journal.js';
import { found } from '../../shared/refusals.js';
import { checkSeesCash } from './accounts.js';
import { describer } from './lines.js';

/** A month of one cash account, or of the whole fund, newest first, with the balance after each line. */
export async function showCashBook(ctx) {
  const { store, building, membership, viewer, query } = ctx;
  checkSeesCash(ctx);
  const {
    period = periodOf(ctx.today),
    cashAccountId = membership.cashAccountId,
    after,
    limit,
  } = query;
  found(viewer.seesCashAccount(cashAccountId));
  const [gte, lte] = spanOf(period);
  const touching = cashAccountId && { anyOf: [{ fromId: cashAccountId }, { toId: cashAccountId }] };
  const [cashAccounts, movements, describe] = await Promise.all([
    cashAccountsOn(ctx, lte),
    store.movements.find(
      { buildingId: building.id, day: { gte, lte }, ...touching },
      { order: ['day', 'seq'] },
    ),
    describer(ctx),
  ]);
  const shown = cashAccounts.filter(({ id }) => !cashAccountId || id === cashAccountId);
  found(shown.length);

  const closing = sumOf(shown, ({ balance }) => balance);
  // The opening fund comes first on its day, also after it has been corrected.
  const [openings, entries] = partition(movements, ({ source }) => source === 'opening');
  const effects = entries.map((movement) => netFlow([movement], cashAccountId));
  let balance = closing - netFlow(movements, cashAccountId);
  const lines = [...openings, ...entries].map(({ buildingId, ...movement }) => {
    const effect = netFlow([movement], cashAccountId);
    return { ...movement, effect, balance: (balance += effect) };
  });
  const items = await describe(lines.reverse().slice(after, after + limit));
  const isWhole = ({ source }) => viewer.can('readBooks') || source === 'payment';
  return {
    period,
    opening: closing - netFlow(entries, cashAccountId),
    moneyIn: sumOf(effects, (effect) => Math.max(0, effect)),
    moneyOut: sumOf(effects, (effect) => Math.max(0, -effect)),
    closing,
    items: items.map((line) => (isWhole(line) ? line : omit(line, ['name', 'note']))),
    next: after + limit < lines.length ? String(after + limit) : null,
  };
}
