const PATIENCE_MS = 8000;

/** Posts `{ to, text }` to the operator's own gateway. Without one, there is no phone sign-in. */
export function gatewaySms({ smsGatewayUrl, smsGatewayToken }) {
  if (!smsGatewayUrl) return null;
  const headers = { 'Content-Type': 'application/json' };
  if (smsGatewayToken) headers.Authorization = `Bearer ${smsGatewayToken}`;
  return {
    async send({ to, text }) {
      const answer = await fetch(smsGatewayUrl, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(PATIENCE_MS),
      });
      if (!answer.ok) throw new Error(`The SMS gateway answered ${answer.status}`);
    },
  };
}
