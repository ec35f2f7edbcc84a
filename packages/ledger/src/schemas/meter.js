import { z } from 'zod';
import { READING_SCALE } from '../meters.js';
import * as field from './fields.js';

const reading = field.decimal(READING_SCALE);

export const readingSchema = z.object({
  unitId: field.id,
  previous: reading.optional(),
  current: reading,
  fixedFee: field.signedAmount.min(0, 'negative').optional(),
  replaced: z.object({ oldEnd: reading, newStart: reading }).nullish(),
});

export const meterBillSchema = z
  .object({
    id: field.id.optional(),
    name: field.name,
    period: field.period,
    dueDate: field.day,
    rate: field.weight.optional(),
    total: field.amount.optional(),
    readings: field
      .perUnit(readingSchema)
      .refine((all) => all.length > 0, 'no_units_chosen')
      .refine((all) => new Set(all.map(({ unitId }) => unitId)).size === all.length, 'invalid'),
  })
  .refine(({ rate, total }) => (rate === undefined) !== (total === undefined), {
    path: ['rate'],
    error: 'rate_or_total',
  });
