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
import { Unavailable } from '../../shared/unavailable.js';
import { receiveFile } from './receive.js';
import { UNREADABLE, imageAt, redraw } from './redraw.js';

const UPLOAD = { bytes: LIMITS.photoBytes, tooLarge: 'photo_too_large', unreadable: 'not_a_photo' };
const ACCEPTED = ['image/jpeg', 'image/png', 'image/webp'];
// The app sends no more, but for a long screenshot. Only such a JPEG is cheap to redraw in this process.
const SMALL_PIXELS = 4_000_000;
// A progressive file is decoded whole. A JPEG of the most pixels, as a camera saves it, just fits.
const MOST_DECODED_BYTES = 3 * LIMITS.photoPixels;

const fieldsSchema = z.object({ id: field.id.optional() });
const notAPhoto = () => refuse('not_a_photo');
const smallsTurn = turnsAt('redrawing a photo', { atOnce: 2, waitSeconds: 15 });
const largesTurn = turnsAt('redrawing a large photo', { atOnce: 1, waitSeconds: 18 });

async function redrawApart(path) {
  const script = `${import.meta.dirname}/redraw-process.js`;
  const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000 };
  const { stdout } = await promisify(execFile)(process.execPath, [script, path], options).catch(
    ({ code, signal }) => {
      if (code === UNREADABLE) notAPhoto();
      throw new Unavailable(`The photo's process ended with ${signal ?? code}`);
    },
  );
  return stdout;
}

const redrawHere = (path) => redraw(path).catch(notAPhoto);

function decodedBytesOf({ format, width, height, channels, depth, chromaSubsampling }) {
  const isWide = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return width * height * channels * (isWide ? 2 : 1);
}

/** Judges a file by its content, and gives its format and size. */
async function inspect(path) {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  if (!ACCEPTED.includes((await fileTypeFromFile(path).catch(notAPhoto))?.mime)) notAPhoto();
  const facts = await imageAt(path).metadata().catch(notAPhoto);
  const { format, isProgressive } = facts;
  const pixels = facts.width * facts.height;
  if (pixels > LIMITS.photoPixels || (isProgressive && decodedBytesOf(facts) > MOST_DECODED_BYTES))
    refuse('photo_too_large');
  return { format, isSmall: format === 'jpeg' && !isProgressive && pixels <= SMALL_PIXELS };
}

export async function readPhoto(req, res) {
  const { ctx } = res.locals;
  ctx.photo = await ctx.files.withDraft(async (path) => {
    await receiveFile(req, res, path, UPLOAD);
    const { format, isSmall } = await inspect(path);
    const [takeTurn, draw] = isSmall ? [smallsTurn, redrawHere] : [largesTurn, redrawApart];
    return takeTurn(async () => ({
      ...parseInput(fieldsSchema, req.body),
      format,
      bytes: await draw(path),
      digest: digest(await readFile(path)),
    }));
  });
}
