import { useFormat } from '../../../shared/i18n';
import { retryEntry } from '../../../shared/outbox';
import { useToday } from '../../../shared/session/today';
import { Button } from '../../../shared/ui';

/** The changes that move an entry's closed days to today, in each payment of a batch too. */
function redated({ body, parts, refusal: { fields, details } }, today) {
  const isClosed = (row, name) => (row[name] ? row[name] <= details.day : name in fields);
  const moved = (row) => ({
    ...row,
    ...Object.fromEntries(
      ['date', 'dueDate'].filter((name) => isClosed(row, name)).map((name) => [name, today]),
    ),
  });
  return body.payments
    ? {
        body: { payments: body.payments.map(moved) },
        parts: parts?.map((part) => ({ ...part, body: moved(part.body) })),
      }
    : { body: moved(body) };
}

/** The one-tap way on for an entry that was refused for its day, if it was. */
export function DateRemedy({ entry }) {
  const { t } = useFormat();
  const today = useToday();
  const { code, details } = entry.refusal ?? {};
  const way =
    code === 'past_year_moves'
      ? {
          title: t('closing.changeIt'),
          onPress: () => retryEntry(entry, { unmovedThrough: undefined }),
        }
      : details?.canRedate && {
          title: t('closing.dateToday'),
          onPress: () => retryEntry(entry, redated(entry, today)),
        };
  return way ? <Button {...way} /> : null;
}
