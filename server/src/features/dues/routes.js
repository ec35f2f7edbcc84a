import {
  autoDuesSchema,
  duesCorrectionSchema,
  duesDraftQuerySchema,
  duesSchema,
  monthSchema,
  voidSchema,
  yearSchema,
} from '@sullam/ledger';
import { switchAutoDues } from './automatic.js';
import { correctDues, voidDues } from './correcting.js';
import { listDuesMonths, showDuesMonth } from './history.js';
import { generateDues, showDuesDraft } from './service.js';

export const duesRoutes = [
  {
    on: 'POST B/dues',
    summary:
      'Bills the cycle that holds `period`, or each up to `through`, once for each unit: by the plan, or by the amounts given. Those make the plan if there is none. They also become it on the first run of a month after all those billed, unless the request names `unitIds` or says `once`. Any other change is for this cycle only, unless it says `fromNowOn`. Gives `{ created, skipped, dueDate }`.',
    access: 'keepBooks',
    body: duesSchema,
    status: 201,
    run: generateDues,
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
      'Gives the plan as `choices`, and for the period what each unit is already `billed`, the months that are `taken`, who is `excused`, its `dueDate` and its `version`.',
    access: 'readBooks',
    query: duesDraftQuerySchema,
    run: showDuesDraft,
  },
  {
    on: 'PUT B/dues/automatic',
    summary: 'Switches billing by the plan at the start of each cycle, and gives the building.',
    access: 'keepBooks',
    body: autoDuesSchema,
    run: switchAutoDues,
  },
  {
    on: 'GET B/dues/:period',
    summary:
      'Gives one month, with its `charges` and `version`, the units that are `unpaid` and `unbilled`, and what the plan says is `missing`. A voided one has its `voidedAmounts`.',
    access: 'readBooks',
    params: monthSchema,
    run: showDuesMonth,
  },
  {
    on: 'PUT B/dues/:period',
    summary:
      "Corrects a billed month in place. An amount of 0 takes a unit out. Payments, waivers and archived units' charges stay. `fromNowOn` makes the changed amounts those units' fixed fees, and a `feePlan` is saved with it. Gives `{ changed, version }`.",
    access: 'keepBooks',
    params: monthSchema,
    body: duesCorrectionSchema,
    run: correctDues,
  },
  {
    on: 'POST B/dues/:period/void',
    summary: "Voids the month's dues. Payments stay, as credit. Gives `{ voided }`.",
    access: 'keepBooks',
    params: monthSchema,
    body: voidSchema,
    run: voidDues,
  },
];
