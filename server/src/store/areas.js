import { unitBookStore } from '../books/store.js';
import { authStore } from '../features/auth/store.js';
import { buildingStore } from '../features/buildings/store.js';
import { notificationStore } from '../features/notifications/store.js';
import { restoreStore } from '../features/restores/store.js';
import { tableOn } from './table.js';

const AREAS = [authStore, buildingStore, notificationStore, restoreStore, unitBookStore];

export const TABLES = {
  activity: 'activity',
  budgets: 'budgets',
  buildings: 'buildings',
  cashAccounts: 'cash_accounts',
  cashTransfers: 'cash_transfers',
  charges: 'charges',
  clearances: 'clearances',
  collections: 'collections',
  coverage: 'coverage',
  devices: 'devices',
  duesRuns: 'dues_runs',
  expenses: 'expenses',
  feePlans: 'fee_plans',
  files: 'files',
  formerAdmins: 'former_admins',
  handovers: 'handovers',
  households: 'households',
  idempotencyKeys: 'idempotency_keys',
  incomes: 'incomes',
  invites: 'invites',
  memberships: 'memberships',
  messages: 'messages',
  meterBills: 'meter_bills',
  movements: 'movements',
  notifications: 'notifications',
  openCharges: 'open_charges',
  openedMessages: 'opened_messages',
  payments: 'payments',
  purchases: 'purchases',
  rateLimits: 'rate_limits',
  recurringCharges: 'recurring_charges',
  refunds: 'refunds',
  reminders: 'reminders',
  sessions: 'sessions',
  signInCodes: 'sign_in_codes',
  unitEffects: 'unit_effects',
  unitEntries: 'unit_entries',
  unitGroups: 'unit_groups',
  unitTypes: 'unit_types',
  units: 'units',
  updates: 'updates',
  users: 'users',
  usualBills: 'usual_bills',
  waivers: 'waivers',
};

/** Plain storage for each table and view, and each area's joins and sums, on one connection. */
export function areasOn(db) {
  const tables = Object.entries(TABLES).map(([key, name]) => [key, tableOn(db, name)]);
  return Object.assign(Object.fromEntries(tables), ...AREAS.map((area) => area(db)));
}
