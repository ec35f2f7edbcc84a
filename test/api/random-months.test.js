// Lives random months, and after each step holds every answer to an independent model. Each export
// of a file in `operations` is a step, and each in `checks` a comparison. `SEEDS=200` runs more.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { addDays } from '@sullam/ledger';
import { range } from 'es-toolkit';
import { seeded } from '../../dev/harness/seeded.js';
import { memoryStore } from '../../dev/memory-store/index.js';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { Model } from './random-months/model.js';
import { testServer } from './support.js';

const SEEDS = range(Number(process.env.SEEDS ?? 5));
const STEPS = 90;
const START = {
  openings: { A: 0, B: -700, C: 400 },
  openedOn: '2027-01-01',
  openingFund: 900,
  today: '2027-09-10',
};

async function exportsIn(name) {
  const folder = new URL(`random-months/${name}/`, import.meta.url);
  const modules = await Promise.all(
    readdirSync(folder).map((file) => import(new URL(file, folder))),
  );
  return modules.flatMap((module) => Object.entries(module));
}
const CHECKS = await exportsIn('checks');
const OPERATIONS = (await exportsIn('operations')).flatMap((entry) =>
  Array(entry[1].weight ?? 1).fill(entry),
);

const idle = new Set(OPERATIONS.map(([name]) => name));

/** Holds the live charges to those that the model expects, and tells the model their ids. */
async function matchCharges(b, model) {
  const stored = [];
  for (let page = { next: '' }; page.next !== null; stored.push(...page.items))
    page = await b.get(`/charges?limit=200&after=${page.next}`);
  const known = new Set(model.charges.map(({ id }) => id));
  const facts = ({ unitId, unit, kind, name, period, dueDate, day, amount }) =>
    [unitId ?? b.ids[unit], kind, name, period, dueDate ?? day, amount].join();
  for (const row of stored.filter(({ id }) => !known.has(id))) {
    const expected = model
      .live('charges')
      .find(
        (one) =>
          !one.id && facts(one) === facts(row) && (one.source ?? row.sourceId) === row.sourceId,
      );
    assert.ok(expected, `Nothing should have billed ${facts(row)}`);
    Object.assign(expected, { id: row.id, seq: row.seq });
  }
  const all = (rows) => rows.map((row) => `${row.id} ${facts(row)}`).sort();
  assert.deepEqual(all(stored), all(model.live('charges')));
  return stored;
}

async function live(server, seed) {
  server.clock.moveTo(START.today);
  const model = new Model(START);
  const units = model.units.map((label) => ({ label, openingBalance: START.openings[label] }));
  const b = await server.building({ ...START, units });
  await COMMANDS.grant.run(server.parts, b.id, '240');
  const owner = await b.admit('owner', model.units);
  const below = seeded(seed);
  const any = (choices) => choices[below(choices.length)];
  const world = {
    server,
    b,
    owner,
    model,
    below,
    any,
    onNewDay: [],
  };

  const done = new Set();
  for (const index of range(STEPS)) {
    // Now and then one that has done nothing yet goes first, so that rare ones are not crowded out.
    const waiting = index % 4 === 3 ? OPERATIONS.filter(([name]) => !done.has(name)) : [];
    const [name, operation] = any(waiting.length > 0 ? waiting : OPERATIONS);
    const step = {
      ...world,
      unit: any(model.units),
      amount: any([1, 200, 300, 500, 500, 1500]),
      pastDay: addDays(model.today, -any([0, 0, below(70)])),
    };
    try {
      const before = (await b.get('')).revision + model.today;
      await operation(step);
      if ((await b.get('')).revision + model.today !== before) done.add(name);
      const stored = await matchCharges(b, model);
      model.settle();
      await Promise.all(CHECKS.map(([, check]) => check({ ...step, stored })));
    } catch (error) {
      error.message = `Step ${index}, ${name} on ${model.today}: ${error.message}`;
      throw error;
    }
  }
  for (const name of done) idle.delete(name);
  assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
}

describe('random months on PostgreSQL', () => {
  const server = testServer();
  for (const seed of SEEDS) test(`agree with the model, seed ${seed}`, () => live(server, seed));
  test('have given every operation something to do', () => assert.deepEqual([...idle], []));
});

describe('random months on the memory store', () => {
  const server = testServer({ store: memoryStore() });
  test('agree with the model', () => live(server, 'memory'));
});
