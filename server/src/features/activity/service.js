import { compact, keyBy, omit, uniq } from 'es-toolkit';
import { LATEST_FIRST, pageOf } from '../../shared/paging.js';

const fields = ['seq', 'actorId', 'at', 'action', 'reason', 'details'];
const LINES_BACK = 20;
const CLASHES = [
  'already_voided',
  'changed_since',
  'collection_finished',
  'dues_conflict',
  'edit_conflict',
  'payment_moved_on',
  'rule_stopped',
  'twins_settled',
];

/** Names are looked up, never logged, so that deleting an account takes them out of the log too. */
async function withNames(store, rows) {
  const userIds = uniq(compact(rows.flatMap((row) => [row.actorId, row.details.userId])));
  const users = keyBy(
    await store.users.find({ id: userIds }, { fields: ['id', 'displayName'] }),
    ({ id }) => id,
  );
  const nameOf = (id) => users[id]?.displayName ?? null;
  return rows.map((row) => ({
    ...row,
    actorName: nameOf(row.actorId),
    memberName: nameOf(row.details.userId),
  }));
}

function withoutContacts(line) {
  const { before, after } = line.details;
  if (!after || !('phone' in after)) return line;
  const changes = { before: omit(before, ['phone']), after: omit(after, ['phone']) };
  return { ...line, details: { ...line.details, ...changes } };
}

export async function listActivity({ store, building, viewer, query }) {
  const page = await pageOf(
    (options) => store.activity.find({ buildingId: building.id }, { ...options, fields }),
    LATEST_FIRST,
    query,
  );
  const lines = viewer.can('manageMembers') ? page.items : page.items.map(withoutContacts);
  return { ...page, items: await withNames(store, lines) };
}

function accountsFor(line, { conflicts, reason }) {
  const { after = {}, version } = line.details;
  if (!conflicts) return !reason || reason === line.reason;
  if (conflicts.version) return !version || version === conflicts.version.theirs;
  return Object.keys(conflicts).some((name) => name in after);
}

/** Adds to a clash, as `by`, the line of the log that it ran into. */
export async function explainClash({ store, building, viewer, subject }, { code, details }) {
  if (!CLASHES.includes(code) || !viewer?.can('readBooks')) return;
  const { period, paymentId } = details;
  const lines = await store.activity.find(
    { buildingId: building.id, subject: period ?? paymentId ?? subject },
    { ...LATEST_FIRST, limit: LINES_BACK, fields },
  );
  const line = lines.find((one) => accountsFor(one, details));
  if (line) [details.by] = await withNames(store, [line]);
}
