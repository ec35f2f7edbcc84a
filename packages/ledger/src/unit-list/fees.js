import { addMonths, periodsBetween } from '../days.js';
import { commonest, namesUnit, wordsOf } from './words.js';

// More fees than this follow each unit's area or history, and are no types.
const MOST_TYPES = 6;
const MOST_FACTOR = 20;

/** The fee that most units of a list pay. */
export const usualFee = (units) => commonest(units.map(({ fee }) => fee).filter(Boolean));

/** What the sheet calls a unit: its type, or the word in a label such as «محل 1». */
function kindName({ typeName, label }) {
  const [word] = label.split(/[\s\d٠-٩]/);
  return typeName ?? (namesUnit(wordsOf(word)) ? word : undefined);
}

/**
 * Turns units' own fees into types, as factors of the usual fee. Gives the new `unitTypes`,
 * `typeIds` by unit, and `fixedFees` for those that no factor gives exactly. Under a plan whose
 * `amountPerUnit` is another than the list's, every unit keeps its proportion.
 */
export function typesFromFees(units, { amountPerUnit, known = [], newId, nameFor }) {
  const usual = units.some(({ fee }) => fee === amountPerUnit)
    ? amountPerUnit
    : (usualFee(units) ?? amountPerUnit);
  const others = units.filter(({ fee }) => Number.isInteger(fee) && fee !== usual);
  const fees = [...new Set(others.map(({ fee }) => fee))];
  const result = { unitTypes: [], typeIds: {}, fixedFees: {} };

  function typeFor(fee, group) {
    const factor = Math.round((fee * 100) / usual) / 100;
    if ((fee * 100) % usual !== 0 || factor > MOST_FACTOR) return undefined;
    const existing = known.find((type) => type.factor === factor);
    if (existing || fees.length > MOST_TYPES) return existing;

    const name = kindName(group[0]);
    const isTheirs =
      name &&
      units.every((unit) => (kindName(unit) === name) === (unit.fee === fee)) &&
      !known.some((type) => type.name === name);
    result.unitTypes.push({ id: newId(), name: isTheirs ? name : nameFor(factor), factor });
    return result.unitTypes.at(-1);
  }

  for (const fee of fees) {
    const group = others.filter((unit) => unit.fee === fee);
    const type = typeFor(fee, group);
    for (const { id } of group) {
      if (type) result.typeIds[id] = type.id;
      else result.fixedFees[id] = Math.round(fee * (amountPerUnit / usual));
    }
  }
  return result;
}

/** The opening figures of a unit that has paid no dues from `since` to `through`. */
export function unpaidSince(since, { through, fee, cycleMonths = 1 }) {
  const count = Math.ceil(periodsBetween(since, through).length / cycleMonths);
  const openingMonths = Array.from({ length: count }, (_, i) => ({
    period: addMonths(since, i * cycleMonths),
    amount: fee,
  }));
  return { openingBalance: 0 - fee * count, openingMonths };
}
