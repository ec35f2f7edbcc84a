import { create } from 'zustand';
import { request } from '../api/client';
import { paths } from '../api/paths';
import { unsentPhotos } from './unsent-photos';

const TIMEOUT_MS = 120_000;

/** How much of each photo has gone up, from 0 to 1, by its id. */
export const useUploads = create(() => ({}));

/** Uploads a kept photo under its own id, so that a retry is the same file. Any other is skipped. */
export async function uploadPhoto(id, { key, token }) {
  const photo = await unsentPhotos.open(id);
  if (!photo) return;
  const data = new FormData();
  data.append('id', id);
  data.append('file', photo.part);
  const onUploadProgress = ({ progress }) => useUploads.setState({ [id]: progress });
  try {
    await request({
      method: 'post',
      url: paths.files,
      data,
      key,
      token,
      timeout: TIMEOUT_MS,
      onUploadProgress,
    });
  } finally {
    onUploadProgress({});
  }
}
