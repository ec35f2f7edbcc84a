import { LIMITS } from '../limits.js';
import { RuleError } from '../rule-error.js';

function labels(count, labelAt) {
  if (count > LIMITS.units) throw new RuleError('too_many_units');
  return Array.from({ length: count }, (_, index) => labelAt(index));
}

export const countedLabels = (count) => labels(count, (index) => String(index + 1));

/** 11, 12, 21, 22; or 101, 102 … once a floor has ten flats. */
export const floorLabels = (floors, flats) =>
  labels(floors * flats, (index) => {
    const flat = String((index % flats) + 1).padStart(String(flats).length, '0');
    return `${Math.floor(index / flats) + 1}${flat}`;
  });
