import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { RuleError } from '@sullam/ledger';
import multer from 'multer';
import { refuse } from '../../shared/refusals.js';
import { storageFailed } from './service.js';

// Well under what the slowest mobile network carries.
const LEAST_PACE = { bytes: 10_000, everyMs: 15_000 };

function unlessSlow({ socket }, arrival) {
  return new Promise((resolve, reject) => {
    let before = socket.bytesRead;
    const timer = setInterval(() => {
      if (socket.bytesRead - before >= LEAST_PACE.bytes) return void (before = socket.bytesRead);
      clearInterval(timer);
      reject(new RuleError('upload_too_slow'));
    }, LEAST_PACE.everyMs);
    arrival.then(resolve, reject).finally(() => clearInterval(timer));
  });
}

/**
 * Writes the request's one file to `path`, so that an upload in progress costs no memory. Past
 * `bytes` it is refused as `tooLarge`, and a request with no such file as `unreadable`.
 */
export async function receiveFile(req, res, path, { bytes, tooLarge, unreadable }) {
  const limits = { fileSize: bytes, files: 1, fields: 12, fieldSize: 1000 };
  const storage = {
    _handleFile: (_, { stream }, done) =>
      pipeline(stream, createWriteStream(path, { mode: 0o600 }), done),
    _removeFile: (_, __, done) => done(),
  };
  const arrival = promisify(multer({ limits, storage }).single('file'))(req, res).catch((error) => {
    if (error.code === 'LIMIT_FILE_SIZE') refuse(tooLarge);
    if (['open', 'write'].includes(error.syscall)) storageFailed(res.locals.ctx)(error);
    refuse(unreadable);
  });
  await unlessSlow(req, arrival);
  if (!req.file) refuse(unreadable);
}
