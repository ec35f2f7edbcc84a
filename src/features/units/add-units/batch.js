import { changedFields, placesAmong, unitSchema } from '@sullam/ledger';
import { omit, partition, pick } from 'es-toolkit';
import { draftOf, draftOfSaved } from '../../../entities/unit-list/drafts';

function changeOf({ before, typeId, ...draft }) {
  const names = changedFields(before, draft);
  if (names.length === 0 && !typeId) return [];
  const seen = omit(pick(before, names), ['openingMonths']);
  return [{ id: draft.id, ...pick(draft, names), ...(typeId && { typeId }), seen }];
}

/** The request for some drafts: new units, each in its label's place, and changes to `saved` ones. */
export function batchOf({ units: drafts, ...plan }, saved) {
  const [changed, added] = partition(drafts, ({ before }) => before);
  const placeOf = placesAmong(saved);
  return {
    ...plan,
    units: added.map((unit) =>
      unitSchema.parse({ ...unit, beforeId: saved[placeOf(unit.label)]?.id }),
    ),
    changes: changed.flatMap(changeOf),
  };
}

/** The listed units without what this waiting batch has laid over them. */
export function withoutBatch(listed, { units, changes = [] }) {
  const [added, changed] = [units, changes].map((rows) => new Set(rows.map(({ id }) => id)));
  return listed
    .filter(({ id }) => !added.has(id))
    .map((unit) => (changed.has(unit.id) && unit.saved) || unit);
}

/** The drafts of a batch that was not saved, to be edited again. */
export function draftsIn({ units, changes = [], unitTypes = [], feePlan }, saved) {
  function withFee(draft) {
    if (!feePlan) return draft;
    const factor = unitTypes.find(({ id }) => id === draft.typeId)?.factor ?? 1;
    return {
      ...draft,
      fee: feePlan.fixedFees[draft.id] ?? Math.round(feePlan.amountPerUnit * factor),
    };
  }
  const changed = changes.flatMap((change) => {
    const before = saved.find(({ id }) => id === change.id);
    return before ? [{ ...draftOfSaved(before), ...change }] : [];
  });
  return [...changed, ...units.map(draftOf)].map(withFee);
}
