import nodemailer from 'nodemailer';
import { NotSent } from './not-sent.js';

// A relay that is slow to acknowledge has taken the mail, and giving up on it would send it again.
const PATIENCE_MS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 75_000 };

const NO_SUCH_MAILBOX = [501, 550, 551, 553];

/** A relay also answers 5xx for a wrong password, a refused sender, a quota or its own policy. */
function isRecipientRefused({ command, responseCode, response }) {
  if (command !== 'RCPT TO') return false;
  // RFC 3463: 5.1.x is about the address, but for 7 and 8, which are the sender's.
  const status = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
  if (status) return /^5\.(1\.(?![78]$)|2\.1$)/.test(status);
  return NO_SUCH_MAILBOX.includes(responseCode) && !/relay|auth|sender|quota|limit/i.test(response);
}

function explain(error) {
  const cause = [error.code, error.command, error.responseCode].filter(Boolean).join(' ');
  throw new NotSent(`SMTP: ${cause}`, isRecipientRefused(error));
}

export function smtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // Beside an address, nodemailer takes its options only from that address's query.
  for (const [option, ms] of Object.entries(PATIENCE_MS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, ms);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ to, subject, text, textEncoding: 'quoted-printable' }).catch(explain),
  };
}
