import { z } from 'zod';
import { decimalsOf } from '../currency.js';
import * as field from '../schemas/fields.js';

// Every field of a multipart form is text.
const typed = (schema) => z.coerce.number().pipe(schema).optional();

export const importPreviewSchema = z.object({
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => decimalsOf(code) !== undefined, 'currency_unknown'),
  country: field.country.optional(),
  sheet: typed(z.int().min(0)),
  positiveIs: z.enum(['owed', 'credit']).optional(),
  through: field.period.optional(),
  fee: typed(field.amount),
  year: typed(z.int().min(2000).max(2099)),
  crossIs: z.enum(['paid', 'unpaid']).optional(),
  amountsAre: z.enum(['paid', 'owed']).optional(),
});
