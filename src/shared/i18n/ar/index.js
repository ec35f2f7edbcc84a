import account from './account.json';
import activity from './activity.json';
import bills from './bills.json';
import budget from './budget.json';
import building from './building.json';
import calendar from './calendar.json';
import cash from './cash.json';
import closing from './closing.json';
import common from './common.json';
import corrections from './corrections.json';
import documents from './documents.json';
import dues from './dues.json';
import errors from './errors.json';
import expenses from './expenses.json';
import feePlan from './feePlan.json';
import handover from './handover.json';
import home from './home.json';
import invites from './invites.json';
import ledger from './ledger.json';
import meeting from './meeting.json';
import members from './members.json';
import meters from './meters.json';
import names from './names.json';
import notebook from './notebook.json';
import notices from './notices.json';
import outbox from './outbox.json';
import payments from './payments.json';
import photos from './photos.json';
import plan from './plan.json';
import portfolio from './portfolio.json';
import preferences from './preferences.json';
import receipts from './receipts.json';
import recurring from './recurring.json';
import reminders from './reminders.json';
import repairs from './repairs.json';
import reports from './reports.json';
import sending from './sending.json';
import signIn from './signIn.json';
import split from './split.json';
import unitList from './unitList.json';
import unitOrder from './unitOrder.json';
import units from './units.json';

export const ar = {
  account,
  activity,
  bills,
  budget,
  building,
  calendar,
  cash,
  closing,
  common,
  corrections,
  documents,
  dues,
  errors,
  expenses,
  feePlan,
  handover,
  home,
  invites,
  ledger,
  meeting,
  members,
  meters,
  names,
  notebook,
  notices,
  outbox,
  payments,
  photos,
  plan,
  portfolio,
  preferences,
  receipts,
  recurring,
  reminders,
  repairs,
  reports,
  sending,
  signIn,
  split,
  unitList,
  unitOrder,
  units,
};
