import { hash } from 'node:crypto';

/** Gives `below(n)`: whole numbers under n, in an order that the seed fixes. */
export function seeded(seed) {
  let draws = 0;
  return (limit) => hash('md5', `${seed}:${(draws += 1)}`, 'buffer').readUInt32BE() % limit;
}
