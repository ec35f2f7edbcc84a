import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

/** A day's `{ year, month, day }` by Umm al-Qura. It needs no Intl, which differs between phones. */
export const hijriOf = (day) => toCalendar(parseDate(day), new IslamicUmalquraCalendar());
