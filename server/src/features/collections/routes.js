import { collectionSchema, voidSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { showCollection } from './progress.js';
import { listCollections, raiseCollection, voidCollection } from './service.js';

export const collectionRoutes = [
  {
    on: 'GET B/collections',
    summary: 'Lists the one-off collections.',
    access: 'readBooks',
    ...shortList(listCollections),
  },
  {
    on: 'POST B/collections',
    summary:
      'Charges units for a repair, at once or in monthly instalments, and gives the collection.',
    access: 'keepBooks',
    body: collectionSchema,
    status: 201,
    run: raiseCollection,
  },
  {
    on: 'GET B/collections/:collectionId',
    summary: 'Gives the collection, with `expected`, `collected` and the units that are `unpaid`.',
    access: 'readBooks',
    run: showCollection,
  },
  {
    on: 'POST B/collections/:collectionId/void',
    summary: 'Voids a collection and its charges, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidCollection,
  },
];
