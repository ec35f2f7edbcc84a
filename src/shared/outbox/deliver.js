import { request } from '../api/client';

/** Sends entries with the token of the user who made them, whoever is signed in by then. */
export const delivererFor =
  (token) =>
  ({ method, path, body, key }) =>
    request({ method, url: path, data: body, key, token });
