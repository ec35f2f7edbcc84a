import { z } from 'zod';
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

const details = z.object({
  amount: field.amount,
  date: field.day,
  category: z.enum(CATEGORIES),
  vendor: field.optionalName,
  note: field.note,
  receiptFileId: field.id.nullish(),
});

export const expenseSchema = details.extend({
  id: field.id.optional(),
  splitMode: field.splitMode.nullish(),
  dueDate: field.day.optional(),
  ownersPay: z.boolean().optional(),
  ...field.splitting,
});

/** An edit names the values that its author has `seen`, or the whole expense's `version`. */
export const expenseChangeSchema = details
  .partial()
  .extend({ version: z.int32().optional(), seen: field.seen })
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
});

export const bookQuerySchema = z.object({
  period: field.period.optional(),
  withVoided: z.stringbool().optional(),
  ...field.paging,
});

export const expenseQuerySchema = bookQuerySchema.extend({
  category: z.enum(CATEGORIES).optional(),
  search: field.name.optional(),
});
