import { exchange, request } from '../api/client';
import { useConnection } from '../api/connection';
import { newId } from '../api/new-id';
import { paths } from '../api/paths';
import { uploadPhoto } from '../photos/upload';

export const photosOf = ({ photoId, morePhotoIds = [] }) =>
  [photoId, ...morePhotoIds].filter(Boolean);

/** Sends entries with the token of the user who made them, whoever is signed in by then. */
export function senderFor(token) {
  let uploadedFor = null;
  return {
    async prepare(entry) {
      const { key } = entry;
      // A write with no answer may have landed. Asking first keeps it editable while offline.
      if (!useConnection.getState().online) await request({ url: paths.me, token });
      for (const photoId of uploadedFor === key ? [] : photosOf(entry))
        await uploadPhoto(photoId, { key: newId(), token }).catch((failure) => {
          throw Object.assign(failure, { details: { ...failure.details, ofPhoto: true } });
        });
      uploadedFor = key;
    },
    async deliver({ method, path, body, key, unmovedThrough }) {
      const headers = { 'Unmoved-Through': unmovedThrough };
      const { data, stamp } = await exchange({
        method,
        url: path,
        data: body,
        key,
        token,
        headers,
      });
      return { answer: data, revision: stamp?.revision };
    },
  };
}
