import { z } from 'zod';
import { monthsBetween } from '../days.js';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

export const pageQuerySchema = z.object(field.paging);

export const offsetQuerySchema = z.object({ after: z.coerce.number().int().min(0).default(0) });

export const statementQuerySchema = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' });

const year = z.string().regex(/^(19[7-9]|2[01]\d)\d$/, 'day_out_of_range');

export const yearSchema = z.object({ year });
export const monthSchema = z.object({ period: field.period });
export const reportPeriodSchema = z.object({ period: z.union([year, field.period]) });

export const monthRangeSchema = z
  .object({ first: field.period, last: field.period })
  .refine(({ first, last }) => first <= last && monthsBetween(first, last) < LIMITS.monthsAtOnce, {
    path: ['last'],
    error: 'month_range',
  });
