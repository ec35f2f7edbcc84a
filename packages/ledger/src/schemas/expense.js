import { z } from 'zod';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

export const CATEGORIES = [
  'cleaning',
  'electricity',
  'water',
  'elevator',
  'repairs',
  'security',
  'other',
];

/** With those of what a transfer and a count record by themselves. */
export const STANDARD_CATEGORIES = [...CATEGORIES, 'transferFee', 'shortage'];

/** A building's own category is its id. */
const category = z.union([z.enum(STANDARD_CATEGORIES), field.id]);

/** How a share and the log name a category: a standard one by its key, an own one by its name. */
export const categoryNameIn = ({ categories }, key) => categories?.[key]?.name ?? key;

const details = z.object({
  amount: field.amount,
  date: field.day,
  category,
  vendor: field.optionalName,
  note: field.note,
  receiptFileId: field.id.nullish(),
  moreFileIds: z
    .array(field.id)
    .max(LIMITS.expensePhotos - 1)
    .optional(),
  // Who paid: a cash account, a unit, or nobody yet, so that a person of this name is owed it.
  cashAccountId: field.id.nullish(),
  paidByUnitId: field.id.nullish(),
  owedTo: field.optionalName,
  // The part that is met from what a person was advanced.
  advanceAccountId: field.id.nullish(),
  advanceAmount: field.amount.nullish(),
  collectionId: field.id.nullish(),
});

const split = {
  splitMode: field.splitMode.nullish(),
  dueDate: field.day.optional(),
  ownersPay: z.boolean().optional(),
  ...field.splitting,
};

export const expenseSchema = details.extend({
  id: field.id.optional(),
  ...split,
  // Which of the paying unit's households it was. Its payment keeps this.
  householdId: field.id.nullish(),
  usualBillId: field.id.nullish(),
  usualPeriod: field.period.optional(),
});

/** An edit names the values that its author has `seen`, or the whole expense's `version`. */
export const expenseChangeSchema = details
  .partial()
  .extend({ ...split, version: z.int32().optional(), seen: field.seen })
  .refine(({ version, seen }) => seen || version !== undefined, {
    path: ['version'],
    error: 'required',
  });

export const incomeSchema = z.object({
  id: field.id.optional(),
  amount: field.amount,
  date: field.day,
  source: field.name,
  note: field.note,
  cashAccountId: field.id.nullish(),
});

export const incomeChangeSchema = incomeSchema
  .omit({ id: true })
  .partial()
  .extend({ seen: field.seen });

export const categorySchema = z.object({
  id: field.id.optional(),
  name: field.name,
  icon: z.string().regex(/^[a-z-]{1,40}$/),
});

export const categoryChangeSchema = categorySchema
  .omit({ id: true })
  .extend({ archived: z.boolean(), seen: field.seen })
  .partial();

export const usualBillSchema = z.object({
  id: field.id.optional(),
  name: field.name,
  category,
  amount: field.amount.nullish(),
  advanceAccountId: field.id.nullish(),
});

export const usualBillChangeSchema = usualBillSchema
  .omit({ id: true })
  .partial()
  .extend({ seen: field.seen });

export const usualBillQuerySchema = z.object({ period: field.period.optional() });

export const bookQuerySchema = z.object({
  period: field.period.optional(),
  withVoided: z.stringbool().optional(),
  search: field.name.optional(),
  ...field.paging,
});

export const expenseQuerySchema = bookQuerySchema.extend({ category: category.optional() });
