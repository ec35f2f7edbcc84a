import { RuleError } from '@sullam/ledger';
import { groupBy, isPlainObject, mapValues, pick, sumBy } from 'es-toolkit';
import { given } from '../../server/src/shared/changes.js';

const TESTS = {
  lt: (value, bound) => value < bound,
  lte: (value, bound) => value <= bound,
  gt: (value, bound) => value > bound,
  gte: (value, bound) => value >= bound,
  isSet: () => true,
  endsWith: (value, end) => value.endsWith(end),
  lists: (value, id) => value.includes(id),
  holdsAll: (value, words) => words.every((word) => value.includes(word)),
};

const matches = (where) => (row) =>
  Object.entries(where).every(([key, wanted]) => {
    if (key === 'anyOf') return wanted.some((one) => matches(one)(row));
    if (key === 'allOf') return wanted.every((one) => matches(one)(row));
    if (Array.isArray(wanted)) return wanted.includes(row[key]);
    if (!isPlainObject(wanted)) return row[key] === wanted;
    return Object.entries(given(wanted)).every(
      ([name, bound]) => row[key] !== null && TESTS[name](row[key], bound),
    );
  });

/** Copies of the matching rows, sorted, paged and narrowed as the PostgreSQL store would. */
export function select(rows, where, { order = [], descending, after, limit, fields } = {}) {
  const keyOf = (row) => order.map((name) => row[name]);
  const compare = (a, b) =>
    (descending ? -1 : 1) *
    (a.map((value, i) => (value > b[i]) - (value < b[i])).find(Boolean) ?? 0);
  return rows
    .filter((row) => matches(where)(row) && (!after || compare(keyOf(row), after) > 0))
    .sort((a, b) => compare(keyOf(a), keyOf(b)))
    .slice(0, limit)
    .map((row) => structuredClone(fields ? pick(row, fields) : row));
}

/** A table in `data`. A change replaces its array, so a copy of `data` is a snapshot. */
export function tableIn(data, name, { unique, blank, defaults }) {
  const find = async (where, options) => select(data[name], where, options);
  const findOne = async (where, options) => (await find(where, { ...options, limit: 1 }))[0];

  async function insertIfNew(fields) {
    const row = structuredClone({
      ...blank,
      ...defaults(),
      seq: (data.seq += 1),
      ...given(fields),
    });
    const clashes = (other) =>
      unique.some((key) => key.every((part) => row[part] !== null && row[part] === other[part]));
    if (data[name].some(clashes)) return undefined;
    data[name] = [...data[name], row];
    return structuredClone(row);
  }
  const insert = async (fields) =>
    (await insertIfNew(fields)) ?? Promise.reject(new RuleError('already_exists'));

  async function changeEach(patches, change) {
    const byId = new Map(patches.map(({ id, ...patch }) => [id, structuredClone(patch)]));
    data[name] = data[name].map((row) =>
      byId.has(row.id) ? { ...row, ...change(row, byId.get(row.id)) } : row,
    );
  }

  return {
    updateEach: (patches) => changeEach(patches, (_, patch) => patch),
    addToEach: (patches) =>
      changeEach(patches, (row, patch) => mapValues(patch, (amount, key) => row[key] + amount)),
    find,
    findOne,
    lock: findOne,
    count: async (where) => data[name].filter(matches(where)).length,
    insert,
    insertIfNew,
    insertMany: (rows) => Promise.all(rows.map(insert)),
    async sums(where, { by = [], of = ['amount'] } = {}) {
      const rows = data[name].filter(matches(where));
      const groups =
        by.length > 0
          ? Object.values(groupBy(rows, (row) => JSON.stringify(pick(row, by))))
          : [rows];
      const totals = (group) =>
        Object.fromEntries(of.map((key) => [key, sumBy(group, (row) => row[key])]));
      return groups.map((group) => ({
        ...pick(group[0], by),
        count: group.length,
        ...totals(group),
      }));
    },
    async update(where, patch) {
      data[name] = data[name].map((row) =>
        matches(where)(row) ? { ...row, ...structuredClone(given(patch)) } : row,
      );
    },
    async remove(where) {
      data[name] = data[name].filter((row) => !matches(where)(row));
    },
  };
}
