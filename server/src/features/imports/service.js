import { LIMITS, dayIn, decimalsOf, importPreviewSchema, periodOf } from '@sullam/ledger';
import { pickBy } from 'es-toolkit';
import { parseInput } from '../../shared/parse-input.js';
import { receiveFile } from '../files/receive.js';
import { previewApart } from './reader.js';

const UPLOAD = {
  bytes: LIMITS.importBytes,
  tooLarge: 'import_too_large',
  unreadable: 'import_unreadable',
};

export async function readUpload(req, res) {
  const { ctx } = res.locals;
  ctx.preview = await ctx.files.withDraft(async (path) => {
    await receiveFile(req, res, path, UPLOAD);
    const given = parseInput(importPreviewSchema, pickBy(req.body, Boolean));
    const latest = periodOf(dayIn('UTC', ctx.now.getTime()));
    return previewApart(
      path,
      { ...given, decimals: decimalsOf(given.currency), latest },
      ctx.user.id,
    );
  });
}
