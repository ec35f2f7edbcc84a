import { z } from 'zod';
import { monthsBetween } from '../days.js';
import { LIMITS } from '../limits.js';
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
  })
  .refine(
    (body) =>
      body.amountPerUnit
        ? !body.total && !body.splitMode && !body.customAmounts
        : body.total && body.splitMode && !body.overrides,
    { path: ['amountPerUnit'], error: 'amount_or_split' },
  )
  .refine(
    ({ period, through }) =>
      !through || (through >= period && monthsBetween(period, through) < LIMITS.monthsAtOnce),
    { path: ['through'], error: 'month_range' },
  );

export const autoDuesSchema = z.object({ enabled: z.boolean() });

export const duesDraftQuerySchema = z.object({ period: field.period.optional() });

export const chargeQuerySchema = z.object({
  period: field.period.optional(),
  unitId: field.id.optional(),
  ...field.paging,
});
