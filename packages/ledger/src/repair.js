import { netOf, sumOf } from './money.js';
import { splitByWeights } from './split.js';

/** What a repair's units were charged beyond its cost. */
export const surplusOf = ({ expected, spent }) => Math.max(0, expected - spent);

/**
 * Each unit's part of a surplus, by what it was charged, as `{ instalment, amount }`. It comes off
 * the unit's last instalments, so that one who is late owes less before anyone is in credit.
 */
export function surplusCredits(units, surplus) {
  if (surplus === 0) return [];
  const parts = splitByWeights(
    surplus,
    units.map(({ instalments }) => sumOf(instalments, netOf)),
  );
  return units.flatMap(({ instalments }, i) => {
    let rest = parts[i];
    return [...instalments].reverse().flatMap((instalment) => {
      const amount = Math.min(rest, netOf(instalment));
      rest -= amount;
      return amount > 0 ? [{ instalment, amount }] : [];
    });
  });
}
