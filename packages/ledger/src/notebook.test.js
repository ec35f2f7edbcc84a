import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodsBetween } from './days.js';
import { notebookColumns } from './notebook.js';

const cycles = [{ from: '2027-01', cycleMonths: 3 }];
const QUARTER = [{ kind: 'dues', months: 3 }];
const BILLED = { '2027-04': QUARTER, '2027-07': QUARTER, '2027-08': [{ kind: 'collection' }] };
const months = periodsBetween('2027-02', '2027-12').map((period) => ({
  period,
  charges: BILLED[period] ?? [],
}));

const page = (last, slots, earlier = 0) =>
  notebookColumns({ months, rows: [{ earlier, left: [] }] }, cycles, last, slots)
    .map(({ period, through, isEarlier }) =>
      isEarlier ? `to ${period.slice(5)}` : `${period.slice(5)}-${through.slice(5)}`,
    )
    .join(', ');

test('a narrow page gives a billed quarter one column, and a month with a charge of its own another', () => {
  assert.equal(page('2027-09', 4), '04-06, 07-07, 08-08');
  assert.equal(page('2027-11', 4), '07-07, 08-08, 10-10, 11-11');
  assert.equal(page('2027-05', 8), '02-02, 03-03, 04-04, 05-05');
});

test('an earlier debt takes a free column, or else the first', () => {
  assert.equal(page('2027-06', 3, 100), 'to 03, 04-06');
  assert.equal(page('2027-09', 3, 100), 'to 04, 07-07, 08-08');
});
