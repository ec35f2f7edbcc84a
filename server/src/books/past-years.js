import { netFlow, spanIn, yearOf } from '@sullam/ledger';
import { uniq } from 'es-toolkit';
import { refuse } from '../shared/refusals.js';
import { fundOn } from './journal.js';

/** Refuses a finished write if it has moved the closing balance of a year that ended by `through`. */
export async function checkYearsUnmoved(ctx, through) {
  const { building, postings } = ctx;
  const [undone, made] = ['undone', 'made'].map((side) => postings.flatMap((one) => one[side]));
  const years = uniq([...undone, ...made].map(({ day }) => yearOf(building, day))).sort();
  for (const year of years) {
    const [, end] = spanIn(building, year);
    const flowOf = (movements) => netFlow(movements.filter(({ day }) => day <= end));
    const change = flowOf(made) - flowOf(undone);
    if (end > through || change === 0) continue;
    const after = await fundOn(ctx, end);
    refuse('past_year_moves', { year, before: after - change, after });
  }
}
