import { z } from 'zod';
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
