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
    unitIds: field.unitIds.optional(),
    previewed: field.amountsByUnit.optional(),
    amountPerUnit: field.amount.optional(),
    overrides: field.amountsByUnit.optional(),
    total: field.amount.optional(),
    splitMode: field.splitMode.optional(),
    customAmounts: field.amountsByUnit.optional(),
  })
  .refine(
    (body) => (body.amountPerUnit ? !body.total && !body.splitMode : body.total && body.splitMode),
    { path: ['amountPerUnit'], error: 'amount_or_split' },
  )
  .refine(
    ({ period, through }) =>
      !through || (through >= period && monthsBetween(period, through) < LIMITS.monthsAtOnce),
    { path: ['through'], error: 'month_range' },
  );

export const duesDraftQuerySchema = z.object({ period: field.period.optional() });

export const chargeQuerySchema = z.object({
  period: field.period.optional(),
  kind: z.enum(['dues', 'recurring', 'expenseShare', 'collection']).optional(),
  sourceId: field.id.optional(),
  ...field.paging,
});
