import { z } from 'zod';
import { COUNTRIES } from '../contact.js';
import { FIRST_DAY, LAST_DAY, firstDayOf } from '../days.js';
import { withoutMarks } from '../digits.js';
import { CYCLE_MONTHS } from '../fee-plan.js';
import { LIMITS } from '../limits.js';
import { SPLIT_MODES } from '../split.js';
import { WEIGHT_SCALE } from '../typed-number.js';

// Every message is a translation key, so that one schema serves the form and the server.
z.config({ customError: (issue) => (issue.input == null ? 'required' : 'invalid') });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const isObject = (value) => typeof value === 'object' && value !== null;
const inRange = (value) => value >= FIRST_DAY && value <= LAST_DAY;

const text = (max, tooLong) =>
  z
    .string()
    .overwrite((value) => withoutMarks(value).trim())
    .max(max, tooLong)
    .refine((value) => !UNSTORABLE.test(value), 'bad_characters');

const blankAsNull = (schema) => schema.transform((value) => value || null).nullish();

export const id = z.guid().toLowerCase();
export const name = text(LIMITS.name, 'name_too_long').min(1, 'required');
export const optionalName = blankAsNull(text(LIMITS.name, 'name_too_long'));
export const reason = text(LIMITS.note, 'note_too_long').min(1, 'required');
export const note = blankAsNull(text(LIMITS.note, 'note_too_long'));

export const signedAmount = z
  .number()
  .min(-LIMITS.amount, 'amount_too_large')
  .max(LIMITS.amount, 'amount_too_large')
  .int('not_whole');
export const amountOrZero = signedAmount.min(0, 'negative');
export const amount = signedAmount.min(1, 'amount_not_positive');

export const weight = z
  .number()
  .min(0, 'negative')
  .max(LIMITS.weight, 'amount_too_large')
  .refine(
    (value) => Math.round(value * WEIGHT_SCALE) / WEIGHT_SCALE === value,
    'too_many_decimals',
  );

export const day = z.iso.date().refine(inRange, 'day_out_of_range');
export const period = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine((value) => inRange(firstDayOf(value)), 'day_out_of_range')
  .meta({ title: 'period' });

export const dueDay = z.int('due_day_range').min(1, 'due_day_range').max(31, 'due_day_range');
export const cycleMonths = z.literal(CYCLE_MONTHS);

/** A weight with fewer decimals: at most as many as `scale` has zeros. */
export const decimal = (scale) =>
  weight.refine((value) => Math.round(value * scale) / scale === value, 'too_many_decimals');

/** The values that the user saw, by field, so that nobody's work is undone unseen. */
export const seen = z
  .record(z.string().max(40), z.unknown())
  .meta({ title: 'field to value' })
  .optional();

export const country = z.enum(COUNTRIES);
export const splitMode = z.enum(SPLIT_MODES);

/** The size is checked first, so that an oversized list or map is refused without reading it. */
export const bounded = (schema, message = 'too_many_units') =>
  z.preprocess((value, ctx) => {
    const size = Array.isArray(value) ? value.length : isObject(value) && Object.keys(value).length;
    if (size > LIMITS.units) ctx.addIssue({ code: 'custom', message });
    return value;
  }, schema);

export const perUnit = (item) => bounded(z.array(item));

export const unitIds = perUnit(id);
export const amountsByUnit = bounded(z.record(id, amountOrZero));

/** What every request that splits a total may add to its mode. */
export const splitting = {
  unitIds: unitIds.nullish(),
  customAmounts: amountsByUnit.nullish(),
  previewed: amountsByUnit.nullish(),
};

/** Query fields of a paged list. */
export const paging = {
  limit: z.coerce.number().int().min(1).max(LIMITS.page, 'page_too_large').default(50),
  after: z.string().max(200).optional(),
};
