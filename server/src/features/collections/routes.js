import { collectionSchema, finishSchema, voidSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { finishCollection, reopenCollection } from './finishing.js';
import { listCollections, showCollection } from './progress.js';
import { raiseCollection, voidCollection } from './service.js';

export const collectionRoutes = [
  {
    on: 'GET B/collections',
    summary: 'Lists the one-off collections.',
    access: 'seeFund',
    ...shortList(listCollections),
  },
  {
    on: 'POST B/collections',
    summary:
      'Charges units for a repair, at once or in instalments `everyMonths` apart, and gives the collection.',
    access: 'keepBooks',
    body: collectionSchema,
    status: 201,
    run: raiseCollection,
  },
  {
    on: 'GET B/collections/:collectionId',
    summary:
      'Gives the collection, with `expected, collected, spent, inHand, credited`, its `expenses`, its `units` by instalment with the late ones first, and those that are `unpaid`. A member gets their own share, and null for what they may not see.',
    access: 'seeFund',
    run: showCollection,
  },
  {
    on: 'POST B/collections/:collectionId/finish',
    summary:
      'Finishes a repair, and gives it. What was charged beyond its cost stays in the fund or, with `surplus: "credit"`, is waived by the same split.',
    access: 'keepBooks',
    body: finishSchema,
    run: finishCollection,
  },
  {
    on: 'POST B/collections/:collectionId/reopen',
    summary: 'Undoes a finish and what it credited, and gives the collection.',
    access: 'keepBooks',
    body: voidSchema,
    run: reopenCollection,
  },
  {
    on: 'POST B/collections/:collectionId/void',
    summary: 'Voids a collection and its charges, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidCollection,
  },
];
