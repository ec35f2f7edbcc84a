import { closedThrough, isListed, isPerson, owedToPeople, totalsOf } from '@sullam/ledger';
import { keyBy, pick } from 'es-toolkit';
import { cashAccountsOf } from '../../books/journal.js';
import { refuse } from '../../shared/refusals.js';
import { countCash } from '../cash/counts.js';
import { lastReceiptNo } from '../receipts/last-number.js';
import { repairsOn } from '../reports/repairs.js';
import { allUnits } from '../units/lookup.js';

/** Counts the request's accounts, which must include every box, bank and wallet in use. */
export async function countEveryAccount(ctx) {
  const given = ctx.body.counts;
  const named = new Set(given.map(({ cashAccountId }) => cashAccountId));
  const places = (await cashAccountsOf(ctx)).filter((one) => isListed(one) && !isPerson(one));
  if (named.size < given.length || places.some(({ id }) => !named.has(id))) refuse('count_missing');
  const counts = [];
  for (const { cashAccountId, ...count } of given) {
    const body = { ...count, date: ctx.today };
    counts.push(await countCash({ ...ctx, params: { cashAccountId }, body }));
  }
  return keyBy(counts, ({ cashAccountId }) => cashAccountId);
}

/** The books as they stand after these `counts`. */
export async function figuresToHandOver(ctx, counts) {
  const { building } = ctx;
  const [cashAccounts, units, repairs, receiptNo] = await Promise.all([
    cashAccountsOf(ctx),
    allUnits(ctx, ['label', 'ownerName', 'standing']),
    repairsOn(ctx, { finishedOn: null }, ctx.today),
    lastReceiptNo(ctx),
  ]);
  return {
    fundBalance: building.fundBalance,
    cashAccounts: cashAccounts
      .filter(({ id, balance }) => counts[id] || balance !== 0)
      .map((one) => ({
        ...pick(one, ['id', 'name', 'kind', 'balance']),
        difference: counts[one.id]?.difference ?? null,
      })),
    owedToPeople: owedToPeople(cashAccounts),
    ...pick(totalsOf(units.map(({ standing }) => standing)), ['totalArrears', 'totalCredit']),
    units: units
      .map(({ standing, ...unit }) => ({ ...unit, balance: standing.balance }))
      .filter(({ balance }) => balance !== 0),
    repairs,
    lastReceiptNo: receiptNo,
    pendingCount: building.pendingCount,
    closedThrough: closedThrough(building),
  };
}
