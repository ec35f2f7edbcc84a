import { randomUUID } from 'node:crypto';

/**
 * A small API client. `call` gives `{ status, body }` whatever the answer; the verbs give the body
 * and throw on a refusal; `refusal` gives "status code" for a request that must fail.
 */
export function apiClient(baseUrl, token) {
  async function call(method, path, body, headers) {
    const isForm = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        'Idempotency-Key': randomUUID(),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const verb = (method) => async (path, body) => {
    const answer = await call(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
  };

  return {
    token,
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    async refusal(...request) {
      const { status, body } = await call(...request);
      return `${status} ${body.error?.code}`;
    },
    /** The same caller, with every path under one building. */
    in: (building) => apiClient(`${baseUrl}/buildings/${building.id}`, token),
  };
}

export const codeIn = (message) => /\d{6}/.exec(message.text)[0];

/** Signs in as the app does, reading the code from the messages that the server has sent. */
export async function signIn(
  { url, sent },
  displayName,
  identifier = `${randomUUID()}@example.com`,
) {
  const visitor = apiClient(url);
  await visitor.post('/auth/request', { identifier });
  const code = codeIn(sent.findLast(({ to }) => to === identifier));
  const { token, user } = await visitor.post('/auth/verify', { identifier, code });
  const client = apiClient(url, token);
  return { ...client, user: displayName ? await client.patch('/me', { displayName }) : user };
}
