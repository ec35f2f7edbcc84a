import { reportEntriesQuerySchema, reportPeriodSchema, yearSchema } from '@sullam/ledger';
import { listReportEntries } from './entries.js';
import { showMeeting } from './meeting.js';
import { showReport } from './service.js';

export const reportRoutes = [
  {
    on: 'GET B/reports/:period',
    summary:
      "For one of the building's years (`YYYY`) or a month, gives `openingBalance, income, otherIncome, expenses, refunds, closingBalance, totalArrears, totalCredit, byCategory, bySource, byMonth, arrears, credits, asOf, beganOn`. `repairIncome` is the part of `income` that receipts name for collections, `before` has the fund's `change` in the period before, and `budget` the year's spending so far against its budget. Those who read the books also get where the closing balance is, as `cashAccounts`, and `owedToPeople`.",
    access: 'seeReports',
    params: reportPeriodSchema,
    run: showReport,
  },
  {
    on: 'GET B/reports/:period/entries',
    summary:
      "Lists the entries that add up to one of a report's figures, newest first. Payments and refunds are for those who read the books, and the rest for those who see expenses.",
    access: 'seeReports',
    params: reportPeriodSchema,
    query: reportEntriesQuerySchema,
    run: listReportEntries,
  },
  {
    on: 'GET B/meetings/:year',
    summary:
      "Gives the year's `units`, each with `opening, billed, paid, balance`, and its `repairs`, each with `total, collected, spent, credited, toCollect` at its end. Billed is net of waivers, and paid of refunds.",
    access: 'readBooks',
    params: yearSchema,
    run: showMeeting,
  },
];
