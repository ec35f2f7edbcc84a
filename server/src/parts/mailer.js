import nodemailer from 'nodemailer';

// A dead mail server must fail before the app's own request times out.
const PATIENCE_MS = 8000;

export function smtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // Beside an address, nodemailer takes its options only from that address's query.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, PATIENCE_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ to, subject, text, textEncoding: 'quoted-printable' }),
  };
}
