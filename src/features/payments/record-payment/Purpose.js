import { isChosenBy, isInstalment, purposeOf } from '@sullam/ledger';
import { isEqual, uniq, uniqBy } from 'es-toolkit';
import { chargeTitle } from '../../../entities/charge/wording';
import { useFormat } from '../../../shared/i18n';
import { Choices } from '../../../shared/ui';

const MONTHS_AHEAD = [1, 3, 6, 12];

/** Shown only when there is a choice: the unit owes for a repair, or the form came with a purpose. */
export function Purpose({ account, purpose, start, onOldest, onCollection, onStart }) {
  const f = useFormat();
  const open = account?.open ?? [];
  const repairs = uniqBy(open.filter(isInstalment), ({ sourceId }) => sourceId);
  const named = open.filter(isChosenBy(start)).map((debt) => chargeTitle(f, debt));
  const choices = uniqBy(
    [
      { of: {}, title: f.t('payments.oldestFirst'), choose: onOldest },
      ...repairs.map(({ sourceId, name }) => ({
        of: { collectionId: sourceId },
        title: f.text(name),
        choose: () => onCollection(sourceId),
      })),
      { of: start, title: f.list(named) || f.t('payments.asBefore'), choose: onStart },
    ],
    ({ of }) => JSON.stringify(purposeOf(of)),
  );
  return (
    choices.length > 1 && (
      <Choices
        label={f.t('payments.purpose')}
        options={choices.map(({ title }, value) => ({ title, value }))}
        value={choices.findIndex(({ of }) => isEqual(purposeOf(of), purposeOf(purpose)))}
        onChange={(index) => choices[index].choose()}
      />
    )
  );
}

export function PayAhead({ account, purpose, aheadBy, onAhead }) {
  const { t } = useFormat();
  if (!account?.coming) return null;
  // Of two spans that cost the same, the longer is the true one.
  const usual = MONTHS_AHEAD.filter(
    (count, i) =>
      aheadBy(count) > aheadBy(0) && aheadBy(count) !== aheadBy(MONTHS_AHEAD[i + 1] ?? 0),
  );
  const options = uniq([...usual, purpose.months])
    .filter(Boolean)
    .sort((a, b) => a - b)
    .map((count) => ({ value: count, title: t('payments.months', { count }) }));
  return (
    options.length > 0 && (
      <Choices
        label={t('payments.payAhead')}
        options={options}
        value={purpose.months}
        onChange={onAhead}
      />
    )
  );
}
