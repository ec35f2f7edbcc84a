import assert from 'node:assert/strict';

const tenanciesOf = (model, unit) => model.tenancies.filter((one) => one.unit === unit);

export async function ownBalances({ b, model, unit }) {
  const { items } = await b.get(`/units/${b.ids[unit]}/households`);
  assert.deepEqual(
    items.filter(({ role }) => role === 'tenant').map(({ balance }) => balance),
    tenanciesOf(model, unit).map((one) => model.ownBalance(one)),
  );
}

/** A tenant is shown her own balance and payments while she is there, and nothing afterwards. */
export async function tenantsSight({ b, model, unit }) {
  for (const tenancy of tenanciesOf(model, unit).slice(-2)) {
    const { member, last } = tenancy;
    if (last < model.today) {
      assert.equal(await member.refusal('GET', '/dashboard'), '404 not_found');
      continue;
    }
    const [{ myUnits }, payments, ledger] = await Promise.all(
      ['/dashboard', '/payments?limit=200', `/units/${b.ids[unit]}/ledger?limit=200`].map((path) =>
        member.get(path),
      ),
    );
    const own = model.ownBalance(tenancy);
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    assert.deepEqual(
      [
        myUnits[0].ownBalance,
        ledger.items.find(({ balance }) => balance !== null)?.balance ?? 0,
        idsOf(payments.items),
        ledger.items.filter(({ seq, effect }) => seq === 0 && effect),
      ],
      [own, own, idsOf(model.payments.filter((one) => one.tenancy === tenancy)), []],
    );
  }
}
