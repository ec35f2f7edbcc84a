import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { pipeline } from 'node:stream';

/** A proxy in front of a local server. Set its `state` to `up`, `failing` (502) or `unreachable`. */
export async function gatewayTo(serverUrl) {
  const proxy = createServer((asked, res) => {
    if (gateway.state === 'unreachable') return res.destroy();
    if (gateway.state === 'failing') return res.writeHead(502).end('Bad Gateway');
    const { method, headers } = asked;
    const onward = request(
      serverUrl,
      { path: asked.url, method, headers, agent: false },
      (answer) => pipeline(answer, res.writeHead(answer.statusCode, answer.headers), () => {}),
    );
    res.on('close', () => onward.destroy());
    return asked.pipe(onward).on('error', () => res.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    state: 'up',
    url: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  };
  return gateway;
}
