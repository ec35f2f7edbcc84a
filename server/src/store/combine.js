import { memoize } from 'es-toolkit';

const textOf = memoize(
  (statements) => {
    let bound = 0;
    const parts = statements.map(({ text, values }, index) => {
      const renumbered = text.replace(/\$(\d+)/g, (_, place) => `$${bound + Number(place)}`);
      bound += values.length;
      return `write${index} AS (${renumbered})`;
    });
    return `WITH ${parts} SELECT`;
  },
  { getCacheKey: (statements) => statements.map(({ name }) => name).join() },
);

/**
 * Plain inserts and updates as one statement, which costs the driver little more than each would.
 * They cannot see each other's rows, and no two may change the same one.
 */
export const combine = (statements) => [
  textOf(statements),
  [].concat(...statements.map(({ values }) => values)),
];
