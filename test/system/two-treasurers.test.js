import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { sumOf } from '@sullam/ledger';
import { difference, range, sortBy } from 'es-toolkit';
import { setUpBuilding } from '../../dev/harness/building.js';
import { deviceStorage } from '../../dev/harness/device-storage.js';
import { seeded } from '../../dev/harness/seeded.js';
import { startTestServer } from '../../dev/harness/server.js';
import { moneyOnItsWay } from '../../src/entities/payment/changes.js';
import { pathsIn } from '../../src/shared/api/paths.js';
import { includes, stampFrom } from '../../src/shared/api/stamp.js';
import { conflictsOf, overruling, theirValues } from '../../src/shared/outbox/edits.js';
import { entryStorageOf } from '../../src/shared/outbox/entry-storage.js';
import { registerKind } from '../../src/shared/outbox/kinds.js';
import { isUnsent, readyAndHeld } from '../../src/shared/outbox/order.js';
import { overlay } from '../../src/shared/outbox/overlay.js';
import { createQueue } from '../../src/shared/outbox/queue.js';
import { refereeOf } from './two-treasurers/referee.js';
import { PERIODS, viewOf } from './two-treasurers/views.js';
import { writesFrom } from './two-treasurers/writes.js';

const KINDS = Object.keys(writesFrom());
const ROUNDS = 3;
const NO_ANSWER = { status: 0, code: 'unreachable' };

registerKind('payment', { shows: ({ body }, at) => moneyOnItsWay([body], at) });

/** One treasurer's phone. It has a signal only during `sync`, and may lose it before an answer. */
function phoneOf(server, member, referee, below) {
  const storage = entryStorageOf(deviceStorage(), member.person.user.id);
  const phone = { storage, member, lossy: true };
  let hasSignal = false;

  const launch = () =>
    createQueue({
      storage,
      retryAfter: () => 60_000,
      prepare: () => hasSignal || Promise.reject(NO_ANSWER),
      async deliver(entry) {
        const { status, body, headers } = await referee
          .watch(entry, () =>
            member.call(entry.method.toUpperCase(), entry.path, entry.body, {
              'Idempotency-Key': entry.key,
            }),
          )
          .catch((fault) => Promise.reject((phone.fault = fault)));
        if (phone.lossy && below(6) === 0) hasSignal = false;
        if (!hasSignal) throw NO_ANSWER;
        if (body.error) throw { ...body.error, status };
        return { answer: body, revision: Number(headers.get('revision')) };
      },
      on: { change() {}, sent() {}, refused() {}, paused() {} },
    });
  phone.queue = launch();

  phone.restart = () => {
    phone.queue.stop();
    phone.queue = launch();
  };
  phone.sync = async () => {
    hasSignal = true;
    while (hasSignal && readyAndHeld(await storage.read()).ready.length > 0) {
      await phone.queue.flush();
      if (phone.fault) throw phone.fault;
    }
    hasSignal = false;
  };
  phone.read = async () => (phone.view = await viewOf(server, member));
  return phone;
}

/** A read tells exactly which entries it holds, so that waiting money is allowed for once. */
async function checkOverlay({ member, storage, queue }, { applied }) {
  const { body, headers } = await member.call('GET', '/units');
  const stamp = stampFrom(Object.fromEntries(headers));
  const entries = await storage.read();
  for (const entry of entries)
    assert.equal(includes(stamp, entry), applied.has(entry.id), entry.kind);
  const shown = overlay({ ...body, stamp }, entries, [pathsIn(member).units()]);
  const waiting = entries.filter(({ id, kind }) => kind === 'payment' && !applied.has(id));
  assert.equal(
    sumOf(shown.items, (unit) => unit.waitingAmount ?? 0),
    sumOf(waiting, (entry) => entry.body.amount),
  );
  await queue.remove(entries.filter(({ sentAt }) => sentAt));
}

