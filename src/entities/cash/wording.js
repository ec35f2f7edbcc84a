import { isPerson } from '@sullam/ledger';
import { lookIn } from '../../shared/theme';

const KIND_LOOK = {
  cash: { icon: 'safe', tone: 'green' },
  bank: { icon: 'bank-outline', tone: 'purple' },
  wallet: { icon: 'cellphone', tone: 'blue' },
  person: { icon: 'account-outline', tone: 'orange' },
};
const OWED = { icon: 'account-clock-outline', tone: 'red' };

export const accountLook = (account) =>
  isPerson(account) && account.balance < 0 ? OWED : lookIn(KIND_LOOK, account.kind);

export const accountTitle = (f, { name, kind }) =>
  f.text(name) || f.t(kind === 'cash' ? 'cash.firstBox' : `cash.kind.${kind}`);

/** What a person holds or is owed, never with a minus sign. */
export const personWords = (f, balance) =>
  balance === 0
    ? f.t('cash.settled')
    : f.t(balance > 0 ? 'cash.holds' : 'cash.isOwed', { amount: f.amount(Math.abs(balance)) });
