import { RuleError } from '@sullam/ledger';
import { camelCase, memoize } from 'es-toolkit';
import { combine } from './combine.js';

const UNIQUE_VIOLATION = '23505';
const TRANSACTION_ABORTED = '25P02';

let statementCount = 0;
// Named statements are planned once for each connection.
const nameOf = memoize(() => `s${(statementCount += 1)}`, { getCacheKey: (text) => text });
const keyOf = memoize(camelCase);

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => keyOf(field.name));
  const blank = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...blank };
    for (let i = 0; i < keys.length; i += 1) row[keys[i]] = values[i];
    return row;
  });
}

/** Runs SQL on a pool or on one client, and gives rows with camelCase keys. */
export function queriesOn(connection) {
  let cause;
  let gathered = null;
  async function rows(text, values) {
    if (gathered) return void gathered.push({ name: nameOf(text), text, values });
    try {
      return toObjects(
        await connection.query({ name: nameOf(text), text, values, rowMode: 'array' }),
      );
    } catch (error) {
      // Statements sent together all fail once one has. Each reports the cause, not the aftermath.
      if (error.code !== TRANSACTION_ABORTED) {
        cause = error.code === UNIQUE_VIOLATION ? new RuleError('already_exists') : error;
      }
      throw cause ?? error;
    }
  }

  /** Sends the statements that `writes` begin as one. */
  function together(writes) {
    const statements = (gathered = []);
    const begun = writes.map(async (write) => write());
    gathered = null;
    return Promise.all([...begun, statements.length > 0 && rows(...combine(statements))]);
  }

  return { rows, together, row: async (text, values) => (await rows(text, values))[0] };
}
