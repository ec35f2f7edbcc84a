/** Everything that a member may be allowed to do, as the API reference describes it. */
export const CAPABILITIES = {
  seeFund: 'see the fund balance, and their own share of a repair',
  seeExpenses: 'see expenses and other income',
  seeOtherUnits: "see other units' labels and balances",
  seeReports: 'see reports and totals',
  seeHistory: "see a unit's whole time with its owner, and its tenants' entries in outline",
  holdUnits: 'be linked to units, and see and hear of their entries',
  sendMoney: "send in their units' payments for review",
  takeMoney: 'record payments that are confirmed at once',
  collectCash: "see units' names, and take only cash, into a cash account of their own",
  readBooks: "read and export every unit's entries, the billing and the log",
  keepBooks: 'bill, spend, review, correct, remind, and change units',
  manageMembers: 'see contact details, invite and remove members, and set what they see',
  manageBuilding: 'change the building, and buy its subscription',
};

const NEIGHBOUR = ['seeFund', 'holdUnits'];
const READER = [
  ...NEIGHBOUR,
  'seeExpenses',
  'seeOtherUnits',
  'seeReports',
  'seeHistory',
  'readBooks',
];

const ROLE_CAPABILITIES = {
  auditor: READER,
  collector: ['seeOtherUnits', 'takeMoney', 'collectCash'],
  admin: [...READER, 'takeMoney', 'keepBooks', 'manageMembers', 'manageBuilding'],
  owner: [...NEIGHBOUR, 'sendMoney', 'seeHistory'],
  resident: [...NEIGHBOUR, 'sendMoney'],
};

/** The capabilities that a building switches on or off for its owners and its residents. */
const SWITCHES = {
  seeExpenses: 'showAllExpenses',
  seeOtherUnits: 'showOtherUnits',
  seeReports: 'showReports',
};

const ROLE_DEFAULT = { showAllExpenses: true, showOtherUnits: false, showReports: true };

export const DEFAULT_VISIBILITY = { owner: ROLE_DEFAULT, resident: ROLE_DEFAULT };

export const ROLES = Object.keys(ROLE_CAPABILITIES);

/** A role that this version does not know may do nothing. */
export function roleCan(role, capability, visibility) {
  if (!CAPABILITIES[capability]) throw new TypeError(`No such capability: ${capability}`);
  return Boolean(
    ROLE_CAPABILITIES[role]?.includes(capability) || visibility?.[role]?.[SWITCHES[capability]],
  );
}

/** Whether its members own their units, and so neither rent them nor hold an office. */
export const isOwnersRole = (role) => roleCan(role, 'seeHistory') && roleCan(role, 'sendMoney');

export const rolesThatCan = (capability) => ROLES.filter((role) => roleCan(role, capability));

/** The roles that see every unit, whatever the building's switches. */
export const OFFICE_ROLES = rolesThatCan('seeOtherUnits');
