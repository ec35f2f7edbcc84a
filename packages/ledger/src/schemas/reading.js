import { z } from 'zod';
import * as field from './fields.js';

export const pageQuerySchema = z.object(field.paging);

export const statementQuerySchema = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'ends_before_start' });
