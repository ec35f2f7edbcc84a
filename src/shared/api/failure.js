/** Why a request failed. `status` is 0 when no answer came, and `code` is a translation key. */
export class Failure extends Error {
  constructor({ status, code, fields, details }) {
    super(code);
    Object.assign(this, { status, code, fields, details });
  }
}

/** An answer without our error body came from a proxy or a hotspot's sign-in page, not from us. */
export function failureOf({ response }) {
  const { data, headers } = response ?? {};
  // A download's refusal comes as bytes, like the file that it asked for.
  const isEncoded = data instanceof ArrayBuffer && /json/.test(headers['content-type']);
  const error = (isEncoded ? JSON.parse(new TextDecoder().decode(data)) : data)?.error;
  if (error?.code) return new Failure({ ...error, status: response.status });
  if (response?.status === 413) return new Failure({ status: 413, code: 'request_too_large' });
  return new Failure({ status: 0, code: 'unreachable' });
}

/** The server has said no, and would say it again. Anything else is worth retrying. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);
