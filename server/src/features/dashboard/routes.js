import { showDashboard } from './service.js';

export const dashboardRoutes = [
  {
    on: 'GET B/dashboard',
    summary:
      'Gives `{ fundBalance, fundTrend, totalArrears, totalCredit, month, statusCounts, latestExpenses, myUnits, twins }`. A unit that was never billed counts as `unbilled`. `twins` are pairs of payments that may be the same cash.',
    access: 'member',
    run: showDashboard,
  },
];
