import { reportPeriodSchema } from '@sullam/ledger';
import { showReport } from './service.js';

export const reportRoutes = [
  {
    on: 'GET B/reports/:period',
    summary:
      'For `YYYY` or `YYYY-MM`, gives `openingBalance, income, otherIncome, expenses, refunds, closingBalance, totalArrears, totalCredit, byCategory, byMonth, arrears, asOf`. Those who read the books also get where the closing balance is, as `cashAccounts`, and `owedToPeople`.',
    access: 'seeReports',
    params: reportPeriodSchema,
    run: showReport,
  },
];
