import { codeCheckSchema, codeRequestSchema, contactLinkSchema, mailboxOf } from '@sullam/ledger';
import { parseInput } from '../../shared/parse-input.js';
import { byAddress, limiter } from '../../shared/rate-limit.js';
import { contactIn, sendCode } from './codes.js';
import { linkContact } from './contacts.js';
import { signIn } from './service.js';
import { endAllSessions, endSession } from './sessions.js';

const byMailbox = (req) => mailboxOf(contactIn(parseInput(codeRequestSchema, req.body)).value);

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
      limiter(parts, { name: 'request-to', limit: 10, by: byMailbox }),
    ],
    status: 202,
    run: sendCode,
  },
  {
    on: 'POST /auth/verify',
    summary:
      'Gives `{ token, user }`. Five wrong guesses at a live code lock the identifier for 15 minutes.',
    access: 'public',
    body: codeCheckSchema,
    before: guessLimit,
    run: signIn,
  },
  {
    on: 'POST /auth/link',
    summary:
      'Adds the email or phone that received the code to the account, tells its earlier contacts, and gives the user. To replace one, `current` is a code sent to it, or to another that the account has had for 7 days.',
    access: 'user',
    body: contactLinkSchema,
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
