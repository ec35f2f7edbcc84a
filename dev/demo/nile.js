import { addMonths, firstDayOf } from '@sullam/ledger';
import { setUpBuilding } from '../harness/building.js';
import { uploadPhoto } from '../harness/photo.js';
import { LOGINS } from './logins.js';
import { pounds } from './pounds.js';

const OWNERS =
  'عادل فوزي،سميرة كمال،وائل درويش،هدى سليمان،ماجد أنور،طارق منصور،عبير حلمي،فاطمة النجار'.split(
    '،',
  );

/** A repair in three instalments, two of which are due. Units 6 and 8 are late. */
async function mendTheLift(b, dueDate, cashAccountId) {
  const terms = {
    name: 'تغيير حبال المصعد',
    total: pounds(24_000),
    splitMode: 'equal',
    dueDate,
    instalments: 3,
  };
  const { id: collectionId } = await b.post('/collections', terms);
  for (const [label, thirds] of Object.entries({ 1: 3, 2: 2, 3: 2, 4: 2, 5: 3, 7: 2, 8: 1 }))
    await b.pay(label, pounds(1000 * thirds), { collectionId, cashAccountId, method: 'transfer' });
  await b.spend(pounds(10_000), {
    category: 'elevator',
    vendor: 'النيل للمصاعد',
    note: 'الدفعة الأولى',
    collectionId,
    cashAccountId,
    receiptFileId: await uploadPhoto(b.person),
    moreFileIds: [await uploadPhoto(b.person)],
  });
}

async function listUsualBills(b, advanceAccountId) {
  const wages = await b.post('/categories', { name: 'الأجور', icon: 'account-hard-hat' });
  await b.post('/usual-bills', {
    name: 'راتب عم سيد',
    category: wages.id,
    amount: pounds(2500),
    advanceAccountId,
  });
  await b.post('/usual-bills', { name: 'كهرباء السلم', category: 'electricity' });
  const lift = await b.post('/usual-bills', {
    name: 'صيانة المصعد',
    category: 'elevator',
    amount: pounds(600),
  });
  await b.spend(lift.amount, { category: 'elevator', vendor: lift.name, usualBillId: lift.id });
}

const openedLastMonth = async (server, details) => ({ b: await setUpBuilding(server, details) });

/** Eight units whose money is in a box, a wallet and the doorman's pocket, in the middle of a repair. */
export async function nileTower(server, admin, { today, goTo, open = openedLastMonth }) {
  const [lastMonth, thisMonth] = [-1, 0].map((months) => addMonths(today, months));
  await goTo(firstDayOf(lastMonth));
  const units = OWNERS.map((ownerName, i) => ({ label: String(i + 1), ownerName }));
  const details = { admin, name: 'برج النيل', openingFund: pounds(10_000), units };
  const { b, auditor } = await open(server, details, { today, goTo });
  await b.subscribe();
  await mendTheLift(b, firstDayOf(lastMonth), await b.openAccount('المحفظة', 'wallet'));
  const collector = await b.admit('collector', [], LOGINS.collector);
  const { cashAccountId } = collector.building;

  await goTo(today);
  await b.bill(thisMonth, pounds(500));
  for (const label of '1235') await collector.pay(label, pounds(500));
  await b.move(cashAccountId, b.id, pounds(1500));
  await listUsualBills(b, cashAccountId);
  await b.spend(pounds(120), {
    category: 'electricity',
    vendor: 'مصابيح السلم',
    paidByUnitId: b.ids[4],
  });
  await b.spend(pounds(880), {
    vendor: 'السباك',
    owedTo: admin.user.displayName,
    splitMode: 'equal',
    dueDate: firstDayOf(addMonths(today, 1)),
  });
  return {
    nile: b,
    auditor,
    collector,
    nileOwner: await b.admit('owner', ['8'], { name: OWNERS[7] }),
  };
}
