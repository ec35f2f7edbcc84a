import axios from 'axios';
import { currentToken, endSession, useSession } from '../session';
import { stampFrom } from './stamp';
import { noteServerTime, setOnline } from './connection';
import { failureOf, isRefusal } from './failure';
import { newId } from './new-id';

const TIMEOUT_MS = 15_000;

// No default content type: with one, axios would turn an upload's FormData into JSON.
export const http = axios.create({ timeout: TIMEOUT_MS });

export function setServerAddress(address) {
  http.defaults.baseURL = address.replace(/\/+$/, '');
}

/** One request. Takes axios's options, and `key` for a write. Gives `{ data, stamp }` or throws a Failure. */
export async function exchange({ key, token, ...options }) {
  try {
    token ??= useSession.getState().token ?? (await currentToken());
    const headers = {
      ...options.headers,
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': key,
    };
    const response = await http.request({ ...options, headers });
    // A hotspot's sign-in page answers 200 too, and must never pass for "saved".
    if (typeof response.data !== 'object' || /html/.test(response.headers['content-type']))
      throw new Error('Not our server');
    noteServerTime(response.headers.date);
    setOnline(true);
    return { data: response.data, stamp: stampFrom(response.headers) };
  } catch (error) {
    const failure = failureOf(error);
    if (!options.signal?.aborted) setOnline(failure.status !== 0);
    if (failure.status === 401 && token && token === useSession.getState().token)
      await endSession({ byServer: true });
    throw failure;
  }
}

export const request = async (options) => (await exchange(options)).data;

export const get = (url, params) => request({ url, params });

const RETRY_WITHIN_MS = 5 * 60_000;

// By address: the last write that got no answer.
const unanswered = new Map();

/** A write that needs the network now. Trying it again after a lost answer reuses its key. */
export async function send(method, url, data) {
  const content = JSON.stringify([method, data]);
  const last = unanswered.get(url);
  const key =
    last?.content === content && Date.now() - last.at < RETRY_WITHIN_MS ? last.key : newId();
  unanswered.delete(url);
  try {
    return await request({ method, url, data, key });
  } catch (failure) {
    if (!isRefusal(failure)) unanswered.set(url, { content, key, at: Date.now() });
    throw failure;
  }
}
