import { addDays, addMonths, firstDayOf, periodsBetween } from '@sullam/ledger';
import { mapValues } from 'es-toolkit';
import { setUpBuilding } from '../harness/building.js';
import { LOGINS } from './logins.js';
import { pounds } from './pounds.js';

const lastYearOf = (today) => String(today.slice(0, 4) - 1);

const billsOf = (month) => [
  ['security', 'حراسة ليلية', 1500],
  ['elevator', 'صيانة المصعد', month === 6 ? 3400 : 600],
  ['electricity', 'كهرباء السلم', 380 + 45 * (month % 4)],
  ['cleaning', 'نظافة السلم', 700],
  ...(month % 3 === 1 ? [['repairs', 'السباك', 900 + 150 * (month % 5)]] : []),
];

async function payBills(b, date) {
  for (const [category, vendor, amount] of billsOf(date.slice(5, 7) - 1))
    await b.spend(pounds(amount), { category, vendor, date });
}

const readMeters = (b, period) =>
  b.post('/meter-bills', {
    name: 'المياه',
    period,
    dueDate: b.today(),
    rate: 175,
    readings: Object.values(b.ids).map((unitId, i) => ({
      unitId,
      previous: 310 + 47 * i,
      current: 328.5 + 49 * i,
    })),
  });

/** On the first of a month: last month's bills are entered, and this month's dues come in. */
async function startMonth(b, period, index, isLast) {
  const date = addDays(b.today(), -10);
  if (index > 0) await payBills(b, date);
  if (index % 6 === 3)
    await b.post('/incomes', { amount: pounds(1500), date, source: 'برج الاتصالات' });
  await b.bill(period, pounds(500));
  if (isLast) await readMeters(b, addMonths(period, -1));
  const payments = (await b.units())
    .filter(({ balance }, i) => balance < 0 && (isLast || (i + index) % 5 > 0))
    .map(({ label, balance }) => b.payment(label, -balance));
  await b.post('/payments/batch', { payments });
}

async function handOver(former, admin) {
  const b = await former.admit('owner', ['5'], { person: admin });
  const { id } = await former.post('/handovers', {
    successorId: b.building.membershipId,
    counts: [{ cashAccountId: b.id, counted: (await former.cash())[0] }],
    role: 'auditor',
    note: 'مفتاح الخزينة، وعقد صيانة المصعد',
  });
  await b.post(`/handovers/${id}/accept`);
  return { b: await b.afresh(), auditor: await former.afresh() };
}

/** Opens the building at the start of last year, under a treasurer who hands it over as last month begins. */
export async function openedLastYear(server, { admin, ...details }, { today, goTo }) {
  const periods = periodsBetween(`${lastYearOf(today)}-01`, addMonths(today, -1));
  await goTo(firstDayOf(periods[0]));
  const { name, email } = LOGINS.auditor;
  const former = await setUpBuilding(server, {
    ...details,
    admin: await server.signIn(name, email),
    showsHijri: true,
  });
  await former.subscribe();
  await former.subscribe();
  await former.post('/unit-types', { name: 'مغلقة', factor: 0.5, unitIds: [former.ids[7]] });
  await former.post(`/units/${former.ids[2]}/households`, {
    role: 'tenant',
    name: 'ياسر البنا',
    firstDay: former.today(),
  });
  for (const [index, period] of periods.entries()) {
    await goTo(firstDayOf(period));
    await startMonth(former, period, index, period === periods.at(-1));
  }
  await former.post(`/units/${former.ids[3]}/clearances`, {});
  return handOver(former, admin);
}

/** Enters last month's bills, gives last year and this one a budget each, and closes last year. */
export async function turnTheYear(b, today) {
  await payBills(b, `${addMonths(today, -1)}-21`);
  const lastYear = lastYearOf(today);
  const usual = {
    security: 18_000,
    elevator: 8000,
    cleaning: 9000,
    electricity: 6000,
    repairs: 6000,
  };
  const budgets = { [lastYear]: usual, [today.slice(0, 4)]: { ...usual, elevator: 11_000 } };
  for (const [year, spending] of Object.entries(budgets))
    await b.patch(`/budgets/${year}`, {
      spending: mapValues(spending, pounds),
      reserve: pounds(1000),
      otherIncome: pounds(3000),
    });
  await b.post('/closings', { through: `${lastYear}-12-31` });
}
