import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import { STANDARD_CATEGORIES } from './expense.js';
import * as field from './fields.js';

/** The figures of a report that are sums of entries. `income` is `dues` and `repairs` together. */
const REPORT_TERMS = ['income', 'dues', 'repairs', 'otherIncome', 'expenses', 'refunds'];

const categoryKey = z.union([z.enum(STANDARD_CATEGORIES), field.id]);

export const reportEntriesQuerySchema = z.object({
  term: z.enum(REPORT_TERMS).default('expenses'),
  category: categoryKey.optional(),
  source: field.name.optional(),
  ...field.paging,
});

export const closingSchema = z.object({ through: field.day });

export const reopeningSchema = z.object({ reason: field.reason, seen: field.seen });

export const budgetChangeSchema = z
  .object({
    spending: field.bounded(
      z.partialRecord(categoryKey, field.amountOrZero).meta({ title: 'category to integer' }),
      'invalid',
    ),
    reserve: field.amountOrZero,
    otherIncome: field.amountOrZero,
    seen: field.seen,
  })
  .partial();

export const handoverSchema = z.object({
  id: field.id.optional(),
  successorId: field.id,
  counts: z
    .array(z.object({ cashAccountId: field.id, counted: field.amountOrZero, seen: field.seen }))
    .max(LIMITS.cashAccounts),
  role: z.enum(ROLES).optional(),
  unitIds: field.unitIds.optional(),
  note: field.note,
});
