const shape = (unique, blanks = '') => ({
  unique: unique.split(' ').map((key) => key.split('+')),
  blank: Object.fromEntries(
    blanks
      .split(' ')
      .filter(Boolean)
      .map((name) => [name, null]),
  ),
});

/** Each table's unique keys, and the fields that are null until they are set. */
export const SHAPES = {
  activity: shape('seq'),
  buildings: shape(
    'id',
    'country howToPay subscriptionExpiresAt subscriptionOwnerId planId closedAt autoDuesFrom planWarning',
  ),
  charges: shape('id', 'voidReason'),
  collections: shape('id', 'voidReason'),
  devices: shape('token'),
  duesRuns: shape('id', 'voidReason'),
  expenses: shape('id', 'vendor note receiptFileId splitMode voidReason'),
  files: shape('id', 'buildingId'),
  formerAdmins: shape('seq'),
  idempotencyKeys: shape('key+userId'),
  incomes: shape('id', 'note voidReason'),
  invites: shape('id code'),
  memberships: shape('id userId+buildingId'),
  messages: shape('seq', 'userId unitId details'),
  notifications: shape('id'),
  payments: shape('id', 'receiptNo verifyToken receipt'),
  purchases: shape('id'),
  rateLimits: shape('key'),
  recurringCharges: shape('id', 'customAmounts unitIds endDate pauseCause'),
  refunds: shape('id', 'voidReason'),
  reminders: shape('buildingId+day'),
  sessions: shape('tokenHash'),
  signInCodes: shape('identifierHash', 'codeHash lockedUntil'),
  units: shape('id', 'remindedOn'),
  updates: shape('seq'),
  users: shape('id email phone', 'email phone emailAddedAt phoneAddedAt'),
  waivers: shape('id', 'voidReason'),
};
