import { randomUUID } from 'node:crypto';
import { householdOn, leftOf, openDebts, receiptNumber, sumOf } from '@sullam/ledger';
import { compact, partition, pick, uniq } from 'es-toolkit';
import { readUnitBook } from '../../books/unit-books.js';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findByToken, newVerifyToken } from '../receipts/token.js';

const present = ({ settings }, { id, unitId, number, letter, verifyToken }) => ({
  id,
  unitId,
  number,
  ...letter,
  verifyUrl: `${settings.publicUrl}/clearances/verify?number=${number}&token=${verifyToken}`,
});

async function stillHolds({ store }, { paymentIds, waiverIds }) {
  const voidReason = { isSet: true };
  return (
    (await store.payments.count({ id: paymentIds, voidReason })) +
      (await store.waivers.count({ id: waiverIds, voidReason })) ===
    0
  );
}

/** The payments and waivers without which something due would be open. */
async function entriesBehind({ store, today }, { unitId, debts }) {
  const notDue = new Set(
    debts.filter(({ dueDate }) => dueDate > today).map(({ chargeId }) => chargeId),
  );
  const links = await store.coverage.sums({ unitId }, { by: ['paymentId', 'chargeId'] });
  const waivers = await store.waivers.find({ unitId, voidReason: null, date: { lte: today } });
  return {
    paymentIds: uniq(
      compact(
        links
          .filter(({ chargeId, amount }) => amount > 0 && !notDue.has(chargeId))
          .map(({ paymentId }) => paymentId),
      ),
    ),
    waiverIds: waivers.map(({ id }) => id),
  };
}

export async function issueClearance(ctx) {
  const { store, building, user, today } = ctx;
  const { unit, book } = await readUnitBook(ctx, ctx.params.unitId);
  const [due, notDue] = partition(openDebts(book), ({ dueDate }) => dueDate <= today);
  if (due.length > 0) refuse('unit_not_clear', { amount: sumOf(due, leftOf) });
  building.clearanceCount += 1;
  const clearance = await store.clearances.insert({
    id: ctx.body.id ?? randomUUID(),
    buildingId: building.id,
    unitId: unit.id,
    number: receiptNumber(today, building.clearanceCount, 'C'),
    verifyToken: newVerifyToken(),
    letter: {
      issuedOn: today,
      issuedBy: user.displayName,
      buildingName: building.name,
      unitLabel: unit.label,
      ownerName: unit.ownerName,
      tenantName: householdOn(book.households, 'tenant', today)?.name ?? null,
      notDue: notDue.map((debt) =>
        pick(debt, ['kind', 'name', 'period', 'months', 'dueDate', 'left']),
      ),
      spare: unit.standing.spare,
    },
    ...(await entriesBehind(ctx, book)),
  });
  ctx.log('clearance.issued', { unitId: unit.id, label: unit.label, receiptNo: clearance.number });
  return { ...present(ctx, clearance), holds: true };
}

export async function listClearances(ctx) {
  const rows = await ctx.store.clearances.find(
    { buildingId: ctx.building.id, unitId: ctx.params.unitId },
    LATEST_FIRST,
  );
  return wholeList(
    await Promise.all(
      rows.map(async (row) => ({ ...present(ctx, row), holds: await stillHolds(ctx, row) })),
    ),
  );
}

export async function checkClearance(ctx) {
  const { number, token } = ctx.query;
  const clearance = await findByToken(ctx.store.clearances, token);
  if (!clearance || clearance.number !== number) return { result: 'invalid' };
  const { buildingName, unitLabel, issuedBy, issuedOn } = clearance.letter;
  const result = (await stillHolds(ctx, clearance)) ? 'valid' : 'voided';
  return {
    result,
    number,
    buildingId: clearance.buildingId,
    buildingName,
    unitLabel,
    issuedBy,
    date: issuedOn,
  };
}
