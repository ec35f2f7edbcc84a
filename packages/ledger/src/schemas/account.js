import { z } from 'zod';
import { parseIdentifier } from '../contact.js';
import { compactDigits } from '../digits.js';
import { TOPICS } from '../notices.js';
import * as field from './fields.js';

export const LANGUAGES = ['ar', 'en'];
export const CODE_LENGTH = 6;

const contact = z.object({
  identifier: z.string().max(320).trim().min(1, 'required'),
  country: field.country.optional(),
  locale: z.enum(LANGUAGES).optional(),
});

const reachable = (schema) =>
  schema.refine((body) => parseIdentifier(body.identifier, body.country), {
    path: ['identifier'],
    error: 'identifier_invalid',
  });

export const codeRequestSchema = reachable(contact);

const withCode = contact.extend({
  code: z.string().overwrite(compactDigits).length(CODE_LENGTH, 'code_incomplete'),
});

export const codeCheckSchema = reachable(withCode);

export const contactLinkSchema = reachable(
  withCode.extend({ current: codeCheckSchema.optional() }),
);

export const profileSchema = z
  .object({
    displayName: field.name,
    locale: z.enum(LANGUAGES),
    mutedTopics: field.bounded(z.array(z.enum(TOPICS)), 'invalid'),
    topics: z.partialRecord(z.enum(TOPICS), z.boolean()).meta({ title: 'topic to boolean' }),
  })
  .partial();

export const languageSchema = z.object({ locale: z.enum(LANGUAGES).default('ar') });

export const purchaseSchema = z.object({
  planId: field.name,
  proof: z.string().min(1, 'required').max(100_000),
});
