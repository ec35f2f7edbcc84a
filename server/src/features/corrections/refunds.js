import { randomUUID } from 'node:crypto';
import {
  holdsCredit,
  householdOn,
  isTenancy,
  leftOf,
  release,
  standingFor,
  sumOf,
  takeSpare,
  withMoneyOf,
} from '@sullam/ledger';
import { saveLinks } from '../../books/coverage.js';
import { addEntry, voidEntry } from '../../books/entries.js';
import { readUnitBook } from '../../books/unit-books.js';
import { found, refuse } from '../../shared/refusals.js';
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

/** The household's links to the charges that are not due yet, in the order of their due dates. */
async function linksAhead({ store, today }, book, household) {
  const notDue = book.debts.filter((debt) => holdsCredit(debt, today));
  const all = await store.coverage.find(
    { chargeId: notDue.map(({ chargeId }) => chargeId) },
    { order: ['seq'] },
  );
  const { links } = withMoneyOf({ ...book, links: all }, household);
  return notDue.flatMap(({ chargeId }) => links.filter((link) => link.chargeId === chargeId));
}

/** The credit must have been there on the refund's day, and must not have been used since. */
async function creditOf({ store, body }, unit, household) {
  const until = { unitId: unit.id, date: { lte: body.date } };
  const { balance } = standingFor(unit.standing, household.id);
  if (isTenancy(household) && !(household.inherits && household.state === 'present')) {
    const [paid] = await store.payments.sums({
      ...until,
      householdId: household.id,
      status: 'confirmed',
    });
    return Math.min(balance, paid.amount);
  }
  const [then] = await store.unitEffects.sums(until, { of: ['effect'] });
  return Math.min(balance, unit.openingBalance + then.effect);
}

/** Whose money it is, unless the admin says: the tenant's if they have credit, or else the owner's. */
function receiverOf({ body, today }, unit, { households }) {
  if (body.householdId) return found(households.find(({ id }) => id === body.householdId));
  const tenant = householdOn(households, 'tenant', today);
  return tenant && standingFor(unit.standing, tenant.id).balance > 0
    ? tenant
    : householdOn(households, 'owner', today);
}

export async function refundCredit(ctx) {
  const { unit, book } = await readUnitBook(ctx, ctx.body.unitId);
  const household = receiverOf(ctx, unit, book);
  const refund = { id: randomUUID(), ...ctx.body, householdId: household.id };
  const spare = sumOf(withMoneyOf(book, household).money, leftOf);
  const ahead = await linksAhead(ctx, book, household);
  const most = Math.max(0, Math.min(await creditOf(ctx, unit, household), spare + sumOf(ahead)));
  if (refund.amount > most) refuse('refund_too_large', { field: 'amount', amount: most });
  await checkCashDay(ctx, refund.date);

  await saveLinks(ctx, release(ahead, refund.amount - spare, ctx.today));
  const saved = await addEntry(ctx, 'refunds', refund);
  await saveLinks(
    ctx,
    takeSpare(withMoneyOf((await readUnitBook(ctx, unit.id)).book, household), refund),
  );
  return logAndPresent(ctx, 'refund.recorded', saved);
}

export const voidRefund = async (ctx) =>
  logAndPresent(ctx, 'refund.voided', await voidEntry(ctx, 'refunds', ctx.params.refundId));
