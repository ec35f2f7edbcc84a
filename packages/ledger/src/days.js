// Days are `YYYY-MM-DD` and periods `YYYY-MM`. All arithmetic is in UTC, so that the zone of the
// phone or the server never shifts a day.
export const DAY_MS = 24 * 60 * 60 * 1000;
export const FIRST_DAY = '1970-01-01';
export const LAST_DAY = '2199-12-31';

const two = (number) => String(number).padStart(2, '0');
const monthIndex = (period) => Number(period.slice(0, 4)) * 12 + Number(period.slice(5, 7)) - 1;
const zones = new Map();

function zoneOf(timeZone) {
  const key = timeZone.toLowerCase();
  if (!zones.has(key)) {
    const fields = {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hourCycle: 'h23',
    };
    zones.set(key, { clock: new Intl.DateTimeFormat('en-US', { timeZone, ...fields }) });
  }
  return zones.get(key);
}

export function isTimeZone(name) {
  try {
    return Boolean(zoneOf(name));
  } catch {
    return false;
  }
}

/** Intl is slow, and every request asks, so each zone's last answer serves for its minute. */
function clockIn(timeZone, now) {
  const zone = zoneOf(timeZone);
  const minute = Math.floor(now / 60_000);
  if (zone.minute !== minute)
    Object.assign(zone, { minute, parts: zone.clock.format(now).match(/\d+/g) });
  return zone.parts;
}

export const hourIn = (timeZone, now) => Number(clockIn(timeZone, now)[3]);

/** The calendar day in `timeZone` at the instant `now`, in milliseconds. */
export function dayIn(timeZone, now) {
  const [month, day, year] = clockIn(timeZone, now);
  return `${year}-${month}-${day}`;
}

export const periodOf = (day) => day.slice(0, 7);
export const firstDayOf = (period) => `${period}-01`;
export const dayOfMonth = (day) => Number(day.slice(8));

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthsBetween = (from, to) => monthIndex(to) - monthIndex(from);

export function addMonths(period, count) {
  const index = monthIndex(period) + count;
  return `${Math.floor(index / 12)}-${two((index % 12) + 1)}`;
}

export const lastDayOf = (period) => addDays(firstDayOf(addMonths(period, 1)), -1);

/** Day `dueDay` of the period, or its last day when the month is shorter. */
export const dueDateIn = (period, dueDay) =>
  `${period}-${two(Math.min(dueDay, dayOfMonth(lastDayOf(period))))}`;

/** The same day of the month, `count` months on, clamped in a shorter month. */
export const monthsAfter = (day, count) => dueDateIn(addMonths(day, count), dayOfMonth(day));

/** The first and last day of a year (`YYYY`) or a month. */
export const spanOf = (period) =>
  period.length === 4
    ? [`${period}-01-01`, `${period}-12-31`]
    : [firstDayOf(period), lastDayOf(period)];

export const periodsOfYear = (year) => periodsBetween(`${year}-01`, `${year}-12`);

/** Every period from `from` to `to`, both included. */
export const periodsBetween = (from, to) =>
  Array.from({ length: Math.max(0, monthsBetween(from, to) + 1) }, (_, i) => addMonths(from, i));

/** Folds periods into sorted `[first, last]` runs of consecutive months. */
export function periodRuns(periods) {
  const runs = [];
  for (const period of [...new Set(periods)].sort()) {
    const run = runs[runs.length - 1];
    if (run && monthsBetween(run[1], period) === 1) run[1] = period;
    else runs.push([period, period]);
  }
  return runs;
}

export const periodsIn = (runs) => runs.flatMap(([from, to]) => periodsBetween(from, to));
