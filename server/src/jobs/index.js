import { setTimeout as sleep } from 'node:timers/promises';
import { billingJob } from './billing.js';
import { planWarningsJob } from './plan-warnings.js';
import { remindersJob } from './reminders.js';
import { standingsJob } from './standings.js';
import { tidyingJob } from './tidying.js';

const EVERY_MS = 60_000;
const ROUNDS_BETWEEN_TIDYING = 60;
// Billing comes first, so that a charge due today is reminded of today.
const EVERY_ROUND = [billingJob, standingsJob, remindersJob, planWarningsJob];

/** Each job is safe to run at any time, and in several processes at once. */
export async function runJobs(parts, jobs = [...EVERY_ROUND, tidyingJob]) {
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
      await runJobs(parts, round % ROUNDS_BETWEEN_TIDYING ? EVERY_ROUND : undefined);
    }
  })();
  return () => {
    stopping.abort();
    return rounds;
  };
}
