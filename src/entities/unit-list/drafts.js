import { changedFields, layOver, placesAmong, typesFromFees } from '@sullam/ledger';
import { omit } from 'es-toolkit';
import { newId } from '../../shared/api/new-id';
import { unitValues } from '../unit/UnitFields';

// A draft is a unit that is not saved yet, or a change to the saved unit that it holds as `before`.
// An imported one may also have `openingMonths`, a `fee` and a `typeName`.

export const draftOf = (unit) => ({ ...unit, ...unitValues(unit) });

export const draftOfSaved = (before) => ({
  ...unitValues(before),
  balance: before.balance,
  before,
});

const matters = (draft) =>
  !draft.before || draft.fee !== undefined || changedFields(draft.before, draft).length > 0;

/** Every unit as it will be: the saved ones with their changes, then the new ones. */
export function withSaved(drafts, saved) {
  const byId = new Map(drafts.map((draft) => [draft.id, draft]));
  return [
    ...saved.map((unit) => byId.get(unit.id) ?? draftOfSaved(unit)),
    ...drafts.filter(({ before }) => !before),
  ];
}

/** Each of `made` replaces its draft or is added. A list keeps its order; one unit finds its place. */
export function withDrafts(drafts, made) {
  const byId = new Map(made.map((draft) => [draft.id, draft]));
  const known = new Set(drafts.map(({ id }) => id));
  const added = made.filter(({ id }) => !known.has(id));
  const next = drafts.map((draft) => byId.get(draft.id) ?? draft);
  next.splice(added.length === 1 ? placesAmong(next)(added[0].label) : next.length, 0, ...added);
  return next.filter(matters);
}

/** What an import adds to `units`, and changes in them. */
export function draftsFrom(result, units, { hasPlan }) {
  const read = hasPlan ? result.units.map((unit) => omit(unit, ['fee'])) : result.units;
  const { added, matched } = layOver(units, { ...result, units: read });
  return [...matched.map(({ after }) => after).filter(matters), ...added.map(draftOf)];
}

/** Typing another balance ends the months that made up the old one. */
export const withBalance = (draft, openingBalance) =>
  openingBalance === draft.openingBalance
    ? draft
    : { ...draft, openingBalance, openingMonths: null };

/** The drafts with their `typeId`, and the `unitTypes` and `feePlan` that their fees come to. */
export function withFeePlan(f, drafts, plan, known) {
  if (!plan.amountPerUnit) return { units: drafts };
  const nameFor = (factor) =>
    f.t([`unitList.type.${factor * 100}`, 'unitList.type.other'], {
      percent: Math.round(factor * 100),
    });
  const { unitTypes, typeIds, fixedFees } = typesFromFees(drafts, {
    ...plan,
    known,
    newId,
    nameFor,
  });
  return {
    units: drafts.map((draft) => ({ ...draft, typeId: typeIds[draft.id] })),
    unitTypes,
    feePlan: { ...plan, fixedFees },
  };
}
