import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { get } from '../../../shared/api/client';
import { isRefusal } from '../../../shared/api/failure';
import { useStoreBilling } from '../../../shared/billing';

/** `outcome` is `{ kind, failure? }` for the last purchase or restore. */
export function usePlanShop() {
  const billing = useStoreBilling();
  const building = useBuilding();
  const paths = usePaths();
  const [outcome, setOutcome] = useState(null);
  const offer = useQuery({
    queryKey: ['store'],
    staleTime: 0,
    queryFn: async () => ({ plans: await billing.getPlans(), status: await billing.status() }),
  });

  async function apply(purchases) {
    const results = await Promise.allSettled(
      purchases.map((purchase) => sendNow(building, 'post', paths.subscription, purchase)),
    );
    const failure = results.find(({ reason }) => reason)?.reason;
    if (results.some(({ value }) => value?.subscriptionStatus === 'active'))
      return { kind: 'active' };
    if (!failure || failure.code === 'purchase_expired') return { kind: 'expired' };
    return isRefusal(failure) ? { kind: 'refused', failure } : { kind: 'unsent' };
  }

  async function through(visitStore, ifNone) {
    // Nobody is sent to pay while the server could not be told of it.
    await get(paths.building);
    setOutcome(
      await visitStore().then(
        (purchases) => (purchases.length > 0 ? apply(purchases) : { kind: ifNone }),
        () => ({ kind: 'failed' }),
      ),
    );
    offer.refetch();
  }

  return {
    offer,
    outcome,
    dismiss: () => setOutcome(null),
    buy: (planId) =>
      through(async () => [await billing.purchase(planId)].filter(Boolean), 'cancelled'),
    restore: () => through(() => billing.restore(), 'nothing'),
  };
}
