import { randomUUID } from 'node:crypto';

const shape = (unique, blanks = '', defaults = () => ({})) => ({
  defaults,
  unique: unique
    .split(' ')
    .filter(Boolean)
    .map((key) => key.split('+')),
  blank: Object.fromEntries(
    blanks
      .split(' ')
      .filter(Boolean)
      .map((name) => [name, null]),
  ),
});

/** Each table's unique keys, the fields that are null until they are set, and its other defaults. */
export const SHAPES = {
  activity: shape('seq'),
  budgets: shape('buildingId+year'),
  buildings: shape(
    'id',
    'country howToPay subscriptionExpiresAt subscriptionOwnerId planId closedAt autoDuesFrom planWarning monthNames handoverId',
    () => ({ categories: {}, clearanceCount: 0, yearStart: 1, showsHijri: false, closings: [] }),
  ),
  cashAccounts: shape('id', 'name countedOn userId', () => ({ opening: 0, archived: false })),
  cashTransfers: shape('id', 'note feeId voidReason'),
  charges: shape('id', 'voidReason', () => ({ covered: 0 })),
  clearances: shape('id'),
  collections: shape('id', 'voidReason finishedOn'),
  coverage: shape('', '', () => ({ id: randomUUID() })),
  devices: shape('token'),
  duesRuns: shape('id', 'voidReason voidedOn'),
  expenses: shape(
    'id',
    'vendor note receiptFileId splitMode voidReason cashAccountId paidByUnitId collectionId advanceAccountId advanceAmount usualBillId usualPeriod',
    () => ({ moreFileIds: [] }),
  ),
  feePlans: shape('id'),
  files: shape('id', 'buildingId'),
  formerAdmins: shape('seq'),
  handovers: shape('id', 'answeredOn'),
  households: shape('id', 'name phone firstDay lastDay', () => ({
    hadMembers: false,
    leftSpare: false,
    inherits: false,
  })),
  idempotencyKeys: shape('key+userId'),
  incomes: shape('id', 'note voidReason cashAccountId category'),
  invites: shape('id code'),
  memberships: shape('id userId+buildingId', 'cashAccountId', () => ({ households: {} })),
  messages: shape('seq', 'userId unitId details'),
  meterBills: shape('id', 'voidReason'),
  movements: shape(''),
  notifications: shape('id'),
  openedMessages: shape('buildingId+ref'),
  payments: shape('id', 'receiptNo verifyToken receipt twinId forRepairs', () => ({ used: 0 })),
  purchases: shape('id'),
  rateLimits: shape('key'),
  recurringCharges: shape('id', 'customAmounts unitIds endDate pauseCause dueDay groupId', () => ({
    ownersPay: false,
  })),
  refunds: shape('id', 'voidReason cashAccountId', () => ({ covered: 0 })),
  reminders: shape('buildingId+day'),
  sessions: shape('tokenHash'),
  signInCodes: shape('identifierHash', 'codeHash lockedUntil'),
  unitGroups: shape('id'),
  unitTypes: shape('id'),
  units: shape('id', 'remindedOn standing', () => ({
    openingDebtCovered: 0,
    openingCreditUsed: 0,
    bills: [],
  })),
  updates: shape('seq'),
  users: shape('id email phone', 'email phone emailAddedAt phoneAddedAt'),
  usualBills: shape('id', 'amount advanceAccountId'),
  waivers: shape('id', 'voidReason collectionId'),
};
