// Writes the API reference from the routes and the schemas that validate them: npm run docs:api
import { readFile } from 'node:fs/promises';
import { CAPABILITIES, DEFAULT_VISIBILITY, ROLES, roleCan } from '@sullam/ledger';
import { format } from 'prettier';
import { z } from 'zod';
import { ROUTE_GROUPS } from '../../server/src/routes.js';
import { REFUSALS } from '../../server/src/shared/refusals.js';

const LONGEST_CHOICE = 12;
const FORMATS = { uuid: 'id', date: 'day' };

function typeOf(schema) {
  if (schema.anyOf) return schema.anyOf.map(typeOf).join(' or ');
  if (schema.enum)
    return schema.enum.length > LONGEST_CHOICE
      ? 'code'
      : schema.enum.map((value) => JSON.stringify(value)).join(', ');
  if (schema.items) return `list of ${typeOf(schema.items)}`;
  if (schema.properties) return `{ ${fieldsOf(schema)} }`;
  if (schema.type === 'object')
    return schema.title ?? `unit id to ${typeOf(schema.additionalProperties)}`;
  return FORMATS[schema.format] ?? schema.title ?? schema.type;
}

const fieldsOf = ({ properties, required = [] }) =>
  Object.entries(properties)
    .map(([name, schema]) => `\`${name}${required.includes(name) ? '' : '?'}\` (${typeOf(schema)})`)
    .join(', ');

const inputOf = (title, schema) =>
  schema && `- ${title}: ${fieldsOf(z.toJSONSchema(schema, { io: 'input' }))}`;

function entryOf({ on, summary, access, whenExpired, query, body }) {
  const who = `- Access: ${access}${whenExpired ? ', also in a read-only building' : ''}`;
  return [`### \`${on}\`\n\n${summary}\n`, who, inputOf('Query', query), inputOf('Body', body)]
    .filter(Boolean)
    .join('\n');
}

const refusals = Object.entries(REFUSALS).map(
  ([code, [status, message]]) => `| ${status} | \`${code}\` | ${message} |`,
);

const capabilities = Object.entries(CAPABILITIES).map(([name, meaning]) => {
  const roles = ROLES.filter((role) => roleCan(role, name, DEFAULT_VISIBILITY));
  return `| ${name} | ${meaning} | ${roles.join(', ')} |`;
});

const sections = [
  await readFile(new URL('api-conventions.md', import.meta.url), 'utf8'),
  [
    '## Capabilities\n',
    '| Capability | May | Roles, by default |',
    '| - | - | - |',
    ...capabilities,
  ].join('\n'),
  ...Object.entries(ROUTE_GROUPS).flatMap(([title, routes]) => [
    `## ${title}`,
    ...routes.map(entryOf),
  ]),
  ['## Errors\n', '| Status | Code | Meaning |', '| - | - | - |', ...refusals].join('\n'),
];

process.stdout.write(await format(sections.join('\n\n'), { parser: 'markdown' }));
