import { z } from 'zod';
import * as field from './fields.js';

const feeFields = {
  amountPerUnit: field.amount.optional(),
  total: field.amount.optional(),
  splitMode: field.splitMode.optional(),
};

/** A fee for each unit, or a total with its split, and nothing of the other. */
export const isFeeOrSplit = ({ amountPerUnit, total, splitMode, customAmounts }) =>
  Boolean(amountPerUnit ? !total && !splitMode && !customAmounts : total && splitMode);

export const NOT_FEE_OR_SPLIT = { path: ['amountPerUnit'], error: 'amount_or_split' };

export const feePlanSchema = z
  .object({
    id: field.id.optional(),
    from: field.period,
    cycleMonths: field.cycleMonths.optional(),
    ...feeFields,
    customAmounts: field.amountsByUnit.nullish(),
    fixedFees: field.amountsByUnit.optional(),
    automatic: z.boolean().optional(),
    seen: field.seen,
  })
  .refine(isFeeOrSplit, NOT_FEE_OR_SPLIT);

const editOf = (schema) => schema.omit({ id: true }).partial().extend({ seen: field.seen });

export const unitTypeSchema = z.object({
  id: field.id.optional(),
  name: field.name,
  factor: field.decimal(100).max(100, 'amount_too_large'),
  unitIds: field.unitIds.optional(),
});
export const unitTypeChangeSchema = editOf(unitTypeSchema);

export const unitGroupSchema = z.object({
  id: field.id.optional(),
  name: field.name,
  unitIds: field.unitIds.refine((ids) => ids.length > 0, 'no_units_chosen'),
});
export const unitGroupChangeSchema = editOf(unitGroupSchema);
