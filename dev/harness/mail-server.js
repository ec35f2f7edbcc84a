import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const reply = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A real relay that keeps its mails in `sent`. It takes any login but one with the password
 * "wrong", answers `refusals[address]` for a recipient, and goes quiet while `hangs` is set.
 */
export async function mailServer() {
  const relay = { sent: [], refusals: {}, hangs: false, connections: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect(_, done) {
      relay.connections += 1;
      if (!relay.hangs) done();
    },
    onAuth: ({ username, password }, _, done) =>
      done(password === 'wrong' ? reply(535, '5.7.8 Bad login') : null, { user: username }),
    onRcptTo: ({ address }, _, done) =>
      done(relay.refusals[address] && reply(...relay.refusals[address])),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      relay.sent.push({ to: envelope.rcptTo[0].address, text: raw.slice(raw.indexOf('\r\n\r\n')) });
      done();
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    port: smtp.server.address().port,
    close: () => smtp.server.close(),
  });
}
