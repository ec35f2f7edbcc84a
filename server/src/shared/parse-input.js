import { refuse } from './refusals.js';

const MOST_FIELDS = 20;

export function parseInput(schema, input) {
  if (!schema) return {};
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const issues = error.issues.slice(0, MOST_FIELDS).reverse();
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  const tooMany = Object.values(fields).includes('too_many_units');
  return refuse(tooMany ? 'too_many_units' : 'invalid_input', { fields });
}
