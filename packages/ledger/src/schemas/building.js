import { z } from 'zod';
import { decimalsOf } from '../currency.js';
import { isTimeZone } from '../days.js';
import * as field from './fields.js';

export const unitSchema = z.object({
  id: field.id.optional(),
  label: field.name,
  areaM2: field.weight.nullish(),
  shares: field.weight.nullish(),
  ownerName: field.optionalName,
  phone: field.optionalName,
  openingBalance: field.signedAmount.optional(),
});

export const unitListSchema = z.object({ units: field.perUnit(unitSchema) });

export const unitChangeSchema = unitSchema
  .omit({ id: true })
  .extend({ archived: z.boolean(), reason: field.reason })
  .partial();

const details = z.object({
  name: field.name,
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => decimalsOf(code) !== undefined, 'currency_unknown'),
  country: field.country.nullish(),
  timeZone: z.string().max(64).refine(isTimeZone, 'time_zone_unknown'),
  dueDay: z.int('due_day_range').min(1, 'due_day_range').max(31, 'due_day_range').optional(),
  openingFund: field.signedAmount.optional(),
  openedOn: field.day.optional(),
});

export const buildingSchema = details.extend({ id: field.id.optional(), ...unitListSchema.shape });

export const buildingChangeSchema = details
  .extend({ howToPay: field.note, reason: field.reason })
  .partial();
