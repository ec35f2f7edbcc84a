import { setTimeout as sleep } from 'node:timers/promises';
import { billingJob } from './billing.js';
import { planWarningsJob } from './plan-warnings.js';
import { remindersJob, resendingJob } from './reminders.js';
import { standingsJob } from './standings.js';
import { tidyingJob } from './tidying.js';

const EVERY_MS = 60_000;
const ROUNDS_AN_HOUR = 60;
// Billing comes first, so that a charge due today is reminded of today.
const EVERY_ROUND = [billingJob, standingsJob, remindersJob, planWarningsJob];
const EVERY_HOUR = [...EVERY_ROUND, resendingJob, tidyingJob];

/** Each job is safe to run at any time, and in several processes at once. */
export async function runJobs(parts, jobs = EVERY_HOUR) {
  for (const job of jobs) {
    await job(parts).catch(({ stack }) =>
      parts.logger.error({ job: job.name, stack }, 'job failed'),
    );
  }
}

/** Runs the jobs every minute. Gives a function that ends this, after the round in hand. */
export function repeatJobs(parts) {
  const stopping = new AbortController();
  const rounds = (async () => {
    for (let round = 1; await sleep(EVERY_MS, true, stopping).catch(() => false); round += 1) {
      await runJobs(parts, round % ROUNDS_AN_HOUR ? EVERY_ROUND : EVERY_HOUR);
    }
  })();
  return () => {
    stopping.abort();
    return rounds;
  };
}
