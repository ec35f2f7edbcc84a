import { unescape } from 'node:querystring';
import { NotSent } from './not-sent.js';

const PATIENCE_MS = 8000;

/** The gateway's address without its `user:password@`, which goes in a header instead. */
function requestTo(address, token) {
  const { origin, pathname, search, username, password } = new URL(address);
  const login = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  const headers = { 'Content-Type': 'application/json' };
  if (token) headers.Authorization = `Bearer ${token}`;
  else if (username || password) headers.Authorization = `Basic ${login}`;
  return { url: origin + pathname + search, headers };
}

/** Posts `{ to, text }` to the operator's own gateway. Without one, there is no phone sign-in. */
export function gatewaySms({ smsGatewayUrl, smsGatewayToken }) {
  if (!smsGatewayUrl) return null;
  const { url, headers } = requestTo(smsGatewayUrl, smsGatewayToken);
  return {
    async send({ to, text }) {
      const answer = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        // Following a redirect would drop the message, and take the next page for success.
        redirect: 'manual',
        signal: AbortSignal.timeout(PATIENCE_MS),
      }).catch((error) => {
        throw new NotSent(`The SMS gateway did not answer (${error.cause?.code ?? error.name})`);
      });
      await answer.body?.cancel();
      if (!answer.ok) throw new NotSent(`The SMS gateway answered ${answer.status}`);
    },
  };
}
