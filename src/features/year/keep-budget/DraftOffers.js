import { overTwelveMonths, periodOf, periodsBetween, plannedSpending } from '@sullam/ledger';
import { mapValues, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Offers, once each, to mend what would make a draft's fee too high or too low. */
export function DraftOffers({ form, lastYear }) {
  const { t, money, currency } = useFormat();
  const [apart, setApart] = useState(lastYear.billedApart ?? {});
  const [months, setMonths] = useState(
    periodsBetween(periodOf(lastYear.from), periodOf(lastYear.to)).length,
  );
  const totalApart = plannedSpending({ spending: apart });

  function changeSpending(change) {
    const changed = mapValues(form.getValues('spending'), change);
    form.setValue(
      'spending',
      pickBy(changed, (amount) => amount > 0),
    );
  }
  function leaveOut() {
    changeSpending((amount, key) => amount - (apart[key] ?? 0));
    setApart({});
  }
  function scale() {
    const scaled = (amount) => overTwelveMonths(amount, months, currency.decimals);
    changeSpending((amount, key) => {
      const once = Math.min(amount, apart[key] ?? 0);
      return once + scaled(amount - once);
    });
    setMonths(12);
  }
  return (
    <>
      {totalApart > 0 && (
        <Notice action={{ title: t('budget.leaveOut'), onPress: leaveOut }}>
          {t('budget.billedApart', { amount: money(totalApart) })}
        </Notice>
      )}
      {months < 12 && plannedSpending(lastYear) > 0 && (
        <Notice tone="orange" action={{ title: t('budget.scale'), onPress: scale }}>
          {t('budget.partYear', { count: months })}
        </Notice>
      )}
    </>
  );
}
