import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dayIn,
  dueDateIn,
  nextDuesPeriod,
  periodRuns,
  subscriptionOf,
  trialEndFrom,
} from './index.js';

test('due day 31 is clamped in each month', () => {
  assert.deepEqual(
    ['2027-01', '2027-02', '2027-03', '2028-02'].map((period) => dueDateIn(period, 31)),
    ['2027-01-31', '2027-02-28', '2027-03-31', '2028-02-29'],
  );
});

test('at 00:30 on 1 March in Riyadh it is 1 March', () => {
  const now = Date.parse('2027-02-28T21:30:00Z');
  assert.equal(dayIn('Asia/Riyadh', now), '2027-03-01');
  assert.equal(dayIn('Africa/Casablanca', now), '2027-02-28');
});

test('a trial from 1 May has 60 days and is writable through 29 June', () => {
  const on = (day) => subscriptionOf({ trialEndsAt: trialEndFrom('2027-05-01') }, day);
  assert.equal(on('2027-05-01').trialDaysLeft, 60);
  assert.equal(on('2027-06-29').subscriptionStatus, 'trial');
  assert.equal(on('2027-06-30').subscriptionStatus, 'expired');
});

test('consecutive months fold into runs', () => {
  assert.deepEqual(periodRuns(['2027-01', '2026-12', '2027-03', '2027-01']), [
    ['2026-12', '2027-01'],
    ['2027-03', '2027-03'],
  ]);
});

test('the month suggested for dues is the next one not billed', () => {
  const next = (billedPeriods, openedOn = '2027-01-01') =>
    nextDuesPeriod({ billedPeriods, openedOn, today: '2027-05-10' });
  assert.equal(next([]), '2027-05');
  assert.equal(next(['2027-02']), '2027-03');
  assert.equal(next(['2027-05', '2027-06', '2027-12']), '2027-07');
  assert.equal(next([], '2027-05-10'), '2027-06');
});
