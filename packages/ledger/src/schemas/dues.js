import { z } from 'zod';
import { monthsBetween } from '../days.js';
import { LIMITS } from '../limits.js';
import { NOT_FEE_OR_SPLIT, feePlanSchema, isFeeOrSplit } from './fee-plan.js';
import * as field from './fields.js';

export const duesSchema = z
  .object({
    id: field.id.optional(),
    period: field.period,
    through: field.period.optional(),
    dueDate: field.day.optional(),
    ...field.splitting,
    amountPerUnit: field.amount.optional(),
    overrides: field.amountsByUnit.optional(),
    total: field.amount.optional(),
    splitMode: field.splitMode.optional(),
    fixedFees: field.amountsByUnit.optional(),
    once: z.boolean().optional(),
    fromNowOn: z.boolean().optional(),
    seen: field.seen,
  })
  .refine(
    (body) =>
      isFeeOrSplit(body) ||
      !(body.amountPerUnit || body.total || body.splitMode || body.customAmounts),
    NOT_FEE_OR_SPLIT,
  )
  .refine(
    ({ period, through }) =>
      !through || (through >= period && monthsBetween(period, through) < LIMITS.monthsAtOnce),
    { path: ['through'], error: 'month_range' },
  );

export const duesCorrectionSchema = z.object({
  amounts: field.amountsByUnit.optional(),
  dueDate: field.day.optional(),
  reason: field.reason,
  fromNowOn: z.boolean().optional(),
  feePlan: feePlanSchema.optional(),
  seen: field.seen,
});

export const singleChargeSchema = z.object({
  id: field.id.optional(),
  unitId: field.id,
  name: field.name,
  amount: field.amount,
  dueDate: field.day,
  ownersPay: z.boolean().optional(),
});

export const autoDuesSchema = z.object({ enabled: z.boolean() });

export const duesDraftQuerySchema = z.object({ period: field.period.optional() });

export const chargeQuerySchema = z.object({
  period: field.period.optional(),
  unitId: field.id.optional(),
  ...field.paging,
});
