import { RuleError } from '@sullam/ledger';
import { camelCase, memoize } from 'es-toolkit';
import pg from 'pg';
import { Unavailable } from '../shared/unavailable.js';

const UNIQUE_VIOLATION = '23505';
// Lost connections, time limits, deadlocks, shutdowns and a lack of resources.
const PASSING_TROUBLE = /^(08|25P03|40|53|55P03|57)/;

let statementCount = 0;
// Named statements are planned once for each connection.
const nameOf = memoize(() => `s${(statementCount += 1)}`, { getCacheKey: (text) => text });
const keyOf = memoize(camelCase);

/** Throws a failure of the driver as what it means to a service. */
export function explain(error) {
  if (error.code === UNIQUE_VIOLATION) throw new RuleError('already_exists');
  const isPassing =
    error instanceof pg.DatabaseError
      ? PASSING_TROUBLE.test(error.code)
      : !(error instanceof RuleError || error instanceof TypeError);
  throw isPassing ? new Unavailable(`PostgreSQL: ${error.message || error.code}`) : error;
}

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => keyOf(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, i) => (row[key] = values[i]));
    return row;
  });
}

/** Runs SQL on a pool or on one client, and gives rows with camelCase keys. */
export function queriesOn(connection) {
  let isOver = false;
  async function rows(text, values) {
    // A branch that outlives its failed transaction must not run in the client's next one.
    if (isOver) throw new Unavailable('The transaction has ended');
    const statement = { name: nameOf(text), text, values, rowMode: 'array' };
    return toObjects(await connection.query(statement).catch(explain));
  }
  return {
    rows,
    row: async (text, values) => (await rows(text, values))[0],
    end: () => void (isOver = true),
  };
}
