import { setTimeout as sleep } from 'node:timers/promises';
import { sendAllMessages, sendNewMessages } from '../features/messages/service.js';
import { recoverIfRestored } from '../features/restores/service.js';
import { passOver } from './each-building.js';
import { newDayJob } from './new-day.js';
import { planWarningsJob } from './plan-warnings.js';
import { remindersJob } from './reminders.js';
import { tidyingJob } from './tidying.js';

const EVERY_MS = 60_000;
const ROUNDS_AN_HOUR = 60;
// Billing comes before reminders, so that a charge due today is reminded of today.
const BOOKKEEPING = [recoverIfRestored, newDayJob, remindersJob, planWarningsJob];
// Each runs by itself, so that a slow mail relay delays no billing.
const SCHEDULES = [
  { everyMinute: BOOKKEEPING, everyHour: [...BOOKKEEPING, tidyingJob] },
  { everyMinute: [sendNewMessages], everyHour: [sendAllMessages] },
];

/** Each job is safe to run at any time, and in several processes at once. */
export async function runJobs(parts, jobs = SCHEDULES.flatMap(({ everyHour }) => everyHour)) {
  for (const job of jobs) {
    if (parts.stopping?.aborted) return;
    await job(parts).catch(passOver(parts, { job: job.name }));
  }
}

/** Runs every job now, and then on its schedule. Gives a function that ends this. */
export function repeatJobs(parts) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = SCHEDULES.map(async ({ everyMinute, everyHour }) => {
    for (let round = 0; !signal.aborted; round += 1) {
      await runJobs(
        { ...parts, stopping: signal },
        round % ROUNDS_AN_HOUR ? everyMinute : everyHour,
      );
      await sleep(EVERY_MS, null, { signal }).catch(() => {});
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
