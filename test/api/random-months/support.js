import assert from 'node:assert/strict';

export const because = { reason: 'A slip' };

/** Sends a write that the model says must or must not go through, and gives its answer if it did. */
export async function attempt(client, allowed, path, body, method = 'POST') {
  const answer = await client.call(method, path, body);
  assert.equal(
    Math.floor(answer.status / 100),
    allowed ? 2 : 4,
    `${path} ${JSON.stringify(answer.body)}`,
  );
  return allowed && answer.body;
}

/** Whether a repair is finished, so that its cost cannot change. */
export const isSettled = (repair) => Boolean(repair?.credits) && !repair.voided;

/** The operation that voids one row of a kind, and with it its `pair` and the charges that came from either. */
export const voiding =
  (kind) =>
  async ({ b, model, any }) => {
    const row = any(model[kind]);
    if (!row) return;
    const allowed = !row.voided && !row.pending && !isSettled(row.repair);
    if (!(await attempt(b, allowed, `/${kind}/${row.id}/void`, because))) return;
    const rows = [row, row.pair ?? row];
    const charges = model.charges.filter(({ source }) => rows.some(({ id }) => id === source));
    for (const one of [...rows, ...charges]) one.voided = true;
  };

/** One of the model's cash accounts, or nothing for the first. */
export const anyAccount = ({ model, any }) => any([undefined, ...model.accounts]);

/** One of the unit's tenancies, or nothing for its owner. */
export const anyTenancy = ({ model, unit, any }) =>
  any([undefined, ...model.tenancies.filter((one) => one.unit === unit)]);
