import { pipeline } from 'node:stream';
import { languageSchema } from '@sullam/ledger';
import { noop } from 'es-toolkit';
import { noteHangUp } from '../../shared/hang-up.js';
import { exportBooks } from './service.js';

export const exportRoutes = [
  {
    on: 'GET B/export',
    summary: 'Gives the whole ledger as an Excel workbook, with a sheet for each kind of row.',
    access: 'readBooks',
    query: languageSchema,
    before: () => noteHangUp,
    seconds: 120,
    waitsFirst: true,
    run: exportBooks,
    send: (res, file, { today }) =>
      void pipeline(file, res.attachment(`sullam-${today}.xlsx`), noop),
  },
];
