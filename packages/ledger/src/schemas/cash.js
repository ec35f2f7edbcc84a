import { z } from 'zod';
import { CASH_KINDS } from '../movements.js';
import * as field from './fields.js';

export const cashAccountSchema = z.object({
  id: field.id.optional(),
  name: field.name,
  kind: z.enum(CASH_KINDS),
  opening: field.signedAmount.optional(),
});

export const cashAccountChangeSchema = cashAccountSchema
  .omit({ id: true })
  .extend({ archived: z.boolean(), seen: field.seen })
  .partial();

export const cashTransferSchema = z
  .object({
    id: field.id.optional(),
    fromId: field.id,
    toId: field.id,
    amount: field.amount,
    date: field.day,
    fee: field.amountOrZero.nullish(),
    note: field.note,
    settles: field.id.nullish(),
  })
  .refine(({ fromId, toId }) => fromId !== toId, { path: ['toId'], error: 'same_cash_account' });

export const cashCountSchema = z.object({
  id: field.id.optional(),
  counted: field.amountOrZero,
  date: field.day,
  note: field.note,
  seen: field.seen,
});

export const cashBookQuerySchema = z.object({
  period: field.period.optional(),
  cashAccountId: field.id.optional(),
  limit: field.paging.limit,
  after: z.coerce.number().int().min(0).default(0),
});

export const finishSchema = z.object({
  surplus: z.enum(['keep', 'credit']).optional(),
  seen: field.seen,
});
