import { byUser, limiter } from '../../shared/rate-limit.js';
import { readUpload } from './service.js';

export const importRoutes = [
  {
    on: 'POST /imports/preview',
    summary:
      'Reads a workbook or a text list, sent as the multipart field `file` with `currency`, and saves nothing. Gives `{ units, questions, problems }`; [Importing](importing.md#the-api) has the other fields.',
    access: 'user',
    before: (parts) => [limiter(parts, { name: 'import', limit: 300, by: byUser }), readUpload],
    storesNothing: true,
    seconds: 150,
    run: ({ preview }) => preview,
    send: (res, json) => res.type('json').send(json),
  },
];
