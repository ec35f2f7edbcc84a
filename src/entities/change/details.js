import { chargeTitle } from '../charge/wording';
import { categoryNameWords } from '../expense/categories';

const WORDS = {
  amount: (f, amount) => f.money(amount),
  at: (f, instant) => f.moment(instant),
  category: categoryNameWords,
  cause: (f, code) => f.error({ code }),
  charge: (f, charge) => chargeTitle(f, charge),
  count: (f, count) => count,
  day: (f, day) => f.day(day),
  label: (f, label) => f.unit(label),
  leftOut: (f, labels) => f.list(labels.map(f.unit)),
  name: (f, name) => f.text(name),
  period: (f, period, { months }) => f.cycle({ period, months }),
  reason: (f, reason) => f.text(reason),
  receiptNo: (f, number) => f.code(number),
  year: (f, year) => f.yearName(year),
  role: (f, role) => f.t(`members.role.${role}`),
  sent: (f, amount) => f.money(amount),
};

/** The details of a logged action, a notification or a queued write, each put into words. */
export const detailWords = (f, details = {}) =>
  Object.fromEntries(
    Object.entries(WORDS)
      .filter(([name]) => details[name] != null)
      .map(([name, word]) => [name, word(f, details[name], details)]),
  );

/** A line of the log as a sentence: who did what. */
export function deedWords(f, { action, actorId, actorName, memberName, details }) {
  const person = (name) => f.text(name) || f.t('activity.formerMember');
  return f.t(`activity.did.${action}`, {
    ...detailWords(f, details),
    actor: actorId ? person(actorName) : f.t('common.appName'),
    member: person(memberName),
  });
}
