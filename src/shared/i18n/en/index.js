import building from './building.json';
import common from './common.json';
import dues from './dues.json';
import errors from './errors.json';
import home from './home.json';
import ledger from './ledger.json';
import members from './members.json';
import names from './names.json';
import outbox from './outbox.json';
import payments from './payments.json';
import plan from './plan.json';
import preferences from './preferences.json';
import signIn from './signIn.json';
import split from './split.json';
import unitList from './unitList.json';
import units from './units.json';

export const en = {
  building,
  common,
  dues,
  errors,
  home,
  ledger,
  members,
  names,
  outbox,
  payments,
  plan,
  preferences,
  signIn,
  split,
  unitList,
  units,
};
