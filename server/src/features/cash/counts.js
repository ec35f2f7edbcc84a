import { randomUUID } from 'node:crypto';
import { LIMITS } from '@sullam/ledger';
import { cashAccountsOn } from '../../books/journal.js';
import { checkSeen } from '../../shared/changes.js';
import { found, refuse } from '../../shared/refusals.js';
import { wordingFor } from '../../wording/index.js';
import { checkCashDay } from '../buildings/opening.js';
import { spend } from '../expenses/service.js';
import { earn } from '../incomes/service.js';

/** Compares what was counted with the books at the end of that day, and records the difference. */
export async function countCash(ctx) {
  const { id = randomUUID(), counted, date, note } = ctx.body;
  const { cashAccountId } = ctx.params;
  const cashAccount = found(
    (await cashAccountsOn(ctx, date)).find((one) => one.id === cashAccountId),
  );
  await checkCashDay(ctx, date);
  checkSeen({ balance: cashAccount.balance }, ctx.body);
  const difference = counted - cashAccount.balance;
  const entry = { id, amount: Math.abs(difference), date, note, cashAccountId };
  if (entry.amount > LIMITS.amount) refuse('total_too_large');

  ctx.log('cashAccount.counted', { amount: counted });
  if (difference < 0) await spend(ctx, { ...entry, category: 'shortage' });
  if (difference > 0)
    await earn(ctx, {
      ...entry,
      category: 'surplus',
      source: (await wordingFor(ctx)).terms.surplus,
    });
  if (!(cashAccount.countedOn > date))
    await ctx.store.cashAccounts.update({ id: cashAccountId }, { countedOn: date });
  return { id, cashAccountId, date, counted, difference };
}
