import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { FREQUENCIES } from '../recurrence.js';
import * as field from './fields.js';

const namedSplit = z.object({
  id: field.id.optional(),
  name: field.name,
  total: field.amount,
  splitMode: field.splitMode,
  ownersPay: z.boolean().optional(),
  ...field.splitting,
});

export const ruleSchema = namedSplit
  .extend({
    frequency: z.enum(FREQUENCIES),
    startDate: field.day,
    endDate: field.day.nullish(),
    active: z.boolean().optional(),
    dueDay: field.dueDay.nullish(),
    groupId: field.id.nullish(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'ends_before_start',
  });

export const ruleChangeSchema = namedSplit
  .omit({ id: true })
  .extend({ endDate: field.day.nullish(), groupId: field.id.nullish() });

export const ruleEditSchema = ruleChangeSchema.partial().extend({ seen: field.seen });

export const collectionSchema = namedSplit.extend({
  dueDate: field.day,
  instalments: z
    .int('not_whole')
    .min(1, 'instalment_range')
    .max(LIMITS.monthsAtOnce, 'instalment_range')
    .default(1),
  everyMonths: field.cycleMonths.optional(),
  dueDay: field.dueDay.nullish(),
});
