import { chunk, isPlainObject, mapKeys, memoize } from 'es-toolkit';

const ROWS_AT_ONCE = 10_000;

const TESTS = {
  lt: (name, value) => `${name} < ${value}`,
  lte: (name, value) => `${name} <= ${value}`,
  gt: (name, value) => `${name} > ${value}`,
  gte: (name, value) => `${name} >= ${value}`,
  endsWith: (name, value) => `right(${name}, length(${value})) = ${value}`,
  lists: (name, value) => `${name} @> ARRAY[${value}::uuid]`,
  holdsAll: (name, value) => `0 < ALL (SELECT strpos(${name}, unnest(${value}::text[])))`,
};

const column = memoize((key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const columns = (keys) => keys.map((key) => column(key)).join(', ');
const defined = (object) => Object.entries(object).filter(([, value]) => value !== undefined);

function condition([key, value], bind) {
  if (key === 'anyOf')
    return `(${['false', ...value.map((one) => whereSql(one, bind))].join(' OR ')})`;
  if (key === 'allOf') return value.map((one) => whereSql(one, bind));
  if (value === null) return `${column(key)} IS NULL`;
  if (Array.isArray(value)) return `${column(key)} = ANY(${bind(value)})`;
  if (!isPlainObject(value)) return `${column(key)} = ${bind(value)}`;
  if (value.isSet) return `${column(key)} IS NOT NULL`;
  return defined(value).map(([name, bound]) => TESTS[name](column(key), bind(bound)));
}

function whereSql(where, bind) {
  // A forgotten id must never widen a query to every building.
  if (Object.values(where).includes(undefined)) throw new TypeError('Undefined in a filter');
  return ['true', ...Object.entries(where).flatMap((pair) => condition(pair, bind))].join(' AND ');
}

function pageSql({ order, descending, after, limit }, bind) {
  const parts = [];
  if (after) parts.push(`AND (${columns(order)}) ${descending ? '<' : '>'} (${after.map(bind)})`);
  if (order)
    parts.push(`ORDER BY ${order.map((key) => column(key) + (descending ? ' DESC' : ''))}`);
  if (limit) parts.push(`LIMIT ${bind(limit)}`);
  return parts.join(' ');
}

/**
 * Plain storage for one table. A filter maps a field to a value, null, a list, `{ isSet: true }`
 * or tests such as `{ gte, lt }`, and `anyOf` or `allOf` lists filters of which one or all must hold.
 * Field names come from our code; values are always bound.
 */
export function tableOn(db, name) {
  function run(build) {
    const values = [];
    return db.rows(
      build((value) => `$${values.push(value)}`),
      values,
    );
  }
  const select = (where, options, bind) =>
    `SELECT ${options.fields ? columns(options.fields) : '*'} FROM ${name} WHERE ${whereSql(where, bind)} ${pageSql(options, bind)}`;
  const insert = (row, bind) => {
    const pairs = defined(row);
    return `INSERT INTO ${name} (${columns(pairs.map(([key]) => key))}) VALUES (${pairs.map(([, value]) => bind(value))})`;
  };
  const find = (where, options = {}) => run((bind) => select(where, options, bind));

  /** Runs `build(names, given)`, where `given` is these rows as a table. All have the first's fields. */
  async function withRows(rows, build) {
    for (const some of chunk(rows, ROWS_AT_ONCE)) {
      const names = Object.keys(rows[0]).map((key) => column(key));
      const json = JSON.stringify(some.map((row) => mapKeys(row, (_, key) => column(key))));
      await db.rows(build(names, `json_populate_recordset(NULL::${name}, $1) given`), [json]);
    }
  }
  // Told the ids as a list too, PostgreSQL looks them up instead of reading the whole table.
  const setEach = (rows, valueOf) =>
    withRows(rows, (names, given) => {
      const changes = names.filter((one) => one !== 'id').map((one) => `${one} = ${valueOf(one)}`);
      return `WITH given AS (SELECT * FROM ${given}) UPDATE ${name} SET ${changes} FROM given
              WHERE ${name}.id = given.id AND ${name}.id = ANY (ARRAY(SELECT id FROM given))`;
    });

  return {
    find,
    findOne: async (where, options) => (await find(where, { ...options, limit: 1 }))[0],
    /** The `count` of matching rows and the sum `of` each field, for each value of `by`. */
    sums(where, { by = [], of = ['amount'] } = {}) {
      const totals = of.map((key) => `coalesce(sum(${column(key)}), 0) AS ${column(key)}`);
      const list = [columns(by), 'count(*)', ...totals].filter(Boolean);
      return run(
        (bind) =>
          `SELECT ${list} FROM ${name} WHERE ${whereSql(where, bind)} GROUP BY ${columns(by) || '()'}`,
      );
    },
    count: async (where) =>
      (await run((bind) => `SELECT count(*) FROM ${name} WHERE ${whereSql(where, bind)}`))[0].count,
    /** Reads a row and holds it against other writers until the transaction ends. */
    lock: async (where) => (await run((bind) => `${select(where, {}, bind)} FOR NO KEY UPDATE`))[0],
    insert: async (row) => (await run((bind) => `${insert(row, bind)} RETURNING *`))[0],
    /** Gives nothing when a row with the same unique key is already there. */
    insertIfNew: async (row) =>
      (await run((bind) => `${insert(row, bind)} ON CONFLICT DO NOTHING RETURNING *`))[0],
    insertMany: (rows) =>
      withRows(
        rows,
        (names, given) => `INSERT INTO ${name} (${names}) SELECT ${names} FROM ${given}`,
      ),
    /** Gives the row with each one's `id` its other fields. */
    updateEach: (rows) => setEach(rows, (one) => `given.${one}`),
    /** Adds each one's other fields to those of the row with its `id`. */
    addToEach: (rows) => setEach(rows, (one) => `${name}.${one} + given.${one}`),
    async update(where, patch) {
      if (defined(patch).length === 0) return;
      await run((bind) => {
        const changes = defined(patch).map(([key, value]) => `${column(key)} = ${bind(value)}`);
        return `UPDATE ${name} SET ${changes} WHERE ${whereSql(where, bind)}`;
      });
    },
    async remove(where) {
      await run((bind) => `DELETE FROM ${name} WHERE ${whereSql(where, bind)}`);
    },
  };
}
