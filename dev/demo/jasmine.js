import { addDays, addMonths, firstDayOf, periodOf, periodsBetween } from '@sullam/ledger';
import { setUpBuilding } from '../harness/building.js';
import { uploadPhoto } from '../harness/photo.js';
import { LOGINS } from './logins.js';
import { pounds } from './pounds.js';

const OWNERS = `أحمد منصور،منى الشريف،رامي فؤاد،هالة يوسف،سامي حداد،ليلى نصار،عمر الخطيب،نادية فهمي
يوسف سالم،رانيا حسن،طارق عبد الله،سلمى رشدي،محمود الجمال،دينا مراد،خالد زكي،ليلى نصار
إيمان صبري،حسام الدين علي،فاطمة النجار،مصطفى كامل،نهى إبراهيم،شريف لطفي،صيدلية الشفاء،بقالة الأمانة`.split(
  /[،\n]/,
);

const SHOPS = ['محل أ', 'محل ب'];

const UNITS = OWNERS.map((ownerName, i) => ({
  label: SHOPS[i - 22] ?? String(i + 1),
  ownerName,
  areaM2: i < 22 ? [150, 100, 125, 125][i % 4] : 40,
  phone: `+2010000000${String(i + 1).padStart(2, '0')}`,
  openingBalance: { 10: -pounds(2400), 19: -pounds(500) }[i],
}));

// How many of the last months each of these units has left unpaid.
const UNPAID = { 2: 3, 3: 1, 6: 1, 11: 8, 16: 1, 18: 2, 'محل ب': 1 };

function billsOf(month) {
  return [
    [
      2,
      { category: 'electricity', vendor: 'كهرباء السلم', amount: pounds(590.5 + 25 * (month % 5)) },
    ],
    [3, { category: 'water', vendor: 'شركة المياه', amount: pounds(870 + 15 * (month % 4)) }],
    [
      5,
      {
        category: 'elevator',
        vendor: 'صيانة المصعد',
        note: 'الصيانة الشهرية',
        amount: pounds(1800),
      },
    ],
    [20, { category: 'cleaning', vendor: 'شركة النقاء', amount: pounds(2200) }],
    [28, { category: 'security', vendor: 'راتب الحارس', amount: pounds(3500) }],
    ...(month % 4 === 2
      ? [
          [
            14,
            {
              category: 'repairs',
              vendor: 'السباك',
              note: 'إصلاح مضخة الخزان',
              amount: pounds(2400 + 300 * month),
            },
          ],
        ]
      : []),
  ];
}

async function liveMonth(b, { period, index, monthsLeft, today, goTo }) {
  const dayOf = (day) => addDays(firstDayOf(period), day - 1);
  await goTo(dayOf(1));
  await b.bill(period, pounds(500));
  await goTo(dayOf(28));
  for (const [i, { label, balance }] of (await b.units()).entries()) {
    const date = [dayOf(1 + ((i * 5 + index) % 12)), today].sort()[0];
    if (balance < 0 && monthsLeft >= (UNPAID[label] ?? 0))
      await b.pay(label, -balance, { date, method: i % 3 ? 'cash' : 'transfer' });
  }
  for (const [day, { amount, ...bill }] of billsOf(index).filter(
    ([day]) => day <= 5 || dayOf(day) <= today,
  )) {
    const receiptFileId = monthsLeft === 0 ? await uploadPhoto(b.person) : null;
    await b.spend(amount, { ...bill, receiptFileId, date: [dayOf(day), today].sort()[0] });
  }
  if (index % 6 === 0)
    await b.post('/incomes', { amount: pounds(3000), date: dayOf(1), source: 'إيجار لوحة السطح' });
}

/** What makes today's screens show every status and every kind of entry. */
async function liveToday(b, { owner, resident }, today) {
  const period = periodOf(today);
  await b.pay('3', pounds(200));
  await b.pay('4', pounds(2500));
  const slip = await b.pay('9', pounds(5000));
  await b.post(`/payments/${slip.id}/void`, { reason: 'سُجّلت لوحدة أخرى بالخطأ' });
  await b.post(`/charges/${(await b.chargeOf('18', period)).id}/waivers`, {
    amount: pounds(100),
    reason: 'اشترى مصابيح السلم',
  });
  await b.post(`/charges/${(await b.chargeOf('محل ب', period)).id}/void`, {
    reason: 'اتفقنا على تأجيل الموعد',
  });
  await b.bill(period, pounds(500), { dueDate: addDays(today, 6) });
  await b.post('/collections', {
    name: 'دهان الواجهة',
    total: pounds(36000),
    splitMode: 'equal',
    dueDate: firstDayOf(addMonths(period, 2)),
    instalments: 3,
  });
  await owner.transfer('6', pounds(500));
  await owner.transfer('16', pounds(500), { note: 'تحويل من حساب زوجي' });
  await b.post('/reminders', { unitIds: resident.building.unitIds });
  await b.invite('owner', ['7']);
}

/** A flat whose last tenant left owing, and one that is being sold with its clearance letter. */
async function changeHands(b, today) {
  const handOver = (label, role, name, months, phone) =>
    b.post(`/units/${b.ids[label]}/households`, {
      role,
      name,
      phone,
      firstDay: firstDayOf(addMonths(today, months)),
    });
  await handOver('18', 'tenant', 'وليد فاروق', -1, '+201000000031');
  await handOver('18', 'tenant', 'مها عبد الرحمن', 0, '+201000000032');
  await handOver('8', 'owner', 'ياسر الدسوقي', 1, '+201000000033');
  await b.post(`/units/${b.ids[8]}/clearances`, {});
}

/** 24 units in Cairo, with a year behind them. */
export async function jasmineHouse(server, admin, { today, goTo }) {
  const periods = periodsBetween(addMonths(today, -12), periodOf(today));
  await goTo(firstDayOf(periods[0]));
  const b = await setUpBuilding(server, {
    admin,
    name: 'عمارة الياسمين',
    openingFund: pounds(8500),
    units: UNITS,
  });
  await b.subscribe();
  await b.subscribe();
  await b.patch('', { howToPay: 'محفظة إلكترونية: 01000000005\nأو نقدًا لأمين الصندوق، شقة ٥' });
  const [flats, shops] = [Object.values(b.ids).slice(0, 22), SHOPS.map((label) => b.ids[label])];
  await b.post('/unit-types', { name: 'محل', factor: 1.5, unitIds: shops });
  await b.post('/unit-groups', { name: 'مستخدمو المصعد', unitIds: flats });
  await b.post('/recurring-charges', {
    name: 'تأمين المصعد',
    total: pounds(4800),
    frequency: 'yearly',
    splitMode: 'equal',
    startDate: firstDayOf(periods[2]),
  });
  const owner = await b.admit('owner', ['6', '16'], LOGINS.owner);
  for (const [index, period] of periods.entries()) {
    await liveMonth(b, { period, index, monthsLeft: periods.length - 1 - index, today, goTo });
  }
  await owner.person.post('/notifications/read', { through: (await owner.inbox())[0].seq });
  const resident = await b.admit('resident', ['3'], {
    ...LOGINS.resident,
    movedInOn: firstDayOf(periods[6]),
  });
  await liveToday(b, { owner, resident }, today);
  await changeHands(b, today);
  return { treasurer: b, owner, resident };
}
