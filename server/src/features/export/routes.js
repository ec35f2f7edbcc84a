import { languageSchema } from '@sullam/ledger';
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
    send: (res, bytes, { today }) => res.attachment(`sullam-${today}.xlsx`).send(bytes),
  },
];
