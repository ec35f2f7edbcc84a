import assert from 'node:assert/strict';
import { isEqual, pick } from 'es-toolkit';
import { lookerOf } from './views.js';

const EDITABLE = [
  'amount',
  'note',
  'areaM2',
  'ownerName',
  'name',
  'howToPay',
  'total',
  'factor',
  'phone',
  'reserve',
];

const reallyDiffer = (now, { saw }, { conflicts }) =>
  Object.entries(conflicts).every(
    ([name, { theirs }]) => isEqual(theirs, now[name]) && !isEqual(theirs, saw[name]),
  );

/** For each reason that may be given: whether it is true of the books as they are. */
const IS_TRUE = {
  edit_conflict: reallyDiffer,
  changed_since: reallyDiffer,
  dues_conflict: ({ billed }, { sets }, { theirs, yours }) =>
    isEqual(theirs, billed) && isEqual(yours, sets.billed) && !isEqual(theirs, yours),
  already_voided: (now) => Boolean(now.voidReason) || now.version === null,
  payment_moved_on: (now, _, { status }) => now.status === status && status !== 'pending',
  refund_too_large: (now, { body }) => now.balance < body.amount,
  twins_settled: (now) => !now.isTwin,
  not_found: (now) => now.isGone,
  only_fee_plan: (now) => now.history.length === 1,
  collection_finished: (now) => now.finishedOn,
  period_closed: (now, { body }) => (body.date ?? now.date) <= now.closedThrough,
  meter_already_read: ({ items: [meter] }, { body }) =>
    meter.readings.some(({ unitId }) => unitId === body.readings[0].unitId),
  label_taken: (now, { body }) => now.items.some(({ label }) => label === body.units[0].label),
};

/** Looks at the books before and after each request, and fails on anything done twice or unseen. */
export function refereeOf(server, b) {
  const applied = new Map();
  const reasons = new Set();
  const logLength = async () => (await server.sql('SELECT FROM activity')).length;
  const look = lookerOf(server, b);

  function checkApplied({ kind, saw = {}, sets = {} }, before, after) {
    for (const name of Object.keys(saw))
      assert.ok(
        [saw, sets].some((known) => isEqual(known[name], before[name])),
        `${kind} undid an unseen ${name}`,
      );
    const names = [...(sets.isGone ? [] : EDITABLE), ...Object.keys(sets)];
    assert.deepEqual(pick(after, names), { ...pick(before, names), ...sets }, kind);
  }

  async function watch(entry, send) {
    const [before, logged] = await Promise.all([look(entry.target), logLength()]);
    const answer = await send();
    const { code, details } = answer.body.error ?? {};
    if (code || applied.has(entry.id))
      assert.equal(await logLength(), logged, `${entry.kind} left a trace`);
    else checkApplied(entry, before, await look(entry.target));
    if (code) {
      assert.ok(!applied.has(entry.id), `${entry.kind} was applied, and then refused`);
      assert.ok(IS_TRUE[code]?.(before, entry, details), `${code} is not true of ${entry.kind}`);
      reasons.add(code);
    } else applied.set(entry.id, entry);
    return answer;
  }
  return { watch, applied, reasons };
}
