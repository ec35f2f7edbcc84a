import { readFile } from 'node:fs/promises';
import { dayIn, field, parseIdentifier, searchFor, subscriptionOf } from '@sullam/ledger';
import { recount } from '../books/recount.js';
import { saveBuilding } from '../features/buildings/service.js';
import { addMembership } from '../features/members/newcomer.js';
import { extendSubscription } from '../features/subscription/service.js';
import { publishUpdate, rollBackUpdate } from '../features/updates/publish.js';
import { inTransaction, withBuilding } from '../shared/write.js';

const MOST_MONTHS = 1200;

function fail(message) {
  throw new Error(message);
}

async function withNamedBuilding(ctx, id, work) {
  const exists = field.id.safeParse(id).success && (await ctx.store.buildings.findOne({ id }));
  return exists ? withBuilding(ctx, exists.id, work) : fail(`No building has the id ${id}`);
}

const inBuilding = (parts, id, work) =>
  inTransaction(parts, (ctx) => withNamedBuilding(ctx, id, work));

async function listBuildings({ store, clock }, words = '') {
  const matches = searchFor(words);
  const buildings = (await store.buildings.find({}, { order: ['name'] })).filter(({ name }) =>
    matches(name),
  );
  return buildings.map((building) => {
    const { subscriptionStatus, daysLeft } = subscriptionOf(
      building,
      dayIn(building.timeZone, clock.now()),
    );
    const state = building.closedAt ? 'closed' : `${subscriptionStatus}, ${daysLeft} days left`;
    // Quoted, so that a name cannot send control codes to the operator's terminal.
    return `${building.id}  ${JSON.stringify(building.name)}  ${state}`;
  });
}

function grant(parts, id, months) {
  if (!/^[1-9]\d*$/.test(months) || months > MOST_MONTHS)
    fail(`Months must be a whole number from 1 to ${MOST_MONTHS}`);
  return inBuilding(parts, id, async (ctx) => {
    await extendSubscription(ctx, Number(months));
    return [`Writable through ${ctx.building.subscriptionExpiresAt}`];
  });
}

async function reopen(outer, id, identifier) {
  const { kind, value } =
    parseIdentifier(identifier) ?? fail('Give an email, or a phone with its country code');
  const user =
    (await outer.store.users.lock({ [kind]: value })) ?? fail(`${value} must sign in once first`);
  return withNamedBuilding(outer, id, async (ctx) => {
    if (!ctx.building.closedAt) fail('That building is not closed');
    await addMembership(ctx, { buildingId: ctx.building.id, userId: user.id, role: 'admin' });
    saveBuilding(ctx, { closedAt: null }, 'building.restored');
    return [`Restored, with ${value} as its admin`];
  });
}

async function recountBuildings(parts, only) {
  const ids = only
    ? [only]
    : (await parts.store.buildings.find({}, { fields: ['id'] })).map(({ id }) => id);
  const mended = [];
  for (const id of ids) {
    const wrong = await inBuilding(parts, id, recount);
    if (wrong.length > 0) mended.push(`${id}: mended ${JSON.stringify(wrong)}`);
  }
  return [...mended, `Recounted ${ids.length}, mended ${mended.length}`];
}

async function acceptMove({ store }) {
  return (await store.transaction((locked) => locked.settleIn(), { onRestoredCopy: true }))
    ? ['This copy is now the database. Sessions and receipt numbers carry on.']
    : ['Nothing to do: this is no new copy, or a server has already started on it.'];
}

/** Each takes the server's parts and its arguments, and gives the lines to print. */
export const COMMANDS = {
  buildings: { usage: '[words]', run: listBuildings },
  grant: { usage: '<building-id> <months>', run: grant },
  restore: {
    usage: '<building-id> <email-or-phone>',
    run: (parts, ...args) => inTransaction(parts, (ctx) => reopen(ctx, ...args)),
  },
  moved: { usage: '', run: acceptMove },
  recount: { usage: '[building-id]', run: recountBuildings },
  publish: {
    usage: '<export-folder> <private-key.pem>',
    settings: { PUBLIC_URL: true, FILES_DIR: true },
    run: async (parts, folder, key) => publishUpdate(parts, folder, await readFile(key)),
  },
  'roll-back': {
    usage: '<build> <private-key.pem>',
    run: async (parts, version, key) => rollBackUpdate(parts, version, await readFile(key)),
  },
};
