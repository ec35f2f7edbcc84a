import { pipeline } from 'node:stream';
import { byUser, limiter } from '../../shared/rate-limit.js';
import { readPhoto } from './read-photo.js';
import { openFile, saveUpload } from './service.js';

export const fileRoutes = [
  {
    on: 'POST /files',
    summary:
      'Takes a JPEG, PNG or WebP as the multipart field `file`, with an optional `id`. Gives `{ id, remoteId, mime }`.',
    access: 'user',
    before: (parts) => [limiter(parts, { name: 'upload', limit: 300, by: byUser }), readPhoto],
    status: 201,
    seconds: 150,
    run: saveUpload,
  },
  {
    on: 'GET /files/:id',
    summary: 'Gives the bytes to someone who may see the row that they belong to.',
    access: 'user',
    run: openFile,
    // A reader who hangs up is no failure.
    send: (res, { mime, stream }) => void pipeline(stream, res.type(mime), () => {}),
  },
];
