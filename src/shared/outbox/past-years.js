import { addDays, spanIn, yearOf } from '@sullam/ledger';
import { Failure } from '../api/failure';
import { todayIn } from '../session/today';
import { confirm } from '../ui/prompt';

// An entry asks the server to refuse it if it moves the closing balance of a year that had ended
// when it was made. The server's figures are then put to the user, whatever the kind of entry.

export const lastYearEnd = (building) =>
  addDays(spanIn(building, yearOf(building, todayIn(building.timeZone)))[0], -1);

export const isBackdated = ({ body, unmovedThrough }) =>
  (body?.payments?.[0] ?? body)?.date <= unmovedThrough;

/** The same write once the user has agreed to its effect. Throws if they do not. */
export async function agreedTo(write, failure) {
  const words = (f) => ({
    title: f.t('closing.pastYear'),
    message: f.error(failure),
    action: f.t('closing.changeIt'),
  });
  if (!(await confirm({ words }))) throw new Failure({ code: 'left_unchanged' });
  return { ...write, unmovedThrough: undefined };
}
