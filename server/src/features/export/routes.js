import { languageSchema } from '@sullam/ledger';
import { writeWorkbook } from './workbook.js';

export const exportRoutes = [
  {
    on: 'GET B/export',
    summary: 'Gives the whole ledger as an Excel workbook, with a sheet for each kind of row.',
    access: 'admin',
    query: languageSchema,
    snapshot: true,
    run: writeWorkbook,
    send: (res, bytes, { today }) => res.attachment(`sullam-${today}.xlsx`).send(bytes),
  },
];
