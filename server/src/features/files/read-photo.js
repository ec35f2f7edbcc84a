import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { LIMITS, field } from '@sullam/ledger';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { digest } from '../../shared/hash.js';
import { parseInput } from '../../shared/parse-input.js';
import { refuse } from '../../shared/refusals.js';
import { turnsAt } from '../../shared/turns.js';
import { receiveFile } from './receive.js';
import { imageAt, redraw } from './redraw.js';

const ACCEPTED = ['image/jpeg', 'image/png', 'image/webp'];
// The most that the app itself sends.
const SMALL_PIXELS = 4_000_000;
// A progressive file is decoded whole, at up to two bytes for each colour of each pixel.
const MOST_PROGRESSIVE_SAMPLES = 3 * LIMITS.photoPixels;

const fieldsSchema = z.object({ id: field.id.optional() });
const notAPhoto = () => refuse('not_a_photo');
const smallsTurn = turnsAt('redrawing a photo', { atOnce: 2, waitSeconds: 15 });
const largesTurn = turnsAt('redrawing a large photo', { atOnce: 1, waitSeconds: 18 });

async function redrawApart(path) {
  const script = `${import.meta.dirname}/redraw-process.js`;
  const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000 };
  return (await promisify(execFile)(process.execPath, [script, path], options)).stdout;
}

/** Judges a file by its content, and gives its format and size. */
async function inspect(path) {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  if (!ACCEPTED.includes((await fileTypeFromFile(path).catch(notAPhoto))?.mime)) notAPhoto();
  const { format, width, height, channels, isProgressive } = await imageAt(path)
    .metadata()
    .catch(notAPhoto);
  const pixels = width * height;
  if (
    pixels > LIMITS.photoPixels ||
    (isProgressive && pixels * channels > MOST_PROGRESSIVE_SAMPLES)
  )
    refuse('photo_too_large');
  return { format, isSmall: pixels <= SMALL_PIXELS };
}

export async function readPhoto(req, res) {
  const { ctx } = res.locals;
  ctx.photo = await ctx.files.withDraft(async (path) => {
    await receiveFile(req, res, path);
    const { format, isSmall } = await inspect(path);
    const [takeTurn, draw] = isSmall ? [smallsTurn, redraw] : [largesTurn, redrawApart];
    return takeTurn(async () => ({
      ...parseInput(fieldsSchema, req.body),
      format,
      bytes: await draw(path).catch(notAPhoto),
      digest: digest(await readFile(path)),
    }));
  });
}