/** She goes through "Not saved": insists on some edits, and discards the rest. Gives those discarded. */
async function review({ storage, queue }, below) {
  const discarded = [];
  for (const entry of (await storage.read()).filter(isUnsent)) {
    const conflicts = entry.refusal?.code === 'edit_conflict' && conflictsOf(entry);
    if (conflicts && below(2) === 0) {
      const saw = { ...entry.saw, ...theirValues(conflicts) };
      await queue.add({
        ...entry,
        saw,
        body: overruling(entry.body, conflicts),
        key: randomUUID(),
      });
    } else if (entry.refusal || below(10) === 0) {
      await queue.withdraw(entry);
      discarded.push(entry.id);
    }
  }
  return discarded;
}

/** Every kind, once a round and in any order. Half the time both treasurers think of it. */
const turnsOf = (phones, below) =>
  range(ROUNDS)
    .flatMap(() =>
      sortBy(
        KINDS.map((kind) => ({ kind, place: below(1000) })),
        ['place'],
      ),
    )
    .flatMap(({ kind }) =>
      (below(2) ? phones : [phones[below(2)]]).map((phone) => ({ phone, kind })),
    );

const [kindsApplied, reasonsGiven] = [new Set(), new Set()];

for (const seed of [1, 2, 3]) {
  test(`two treasurers' writes each land once, or come back with a true reason (seed ${seed})`, async (t) => {
    const below = seeded(seed);
    const server = await startTestServer();
    t.after(server.stop);
    const him = await setUpBuilding(server);
    const resident = await him.admit('resident', ['B']);
    await him.bill(PERIODS[0], 10000);
    // She has transfers of her own to withdraw, from before she kept the books.
    const her = await him.admit('owner', ['C']);
    for (const amount of [700, 800, 900]) await her.transfer('C', amount);
    await him.patch(`/members/${her.building.membershipId}`, { role: 'admin' });
    for (const member of [him, await her.afresh()])
      await member.pay('D', 200000, { method: 'other' });
    const referee = refereeOf(server, him);
    const phones = [him, her].map((member) => phoneOf(server, member, referee, below));
    t.after(() => phones.forEach(({ queue }) => queue.stop()));
    for (const phone of phones) await phone.read();

    const [made, discarded] = [[], []];
    for (const [step, { phone, kind }] of turnsOf(phones, below).entries()) {
      const write = writesFrom(phone.view, below)[kind]();
      if (write) {
        made.push(randomUUID());
        await phone.queue.add({
          method: 'post',
          ...write,
          kind,
          id: made.at(-1),
          key: randomUUID(),
          building: { id: him.id },
        });
      }
      if (step % 30 === 0) await resident.transfer('B', 5000);
      if (below(20) === 0) phone.restart();
      if (below(12) === 0) discarded.push(...(await review(phone, below)));
      if (below(5) === 0) {
        await phone.sync();
        await checkOverlay(phone, referee);
        if (below(2) === 0) await phone.read();
      }
    }

    const left = [];
    for (const phone of phones) {
      phone.lossy = false;
      await phone.sync();
      await checkOverlay(phone, referee);
      left.push(...readyAndHeld(await phone.storage.read()).held.map(({ id }) => id));
    }
    assert.deepEqual([...referee.applied.keys(), ...left, ...discarded].sort(), made.sort());
    const applied = [...referee.applied.values()];
    const paid = applied.filter(({ kind }) => ['payment', 'payments'].includes(kind));
    assert.equal(
      (await server.sql("SELECT FROM payments WHERE method = 'cash'")).length,
      paid.length,
    );
    applied.forEach(({ kind }) => kindsApplied.add(kind));
    referee.reasons.forEach((code) => reasonsGiven.add(code));
  });
}

test('the seeds reach every kind of write, and every kind of clash', () => {
  const declared = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(`src/${file}`, 'utf8').match(/(?<=entryKind\(')\w+/g) ?? []);
  assert.deepEqual(difference([...KINDS, ...declared], [...kindsApplied]), []);
  const clashes = [
    'edit_conflict',
    'changed_since',
    'dues_conflict',
    'already_voided',
    'payment_moved_on',
    'period_closed',
    'not_found',
  ];
  assert.deepEqual(difference(clashes, [...reasonsGiven]), []);
});
