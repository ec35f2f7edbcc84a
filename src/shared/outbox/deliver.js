import { request } from '../api/client';
import { newId } from '../api/new-id';
import { uploadPhoto } from '../photos/upload';

/** Sends entries with the token of the user who made them, whoever is signed in by then. */
export function delivererFor(token) {
  let uploadedFor = null;
  return async ({ method, path, body, key, photoId }) => {
    if (photoId && uploadedFor !== key) await uploadPhoto(photoId, { key: newId(), token });
    uploadedFor = key;
    return request({ method, url: path, data: body, key, token });
  };
}
