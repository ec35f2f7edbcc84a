import { accountRoutes } from './features/account/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { buildingRoutes } from './features/buildings/routes.js';
import { chargeRoutes } from './features/charges/routes.js';
import { dashboardRoutes } from './features/dashboard/routes.js';
import { duesRoutes } from './features/dues/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { unitLedgerRoutes } from './features/unit-ledger/routes.js';
import { unitRoutes } from './features/units/routes.js';
import { webRoutes } from './features/web/routes.js';

/** Every route, under its heading in the API reference. */
export const ROUTE_GROUPS = {
  Health: healthRoutes,
  'Signing in': authRoutes,
  Account: accountRoutes,
  Buildings: [...buildingRoutes, ...dashboardRoutes],
  Units: [...unitRoutes, ...unitLedgerRoutes],
  'Dues and charges': [...duesRoutes, ...chargeRoutes],
  Payments: paymentRoutes,
  'Web app': webRoutes,
};

export const ROUTES = Object.values(ROUTE_GROUPS).flat();
