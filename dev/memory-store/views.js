import { unpaidOf } from '@sullam/ledger';
import { keyBy, pick, sumBy } from 'es-toolkit';

const ENTRY = {
  kind: null,
  period: null,
  name: null,
  waived: null,
  status: null,
  receiptNo: null,
  reason: null,
  voidReason: null,
  recordedBy: null,
  early: false,
  chargeId: null,
  householdId: null,
};
const SHARED = [...Object.keys(ENTRY), 'buildingId', 'unitId', 'date', 'seq', 'id', 'amount'];

function unitEffects({ charges, coverage, payments, waivers, refunds }) {
  const entry = (row, type, effect, own) => ({
    ...ENTRY,
    ...pick(row, SHARED),
    type,
    effect: row.voidReason ? 0 : effect,
    ...own,
  });
  const early = coverage.filter(({ day, earlyUntil }) => earlyUntil && day < earlyUntil);
  const earlyOn = ({ id }) =>
    sumBy(early, ({ chargeId, amount }) => (chargeId === id ? amount : 0));
  const chargeOf = keyBy(charges, ({ id }) => id);
  return [
    ...charges.map((row) =>
      entry(row, 'charge', earlyOn(row) - row.amount, { date: row.dueDate, chargeId: row.id }),
    ),
    ...early.map(({ id, seq, chargeId, amount, day }) =>
      entry(chargeOf[chargeId], 'charge', -amount, {
        id,
        seq,
        amount: Math.abs(amount),
        date: day,
        waived: 0,
        early: true,
        chargeId,
      }),
    ),
    ...payments.map((row) =>
      entry(row, 'payment', row.status === 'confirmed' ? row.amount : 0, {
        kind: row.method,
        reason: row.rejectReason,
      }),
    ),
    ...waivers.map((row) => entry(row, 'waiver', row.amount)),
    ...refunds.map((row) => entry(row, 'refund', -row.amount)),
  ];
}

function unitEntries(data) {
  const chargeOf = keyBy(data.charges, ({ id }) => id);
  return unitEffects(data).map((entry) => {
    const {
      months = null,
      reading = null,
      ownersPay = null,
      ...own
    } = chargeOf[entry.chargeId] ?? {};
    const charge = entry.chargeId && {
      ...pick(own, ['kind', 'name', 'period', 'dueDate']),
      months,
    };
    return { ...entry, months, reading, ownersPay, charge };
  });
}

const openCharges = ({ charges }) =>
  charges.filter(unpaidOf).map((charge) => ({ ...charge, amount: unpaidOf(charge) }));

/** The rows of each of the database's views, from those of its tables. */
export const VIEWS = { unitEffects, unitEntries, openCharges };
