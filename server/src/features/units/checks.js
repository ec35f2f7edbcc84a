import { labelKey, normalisePhone } from '@sullam/ledger';
import { compact, uniq } from 'es-toolkit';
import { found, refuse } from '../../shared/refusals.js';
import { checkOpeningFits } from '../buildings/opening.js';
import { allUnits } from './lookup.js';

export function storedPhone({ phone, label }, { country }) {
  return (
    phone && (normalisePhone(phone, country) ?? refuse('phone_invalid', { field: 'phone', label }))
  );
}

async function checkLabels(ctx) {
  const seen = new Set();
  for (const { label } of await allUnits(ctx, ['label'])) {
    if (seen.has(labelKey(label))) refuse('label_taken', { field: 'label', label });
    seen.add(labelKey(label));
  }
}

/** Checks the building once these fields have been saved, for new units or changed ones. */
export async function checkSaved(ctx, saved) {
  const typeIds = uniq(compact(saved.map(({ typeId }) => typeId)));
  found(
    (await ctx.store.unitTypes.count({ id: typeIds, buildingId: ctx.building.id })) ===
      typeIds.length,
  );
  if (saved.some(({ label }) => label)) await checkLabels(ctx);
  if (saved.some(({ openingBalance }) => openingBalance))
    await checkOpeningFits(ctx, 'openingBalance');
}
