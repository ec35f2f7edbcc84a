import { showDashboard } from './service.js';

export const dashboardRoutes = [
  {
    on: 'GET B/dashboard',
    summary:
      'Gives `{ fundBalance, fundTrend, totalArrears, totalCredit, month, statusCounts, latestExpenses, myUnits, twins, handover }`. Units that are `unbilled` or `waived` are counted apart from the paid. `twins` are pairs of payments that may be the same cash. `handover` is one that waits, for the two who are part of it.',
    access: 'member',
    run: showDashboard,
  },
];
