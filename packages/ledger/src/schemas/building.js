import { z } from 'zod';
import { decimalsOf } from '../currency.js';
import { isTimeZone } from '../days.js';
import { LIMITS } from '../limits.js';
import { MONTH_NAME_SETS } from '../month-names.js';
import { feePlanSchema, unitTypeSchema } from './fee-plan.js';
import * as field from './fields.js';

export const unitSchema = z.object({
  id: field.id.optional(),
  label: field.name,
  areaM2: field.weight.nullish(),
  shares: field.weight.nullish(),
  ownerName: field.optionalName,
  phone: field.optionalName,
  openingBalance: field.signedAmount.optional(),
  openingMonths: z
    .array(z.object({ period: field.period, amount: field.amount }))
    .max(240)
    .nullish(),
  typeId: field.id.nullish(),
  beforeId: field.id.nullish(),
});

export const unitChangeSchema = unitSchema
  .omit({ id: true, beforeId: true })
  .extend({ archived: z.boolean(), reason: field.reason, voidAhead: z.boolean(), seen: field.seen })
  .partial();

const withUnits = {
  units: field.perUnit(unitSchema),
  unitTypes: z
    .array(unitTypeSchema.omit({ unitIds: true }))
    .max(LIMITS.unitTypes)
    .optional(),
  feePlan: feePlanSchema.optional(),
};

export const unitListSchema = z.object({
  ...withUnits,
  changes: field.perUnit(unitChangeSchema.extend({ id: field.id })).optional(),
});

export const unitOrderSchema = z.object({ unitIds: field.unitIds, seen: field.seen });

const details = z.object({
  name: field.name,
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => decimalsOf(code) !== undefined, 'currency_unknown'),
  country: field.country.nullish(),
  timeZone: z.string().max(64).refine(isTimeZone, 'time_zone_unknown'),
  dueDay: field.dueDay.optional(),
  openingFund: field.signedAmount.optional(),
  openedOn: field.day.optional(),
  yearStart: z.int().min(1).max(12).optional(),
  monthNames: z.enum(MONTH_NAME_SETS).nullish(),
  showsHijri: z.boolean().optional(),
});

export const buildingSchema = details.extend({ id: field.id.optional(), ...withUnits });

export const buildingChangeSchema = details
  .extend({ howToPay: field.note, reason: field.reason, seen: field.seen })
  .partial();
