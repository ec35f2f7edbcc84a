import { handoverSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { listHandovers } from './reading.js';
import { acceptHandover, declineHandover, offerHandover, withdrawHandover } from './service.js';

export const handoverRoutes = [
  {
    on: 'GET B/handovers',
    summary:
      'Lists the handover records, newest first. A member who does not read the books gets only one that awaits their answer, and those by which they handed over.',
    access: 'member',
    ...shortList(listHandovers),
  },
  {
    on: 'POST B/handovers',
    summary:
      "Counts every box, bank and wallet, freezes the record of the books, offers it to the membership `successorId`, and gives it. `role` and `unitIds` are the caller's own once it is accepted.",
    access: 'manageMembers',
    body: handoverSchema,
    status: 201,
    run: offerHandover,
  },
  {
    on: 'POST B/handovers/:handoverId/accept',
    summary: 'The successor accepts, and becomes an admin. Gives the record.',
    access: 'member',
    whenExpired: true,
    run: acceptHandover,
  },
  {
    on: 'POST B/handovers/:handoverId/decline',
    summary: 'The successor declines. The counts stand.',
    access: 'member',
    whenExpired: true,
    run: declineHandover,
  },
  {
    on: 'POST B/handovers/:handoverId/withdraw',
    summary: 'Takes back a handover that awaits its answer, and gives it. The counts stand.',
    access: 'manageMembers',
    whenExpired: true,
    run: withdrawHandover,
  },
];
