import { codeCheckSchema, codeRequestSchema, parseIdentifier } from '@sullam/ledger';
import { parseInput } from '../../shared/parse-input.js';
import { byAddress, limiter } from '../../shared/rate-limit.js';
import { sendCode } from './codes.js';
import { linkContact, signIn } from './service.js';
import { endAllSessions, endSession } from './sessions.js';

function byIdentifier(req) {
  const { identifier, country } = parseInput(codeRequestSchema, req.body);
  return parseIdentifier(identifier, country).value;
}

// The limits by address leave room for a whole building behind one router.
const guessLimit = (parts) => limiter(parts, { name: 'verify', limit: 1000, by: byAddress });

export const authRoutes = [
  {
    on: 'GET /auth/methods',
    summary: 'Gives `{ email, phone }`: the ways in which this server can send a code.',
    access: 'public',
    run: ({ sms }) => ({ email: true, phone: Boolean(sms) }),
  },
  {
    on: 'POST /auth/request',
    summary: 'Sends a six-digit code that lasts 10 minutes. `country` reads a local phone number.',
    access: 'public',
    body: codeRequestSchema,
    before: (parts) => [
      limiter(parts, { name: 'request', limit: 500, by: byAddress }),
      limiter(parts, { name: 'request-to', limit: 10, by: byIdentifier }),
    ],
    status: 202,
    run: sendCode,
  },
  {
    on: 'POST /auth/verify',
    summary: 'Gives `{ token, user }`. Five wrong codes lock the identifier for 15 minutes.',
    access: 'public',
    body: codeCheckSchema,
    before: guessLimit,
    run: signIn,
  },
  {
    on: 'POST /auth/link',
    summary: 'Adds the email or phone that received the code to the account, and gives the user.',
    access: 'user',
    body: codeCheckSchema,
    before: guessLimit,
    run: linkContact,
  },
  { on: 'POST /auth/sign-out', summary: 'Ends this session.', access: 'user', run: endSession },
  {
    on: 'POST /auth/sign-out-all',
    summary: "Ends all of the user's sessions.",
    access: 'user',
    run: endAllSessions,
  },
];
