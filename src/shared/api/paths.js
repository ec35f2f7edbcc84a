export const paths = {
  signInMethods: '/auth/methods',
  requestCode: '/auth/request',
  verifyCode: '/auth/verify',
  signOut: '/auth/sign-out',
  signOutAll: '/auth/sign-out-all',
  linkContact: '/auth/link',
  me: '/me',
  devices: '/devices',
  files: '/files',
  previewImport: '/imports/preview',
  notifications: '/notifications',
  markRead: '/notifications/read',
  previewInvite: '/invites/preview',
  redeemInvite: '/invites/redeem',
  verifyReceipt: '/receipts/verify',
  verifyClearance: '/clearances/verify',
  buildings: '/buildings',
};

/** The paths under one building. */
export function pathsIn({ id }) {
  const building = `${paths.buildings}/${id}`;
  const under =
    (name) =>
    (...rest) =>
      [building, name, ...rest].join('/');
  return {
    building,
    buildingId: id,
    cashBook: `${building}/cash-book`,
    dashboard: `${building}/dashboard`,
    activity: `${building}/activity`,
    export: `${building}/export`,
    ledgers: `${building}/ledgers`,
    feePlan: `${building}/fee-plan`,
    close: `${building}/close`,
    leave: `${building}/leave`,
    reminders: `${building}/reminders`,
    subscription: `${building}/subscription`,
    units: under('units'),
    notebook: under('notebook'),
    dues: under('dues'),
    unitTypes: under('unit-types'),
    unitGroups: under('unit-groups'),
    meters: under('meters'),
    meterBills: under('meter-bills'),
    charges: under('charges'),
    waivers: under('waivers'),
    refunds: under('refunds'),
    payments: under('payments'),
    expenses: under('expenses'),
    incomes: under('incomes'),
    cashAccounts: under('cash-accounts'),
    cashTransfers: under('cash-transfers'),
    categories: under('categories'),
    usualBills: under('usual-bills'),
    rules: under('recurring-charges'),
    collections: under('collections'),
    reports: under('reports'),
    households: under('households'),
    members: under('members'),
    invites: under('invites'),
    visibility: under('visibility'),
  };
}
