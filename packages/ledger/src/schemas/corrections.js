import { z } from 'zod';
import * as field from './fields.js';

export const reasonSchema = z.object({ reason: field.reason });

export const voidSchema = reasonSchema.extend({ seen: field.seen });

const amountSchema = reasonSchema.extend({ id: field.id.optional(), amount: field.amount });

export const waiverSchema = amountSchema.extend({ seen: field.seen });

export const refundSchema = amountSchema.extend({
  unitId: field.id,
  date: field.day,
  householdId: field.id.nullish(),
  cashAccountId: field.id.nullish(),
});
