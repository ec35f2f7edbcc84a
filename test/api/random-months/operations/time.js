import { addDays } from '@sullam/ledger';
import { runJobs } from '../../../../server/src/jobs/index.js';

/** Days pass. Either the jobs or the next request bring the building up to date. */
export async function wait({ server, model, below, onNewDay }) {
  model.today = addDays(model.today, 1 + below(25));
  server.clock.moveTo(model.today);
  for (const bill of onNewDay) bill();
  if (below(2)) await runJobs(server.parts);
}
wait.weight = 6;
