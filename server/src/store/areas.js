import { authStore } from '../features/auth/store.js';
import { buildingStore } from '../features/buildings/store.js';
import { unitLedgerStore } from '../features/unit-ledger/store.js';
import { unitStore } from '../features/units/store.js';
import { tableOn } from './table.js';

const AREAS = [authStore, buildingStore, unitStore, unitLedgerStore];

export const TABLES = {
  activity: 'activity',
  buildings: 'buildings',
  charges: 'charges',
  duesRuns: 'dues_runs',
  expenses: 'expenses',
  idempotencyKeys: 'idempotency_keys',
  incomes: 'incomes',
  memberships: 'memberships',
  payments: 'payments',
  rateLimits: 'rate_limits',
  refunds: 'refunds',
  sessions: 'sessions',
  signInCodes: 'sign_in_codes',
  units: 'units',
  users: 'users',
  waivers: 'waivers',
};

/** Plain storage for each table, and each area's joins and sums, on one connection. */
export function areasOn(db) {
  const tables = Object.entries(TABLES).map(([key, name]) => [key, tableOn(db, name)]);
  return Object.assign(Object.fromEntries(tables), ...AREAS.map((area) => area(db)));
}
