import { z } from 'zod';
import * as field from './fields.js';

export const linkSchema = z.object({ householdId: field.id.nullish() });

export const linksSwitchSchema = z.object({ linksOn: z.boolean() });

// A neighbour's browser asks, so a mangled address still gets the page.
export const linkPageSchema = z.object({
  lang: z.enum(['ar', 'en']).optional().catch(undefined),
  page: z.coerce.number().int().min(1).max(10_000).catch(1).default(1),
});

export const messageMarkSchema = z
  .object({
    kind: z.enum(['receipt', 'invite', 'summary']),
    refs: field.perUnit(z.union([field.id, field.period])),
    skipped: z.boolean().optional(),
  })
  .refine(
    ({ kind, refs }) =>
      refs.every((ref) => field.period.safeParse(ref).success === (kind === 'summary')),
    { path: ['refs'], message: 'invalid' },
  );
