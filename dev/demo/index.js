import { addDays, addMonths, dayIn, firstDayOf, periodOf } from '@sullam/ledger';
import { newDayJob } from '../../server/src/jobs/new-day.js';
import { setUpBuilding } from '../harness/building.js';
import { jasmineHouse } from './jasmine.js';
import { LOGINS } from './logins.js';
import { nileTower } from './nile.js';
import { openedLastYear, turnTheYear } from './nile-years.js';

const KUWAITI_OWNERS = [
  'فهد العتيبي',
  'نورة الكندري',
  'بدر المطيري',
  'دلال الصالح',
  'جاسم الفضلي',
  'مريم العنزي',
];

/** As plain as a new user's building, in a three-decimal currency, still on its trial. */
async function salmiyaTower(server, admin) {
  const units = KUWAITI_OWNERS.map((ownerName, i) => ({
    label: String(i + 1),
    ownerName,
    areaM2: 95 + 20 * (i % 3),
  }));
  const b = await setUpBuilding(server, {
    admin,
    name: 'برج السالمية',
    currency: 'KWD',
    country: 'KW',
    timeZone: 'Asia/Kuwait',
    openingFund: 420_500,
    units,
  });
  await b.post('/dues', { period: periodOf(b.today()), total: 160_000, splitMode: 'area' });
  for (const { label, balance } of (await b.units()).slice(0, 4)) await b.pay(label, -balance);
  await b.spend(37_250, { category: 'cleaning', vendor: 'شركة الخليج للنظافة' });
  return b;
}

/** Lives the demo buildings' past through the API, with the server's clock moved along. */
export async function seedDemo(server) {
  const now = new Date(server.clock.now()).toISOString();
  const today = dayIn('Africa/Cairo', server.clock.now());
  async function goTo(day) {
    server.clock.moveTo(day < today ? day : now);
    await newDayJob(server.parts);
  }

  await goTo(firstDayOf(addMonths(today, -12)));
  const admin = await server.signIn(LOGINS.treasurer.name, LOGINS.treasurer.email);
  const people = await jasmineHouse(server, admin, { today, goTo });
  await goTo(addDays(today, -70));
  const expired = await setUpBuilding(server, {
    admin,
    name: 'بيت العائلة',
    units: [{ label: '1' }, { label: '2' }],
  });
  const nile = await nileTower(server, admin, { today, goTo, open: openedLastYear });
  await turnTheYear(nile.nile, today);
  return { ...people, ...nile, expired, kuwait: await salmiyaTower(server, admin) };
}
