import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { camelCase, mapKeys, pickBy } from 'es-toolkit';
import { z } from 'zod';

const address = (schemes) =>
  z.string().refine((text) => new RegExp(`^(${schemes})://`).test(text) && URL.canParse(text), {
    error: `must be an address that starts with ${schemes.replaceAll('|', ' or ')}`,
  });

const whole = (most) => z.coerce.number('must be a whole number').int().min(0).max(most);

const SETTINGS = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.string().pipe(whole(65535)),
  HOST: z.string(),
  PUBLIC_URL: address('https|http').transform((url) => url.replace(/\/+$/, '')),
  AUTH_SECRET: z.string().min(16, 'must have at least 16 characters'),
  SMTP_URL: address('smtp|smtps'),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }),
  FILES_DIR: z.string().transform((path) => resolve(path)),
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../dist', import.meta.url))),
  SMS_GATEWAY_URL: address('https|http').optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PRIVACY_CONTACT: z.email('must be an email address').optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_FINGERPRINTS: z.string().optional(),
  TRUST_PROXY: whole(10).default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Throws one line that names each missing or wrong setting. `only` narrows it for a command. */
export function readSettings(env, only) {
  const { data, error } = (only ? SETTINGS.pick(only) : SETTINGS).safeParse(pickBy(env, Boolean));
  if (!error) return mapKeys(data, (_, name) => camelCase(name));
  const describe = ({ path: [name], message }) =>
    `${name} ${{ required: 'is not set', invalid: 'is not valid' }[message] ?? message}`;
  throw new Error(error.issues.map(describe).join('; '));
}
