import { promisify } from 'node:util';
import { LIMITS, field } from '@sullam/ledger';
import { fileTypeFromBuffer } from 'file-type';
import multer from 'multer';
import sharp from 'sharp';
import { z } from 'zod';
import { parseInput } from '../../shared/parse-input.js';
import { refuse } from '../../shared/refusals.js';

// No upload is ever read twice.
sharp.cache(false);

const ACCEPTED = ['image/jpeg', 'image/png', 'image/webp'];
const fieldsSchema = z.object({ id: field.id.optional() });
const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1000 };
const receive = promisify(multer({ limits }).single('file'));
const notAPhoto = () => refuse('not_a_photo');

/** Reads the upload, judges it by its content, and redraws it without location or other metadata. */
export async function readPhoto(req, res, next) {
  await receive(req, res).catch(({ code }) =>
    code === 'LIMIT_FILE_SIZE' ? refuse('photo_too_large') : notAPhoto(),
  );
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  const type = req.file && (await fileTypeFromBuffer(req.file.buffer).catch(notAPhoto));
  if (!ACCEPTED.includes(type?.mime)) notAPhoto();
  const image = sharp(req.file.buffer, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(notAPhoto);
  if (width * height > LIMITS.photoPixels) refuse('photo_too_large');
  const bytes = await image.rotate().toBuffer().catch(notAPhoto);
  res.locals.ctx.photo = { ...parseInput(fieldsSchema, req.body), format, bytes };
  next();
}
