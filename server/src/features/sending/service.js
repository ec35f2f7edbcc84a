import { addDays, addMonths, viewerOf } from '@sullam/ledger';
import { keyBy, partition, uniq } from 'es-toolkit';
import { readUnitBooks } from '../../books/unit-books.js';
import { wholeList } from '../../shared/paging.js';
import { presentPayment } from '../payments/reading.js';
import { allUnits } from '../units/lookup.js';
import { openChargesOf } from '../units/reading.js';

// Older than this, a receipt is no news to its payer.
const RECEIPT_DAYS = 14;
const RECEIPTS_AT_ONCE = 200;
const OLDEST_FIRST = { order: ['date', 'seq'] };

const idsOf = (rows) => rows.map(({ id }) => id);

const recentIn = ({ building, today }) => ({
  buildingId: building.id,
  status: 'confirmed',
  date: { gte: addDays(today, -RECEIPT_DAYS) },
});

/** The receipts still to pass on, and those opened today. Whoever entered their own needs none. */
async function receiptQueue({ store, building, today }) {
  const own = { buildingId: building.id };
  const recent = recentIn({ building, today });
  const [payments, marks, members] = await Promise.all([
    store.payments.find(recent, {
      ...OLDEST_FIRST,
      fields: ['id', 'unitId', 'householdId', 'date', 'recordedBy'],
    }),
    store.openedMessages.find({ ...own, kind: 'receipt', day: recent.date }),
    store.memberships.find(own, { fields: ['userId', 'unitIds', 'households'] }),
  ]);
  const markOf = keyBy(marks, ({ ref }) => ref);
  const memberOf = keyBy(members, ({ userId }) => userId);
  const isWaiting = (mark) => !mark || (mark.day === today && !mark.skipped);
  function isOwn({ unitId, householdId, recordedBy }) {
    const viewer = memberOf[recordedBy] && viewerOf(memberOf[recordedBy], building);
    return viewer?.holds(unitId) && viewer.householdIn(unitId) === householdId;
  }
  return payments
    .filter((payment) => !isOwn(payment) && isWaiting(markOf[payment.id]))
    .map(({ id, date }) => ({ id, date, isOpened: id in markOf }));
}

export async function showSending(ctx) {
  const { store, building, today } = ctx;
  const own = { buildingId: building.id };
  const [receipts, rounds, invites, reminders] = await Promise.all([
    receiptQueue(ctx),
    store.payments.sums(recentIn(ctx), { by: ['date'] }),
    store.invites.find({ ...own, usedBy: null }, { fields: ['id'] }),
    store.openedMessages.find({ ...own, kind: 'reminder', day: recentIn(ctx).date }),
  ]);
  const refs = [...idsOf(receipts), ...idsOf(invites), addMonths(today, -1)];
  const marks = await store.openedMessages.find({ ...own, ref: refs });
  return {
    receipts: receipts.map(({ id, date }) => ({ id, date })),
    rounds: rounds
      .map(({ date }) => date)
      .sort()
      .reverse(),
    marks: Object.fromEntries(
      [...marks, ...reminders].map(({ ref, day, skipped }) => [ref, { day, skipped }]),
    ),
  };
}

export async function listQueuedReceipts(ctx) {
  const [opened, waiting] = partition(await receiptQueue(ctx), ({ isOpened }) => isOpened);
  const id = idsOf([...waiting, ...opened]).slice(0, RECEIPTS_AT_ONCE);
  const payments = await ctx.store.payments.find({ id }, OLDEST_FIRST);
  return wholeList(payments.map((payment) => presentPayment(ctx, payment)));
}

export async function listDebts(ctx) {
  const books = await readUnitBooks(ctx, idsOf(await allUnits(ctx, ['id'])));
  const debtOf = (own) => ({
    unitId: own.unit.id,
    balance: own.unit.standing.balance,
    open: openChargesOf(ctx, own),
  });
  return wholeList(books.map(debtOf).filter(({ open }) => open.length > 0));
}

export async function saveMarks({ store, building, today }, kind, refs, skipped = false) {
  const own = { buildingId: building.id };
  await store.openedMessages.remove({ ...own, ref: refs });
  await store.openedMessages.insertMany(
    uniq(refs).map((ref) => ({ ...own, ref, kind, day: today, skipped })),
  );
}

const TABLE_OF = { receipt: 'payments', invite: 'invites' };

export async function markMessages(ctx) {
  const { store, building } = ctx;
  const { kind, refs, skipped } = ctx.body;
  const own = { buildingId: building.id };
  // An invite may have been revoked meanwhile, which is no reason to refuse.
  const known = TABLE_OF[kind]
    ? idsOf(await store[TABLE_OF[kind]].find({ ...own, id: refs }, { fields: ['id'] }))
    : refs;
  await saveMarks(ctx, kind, known, skipped);
  // A second treasurer's list follows, but the log would drown in these.
  ctx.change({ revision: building.revision + 1 });
  ctx.wake([building.id]);
  return {};
}
