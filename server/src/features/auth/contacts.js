import { DAY_MS } from '@sullam/ledger';
import { isEqual } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';
import { writeUser } from '../../shared/write.js';
import { showProfile } from '../account/service.js';
import { queueMessages } from '../messages/service.js';
import { contactIn, spendCodes } from './codes.js';

const ADDED_AT = { email: 'emailAddedAt', phone: 'phoneAddedAt' };
const KINDS = Object.keys(ADDED_AT);
// Or whoever held an open session could add a phone, and replace the email on its word.
const TRUSTED_AFTER_MS = 7 * DAY_MS;

/** The account's contacts that may vouch for replacing its `replaced` one. */
const vouchers = (account, replaced, now) =>
  KINDS.filter((kind) => kind === replaced || now - account[ADDED_AT[kind]] >= TRUSTED_AFTER_MS)
    .map((kind) => account[kind])
    .filter(Boolean);

/** The codes that this change needs: the new contact's and, if it replaces one, a present one's. */
function proofsFor({ body, now }, account) {
  const { kind, value } = contactIn(body);
  const own = { to: value, code: body.code, field: 'code' };
  if (!account[kind] || account[kind] === value) return { proofs: [own] };
  const contacts = vouchers(account, kind, now);
  const to = body.current && contactIn(body.current).value;
  return contacts.includes(to)
    ? { proofs: [own, { to, code: body.current.code, field: 'current.code' }] }
    : { proofs: [own], lacking: { contacts } };
}

async function changeContact(ctx, spent) {
  const { store, user, tokenHash, now } = ctx;
  const { kind, value } = contactIn(ctx.body);
  const account = await store.users.findOne({ id: user.id });
  // The account may have been deleted, or changed, since its codes were checked.
  if (!(await store.sessions.findOne({ tokenHash }))) refuse('signed_out');
  if (!isEqual(proofsFor(ctx, account), { proofs: spent }))
    refuse('code_expired', { field: 'code' });
  if (account[kind] === value) return;
  if (await store.users.findOne({ [kind]: value })) refuse('contact_taken');

  await store.users.update({ id: user.id }, { [kind]: value, [ADDED_AT[kind]]: now });
  const change = { locale: account.locale, added: value, removed: account[kind] };
  const told = KINDS.map((one) => account[one]).filter(Boolean);
  await queueMessages(
    ctx,
    'contactChanged',
    told.map((to) => ({ details: { ...change, to } })),
  );
}

export async function linkContact(ctx) {
  const { store, user } = ctx;
  const { proofs, lacking } = proofsFor(ctx, await store.users.findOne({ id: user.id }));
  await spendCodes(ctx, proofs, lacking ? [] : proofs);
  if (lacking) refuse('current_code_required', lacking);
  await writeUser(ctx, user.id, (locked) => changeContact(locked, proofs));
  return showProfile(ctx);
}
