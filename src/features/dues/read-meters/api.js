import { labelKey, meterCharges } from '@sullam/ledger';
import { orderBy, partition, uniqBy } from 'es-toolkit';
import { entryKind } from '../../../shared/outbox';
import { addRows } from '../../../shared/outbox/changes';
import { todayIn } from '../../../shared/session/today';

/** The next round starts from these readings, also before they have synced. */
const asLastRead = (bill) => (answer) => {
  const [[before], others] = partition(
    answer.items,
    ({ name }) => labelKey(name) === labelKey(bill.name),
  );
  const read = meterCharges(bill).map((reading) => ({ ...reading, period: bill.period }));
  const newestFirst = orderBy([...read, ...(before?.readings ?? [])], ['period'], ['desc']);
  const readings = uniqBy(newestFirst, ({ unitId }) => unitId);
  const newest = before?.period > bill.period ? before : { ...bill, readOn: todayIn() };
  return { ...answer, items: [{ ...newest, readings, waiting: true }, ...others] };
};

const saveBill = entryKind('meterBill', {
  title: 'meters.title',
  shows: ({ body, about }, at) => ({
    [at.meters()]: asLastRead(body),
    [at.meterBills()]: addRows([{ id: body.id, readOn: todayIn(), ...about }]),
  }),
  editIn: ({ body }) => ['MeterReadings', { name: body.name }],
});

export const billMeters = (paths, bill, amount) =>
  saveBill({
    path: paths.meterBills(),
    body: bill,
    about: { name: bill.name, period: bill.period, amount },
  });
