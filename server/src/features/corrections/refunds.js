import { randomUUID } from 'node:crypto';
import { isInstalment, leftOf, release, sumOf, takeSpare } from '@sullam/ledger';
import { saveLinks } from '../../books/coverage.js';
import { addEntry, voidEntry } from '../../books/entries.js';
import { readUnitBook } from '../../books/unit-books.js';
import { refuse } from '../../shared/refusals.js';
import { checkCashDay } from '../buildings/opening.js';
import { findUnit } from '../units/lookup.js';

async function logAndPresent(ctx, action, { covered, ...refund }) {
  const { unitId, amount } = refund;
  ctx.log(action, {
    unitId,
    label: (await findUnit(ctx, unitId)).label,
    amount,
    reason: ctx.body.reason,
  });
  return refund;
}

/** The credit must have been there on the refund's day, and must not have been used since. */
async function checkCredit({ store, body }, unit) {
  const [then] = await store.unitEffects.sums(
    { unitId: unit.id, date: { lte: body.date } },
    { of: ['effect'] },
  );
  const credit = Math.max(0, Math.min(unit.openingBalance + then.effect, unit.standing.balance));
  if (body.amount > credit) refuse('refund_too_large', { field: 'amount', amount: credit });
}

/** What spare money does not make up is taken off the charges that are not due yet, the last first. */
async function freeEnough(ctx, book, amount) {
  const lacking = amount - sumOf(book.money, leftOf);
  if (lacking <= 0) return;
  const notDue = book.debts.filter((debt) => debt.dueDate > ctx.today && !isInstalment(debt));
  const links = await ctx.store.coverage.find(
    { chargeId: notDue.map(({ chargeId }) => chargeId) },
    { order: ['seq'] },
  );
  const byDueDate = notDue.flatMap(({ chargeId }) =>
    links.filter((link) => link.chargeId === chargeId),
  );
  await saveLinks(ctx, release(byDueDate, lacking, ctx.today));
}

export async function refundCredit(ctx) {
  const refund = { id: randomUUID(), ...ctx.body };
  const { unit, book } = await readUnitBook(ctx, refund.unitId);
  await checkCredit(ctx, unit);
  await checkCashDay(ctx, refund.date);
  await freeEnough(ctx, book, refund.amount);
  const saved = await addEntry(ctx, 'refunds', refund);
  await saveLinks(ctx, takeSpare((await readUnitBook(ctx, unit.id)).book, refund));
  return logAndPresent(ctx, 'refund.recorded', saved);
}

export const voidRefund = async (ctx) =>
  logAndPresent(ctx, 'refund.voided', await voidEntry(ctx, 'refunds', ctx.params.refundId));
