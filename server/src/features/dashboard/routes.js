import { showDashboard } from './service.js';

export const dashboardRoutes = [
  {
    on: 'GET B/dashboard',
    summary:
      'Gives `{ fundBalance, totalArrears, totalCredit, month, statusCounts, latestExpenses, myUnits }`.',
    access: 'member',
    run: showDashboard,
  },
];
