import { authStore } from '../features/auth/store.js';
import { buildingStore } from '../features/buildings/store.js';
import { notebookStore } from '../features/notebook/store.js';
import { notificationStore } from '../features/notifications/store.js';
import { restoreStore } from '../features/restores/store.js';
import { unitLedgerStore } from '../features/unit-ledger/store.js';
import { unitStore } from '../features/units/store.js';
import { tableOn } from './table.js';

const AREAS = [
  authStore,
  buildingStore,
  notebookStore,
  notificationStore,
  restoreStore,
  unitStore,
  unitLedgerStore,
];

export const TABLES = {
  activity: 'activity',
  buildings: 'buildings',
  charges: 'charges',
  collections: 'collections',
  devices: 'devices',
  duesRuns: 'dues_runs',
  expenses: 'expenses',
  files: 'files',
  formerAdmins: 'former_admins',
  idempotencyKeys: 'idempotency_keys',
  incomes: 'incomes',
  invites: 'invites',
  memberships: 'memberships',
  messages: 'messages',
  notifications: 'notifications',
  payments: 'payments',
  purchases: 'purchases',
  rateLimits: 'rate_limits',
  recurringCharges: 'recurring_charges',
  refunds: 'refunds',
  reminders: 'reminders',
  sessions: 'sessions',
  signInCodes: 'sign_in_codes',
  units: 'units',
  updates: 'updates',
  users: 'users',
  waivers: 'waivers',
};

/** Plain storage for each table, and each area's joins and sums, on one connection. */
export function areasOn(db) {
  const tables = Object.entries(TABLES).map(([key, name]) => [key, tableOn(db, name)]);
  return Object.assign(Object.fromEntries(tables), ...AREAS.map((area) => area(db)));
}
