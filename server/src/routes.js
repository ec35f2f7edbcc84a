import { accountRoutes } from './features/account/routes.js';
import { activityRoutes } from './features/activity/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { budgetRoutes } from './features/budgets/routes.js';
import { buildingRoutes } from './features/buildings/routes.js';
import { cashRoutes } from './features/cash/routes.js';
import { categoryRoutes } from './features/categories/routes.js';
import { chargeRoutes } from './features/charges/routes.js';
import { clearanceRoutes } from './features/clearances/routes.js';
import { closingRoutes } from './features/closings/routes.js';
import { collectionRoutes } from './features/collections/routes.js';
import { correctionRoutes } from './features/corrections/routes.js';
import { dashboardRoutes } from './features/dashboard/routes.js';
import { duesRoutes } from './features/dues/routes.js';
import { expenseRoutes } from './features/expenses/routes.js';
import { exportRoutes } from './features/export/routes.js';
import { feePlanRoutes } from './features/fee-plan/routes.js';
import { fileRoutes } from './features/files/routes.js';
import { handoverRoutes } from './features/handovers/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { householdRoutes } from './features/households/routes.js';
import { importRoutes } from './features/imports/routes.js';
import { incomeRoutes } from './features/incomes/routes.js';
import { inviteRoutes } from './features/invites/routes.js';
import { linkRoutes } from './features/links/routes.js';
import { memberRoutes } from './features/members/routes.js';
import { meterRoutes } from './features/meters/routes.js';
import { notebookRoutes } from './features/notebook/routes.js';
import { notificationRoutes } from './features/notifications/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { receiptRoutes } from './features/receipts/routes.js';
import { recurringRoutes } from './features/recurring/routes.js';
import { reminderRoutes } from './features/reminders/routes.js';
import { reportRoutes } from './features/reports/routes.js';
import { sendingRoutes } from './features/sending/routes.js';
import { subscriptionRoutes } from './features/subscription/routes.js';
import { unitLedgerRoutes } from './features/unit-ledger/routes.js';
import { unitRoutes } from './features/units/routes.js';
import { updateRoutes } from './features/updates/routes.js';
import { usualBillRoutes } from './features/usual-bills/routes.js';
import { webRoutes } from './features/web/routes.js';

/** Every route, under its heading in the API reference. */
export const ROUTE_GROUPS = {
  Health: healthRoutes,
  Buildings: [...buildingRoutes, ...dashboardRoutes, ...activityRoutes, ...subscriptionRoutes],
  Units: [...unitRoutes, ...unitLedgerRoutes, ...notebookRoutes, ...importRoutes],
  'Payments and receipts': [...paymentRoutes, ...receiptRoutes],
  'Expenses and other income': [...expenseRoutes, ...incomeRoutes, ...fileRoutes],
  'Categories and usual bills': [...categoryRoutes, ...usualBillRoutes],
  'The cash book': cashRoutes,
  'The fee plan': feePlanRoutes,
  'Dues and charges': [...duesRoutes, ...chargeRoutes, ...meterRoutes, ...correctionRoutes],
  'Recurring charges and collections': [...recurringRoutes, ...collectionRoutes],
  Reports: [...reportRoutes, ...exportRoutes],
  'The year': [...budgetRoutes, ...closingRoutes, ...handoverRoutes],
  'Owners and tenants': [...householdRoutes, ...clearanceRoutes],
  'Members and invites': [...memberRoutes, ...inviteRoutes],
  'Links and sending': [...linkRoutes, ...sendingRoutes],
  Notifications: [...notificationRoutes, ...reminderRoutes],
  'Signing in and the account': [...authRoutes, ...accountRoutes],
  'The app itself': [...updateRoutes, ...webRoutes],
};

export const ROUTES = Object.values(ROUTE_GROUPS).flat();
