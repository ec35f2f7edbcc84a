import { randomUUID } from 'node:crypto';
import { LIMITS, isListed, isPerson, labelKey, roleCan } from '@sullam/ledger';
import { cashAccountsOf, withOpening } from '../../books/journal.js';
import { editOf } from '../../shared/changes.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkOpeningFits } from '../buildings/opening.js';

/** One that was put away is back for as long as a late entry or a void leaves money in it. */
const present = ({ seq, buildingId, userId, ...cashAccount }) => ({
  ...cashAccount,
  archived: !isListed(cashAccount),
  wasPutAway: cashAccount.archived,
  isCollectors: Boolean(userId),
});

export function checkSeesCash({ viewer }) {
  if (!viewer.seesCash) refuse('forbidden');
}

export async function listCashAccounts(ctx) {
  checkSeesCash(ctx);
  const all = await cashAccountsOf(ctx);
  return wholeList(all.filter(({ id }) => ctx.viewer.seesCashAccount(id)).map(present));
}

const accountsNamed = async (ctx, name) =>
  (await cashAccountsOf(ctx)).filter((one) => one.name && labelKey(one.name) === labelKey(name));

async function checkName(ctx, { id, name }) {
  if ((await accountsNamed(ctx, name)).some((one) => one.id !== id))
    refuse('name_taken', { field: 'name' });
}

async function open(ctx, { id = randomUUID(), ...fields }) {
  const where = { buildingId: ctx.building.id };
  if (
    !fields.userId &&
    (await ctx.store.cashAccounts.count({ ...where, archived: false })) >= LIMITS.cashAccounts
  )
    refuse('list_full');
  await withOpening(ctx, () =>
    ctx.store.cashAccounts.insert({ id, ...fields, ...where, balance: 0 }),
  );
  ctx.log('cashAccount.added', { name: fields.name });
  return id;
}

export async function addCashAccount(ctx) {
  await checkName(ctx, ctx.body);
  const id = await open(ctx, ctx.body);
  if (ctx.body.opening) await checkOpeningFits(ctx, 'opening');
  return present(await findRow(ctx, 'cashAccounts', id));
}

export async function changeCashAccount(ctx) {
  const stored = await findRow(ctx, 'cashAccounts', ctx.params.cashAccountId);
  const changes = editOf(present(stored), ctx.body);
  if (!changes) return present(stored);

  const { name, opening, archived } = changes.after;
  if (name) await checkName(ctx, { id: stored.id, name });
  await withOpening(ctx, () => ctx.store.cashAccounts.update({ id: stored.id }, changes.after));
  const saved = await findRow(ctx, 'cashAccounts', stored.id);
  const isFirst = saved.id === ctx.building.id;
  if (isFirst ? archived || opening || isPerson(saved) : saved.userId && !isPerson(saved))
    refuse('cash_account_fixed');
  if (archived && saved.balance !== 0) refuse('cash_account_not_empty');
  if (opening) await checkOpeningFits(ctx, 'opening');
  ctx.log('cashAccount.changed', changes);
  return present(saved);
}

/** The id of the person's account of this name. One that is made here shows only while it is owed. */
export async function personNamed(ctx, name) {
  const known = (await accountsNamed(ctx, name)).find(isPerson);
  return known?.id ?? open(ctx, { name, kind: 'person', archived: true });
}

/** The name, with a number after it if an account has it already. */
async function freeName(ctx, name, number = 1) {
  const numbered = number > 1 ? `${name} ${number}` : name;
  return (await accountsNamed(ctx, numbered)).length > 0
    ? freeName(ctx, name, number + 1)
    : numbered;
}

/** The id of a collector's cash account, which is the same one if they have collected here before. */
export async function ownCashAccount(ctx, { userId, role }) {
  if (!roleCan(role, 'collectCash')) return null;
  const { store, building } = ctx;
  const known = await store.cashAccounts.findOne({ buildingId: building.id, userId });
  if (known) return known.id;
  const { displayName } = await store.users.findOne({ id: userId });
  const name = displayName ? await freeName(ctx, displayName) : null;
  return open(ctx, { name, kind: 'person', userId });
}
