/** Stands in for the mailer and the SMS gateway: each message is one line of the log. */
export const logSender = {
  async send({ to, subject, text }) {
    const code = /^\d{6}$/m.exec(text)?.[0];
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Message to ${to}: ${subject}`);
  },
};
