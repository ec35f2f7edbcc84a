import { sumOf } from './money.js';
import { debtKey, moneyKey } from './settle.js';

const pairOf = (link) => `${moneyKey(link)} ${debtKey(link)} ${link.earlyUntil}`;

/**
 * Negative links that undo `amount` of these links, the newest first. They are dated `day`, so
 * that every day before it stays as it was.
 */
export function release(links, amount, day) {
  const undone = [];
  let wanted = amount;
  for (const link of [...links].reverse()) {
    const held = sumOf([...links, ...undone].filter((other) => pairOf(other) === pairOf(link)));
    const part = Math.min(wanted, held);
    if (part <= 0) continue;
    const { unitId, householdId, paymentId, chargeId, refundId, earlyUntil } = link;
    undone.push({
      unitId,
      householdId,
      paymentId,
      chargeId,
      refundId,
      earlyUntil,
      amount: -part,
      day: day > link.day ? day : link.day,
    });
    wanted -= part;
  }
  return undone;
}

/** Undoes what the book's debts or money hold beyond their amounts. `links` are the unit's. */
export function releaseExcess(book, links, today) {
  const from = (items, keyOf) =>
    items
      .filter(({ left }) => left < 0)
      .flatMap((item) =>
        release(
          links.filter((link) => keyOf(link) === keyOf(item)),
          -item.left,
          today,
        ),
      );
  return [...from(book.debts, debtKey), ...from(book.money, moneyKey)];
}

export const hasExcess = ({ debts, money }) => [...debts, ...money].some(({ left }) => left < 0);
