import { z } from 'zod';
import * as field from './fields.js';

const count = z.coerce.number().int().min(0);

export const inboxQuerySchema = z.object({
  since: count.optional(),
  wait: z.coerce.number().min(0).default(0),
  watch: field.id.optional(),
  revision: count.optional(),
  ...field.paging,
});

export const readMarkSchema = z.object({ through: count });

export const deviceSchema = z.object({
  token: field.name,
  platform: z.enum(['ios', 'android', 'web']),
});
