import {
  autoDuesSchema,
  duesDraftQuerySchema,
  duesSchema,
  monthSchema,
  reasonSchema,
  yearSchema,
} from '@sullam/ledger';
import { switchAutoDues } from './automatic.js';
import { listDuesMonths, showDuesMonth } from './history.js';
import { generateDues, showDuesDraft, voidDues } from './service.js';

export const duesRoutes = [
  {
    on: 'POST B/dues',
    summary:
      'Bills `period`, or every month from it to `through`, once for each unit. Gives `{ created, skipped, dueDate }`.',
    access: 'keepBooks',
    body: duesSchema,
    status: 201,
    run: (ctx) => generateDues(ctx, ctx.body),
  },
  {
    on: 'GET B/dues',
    summary:
      "Lists a year's months that have a run, newest first, with `expected` and `collected`.",
    access: 'readBooks',
    query: yearSchema,
    run: listDuesMonths,
  },
  {
    on: 'GET B/dues/draft',
    summary:
      'Gives `{ choices, billed }`: the last choices made, and what each unit is already billed for the period.',
    access: 'readBooks',
    query: duesDraftQuerySchema,
    run: showDuesDraft,
  },
  {
    on: 'PUT B/dues/automatic',
    summary: 'Switches the monthly repeat of the last run, and gives the building.',
    access: 'keepBooks',
    body: autoDuesSchema,
    run: switchAutoDues,
  },
  {
    on: 'GET B/dues/:period',
    summary: 'Gives one month, with the units that are `unpaid` and `unbilled`.',
    access: 'readBooks',
    params: monthSchema,
    run: showDuesMonth,
  },
  {
    on: 'POST B/dues/:period/void',
    summary: "Voids the month's dues. Payments stay, as credit. Gives `{ voided }`.",
    access: 'keepBooks',
    params: monthSchema,
    body: reasonSchema,
    run: voidDues,
  },
];
