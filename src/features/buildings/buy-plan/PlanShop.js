import { TRIAL_DAYS } from '@sullam/ledger';
import { useState } from 'react';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { copyText } from '../../../shared/share/text';
import {
  Bar,
  Blank,
  Button,
  Card,
  Icon,
  Line,
  Loaded,
  Notice,
  Page,
  Sheet,
  Stack,
  Text,
} from '../../../shared/ui';
import { usePlanShop } from './hooks';

const STATUS = {
  trial: ['timer-sand', 'blue'],
  active: ['check-decagram-outline', 'green'],
  expired: ['lock-outline', 'orange'],
};
const OUTCOMES = {
  active: ['check-decagram-outline', 'green'],
  cancelled: ['close', 'grey'],
  nothing: ['magnify', 'grey'],
  expired: ['clock-alert-outline', 'orange'],
  unsent: ['cloud-off-outline', 'orange'],
  failed: ['alert-circle-outline', 'red'],
  refused: ['alert-circle-outline', 'red'],
};

function StatusCard() {
  const { t, day } = useFormat();
  const { subscriptionStatus: status, trialDaysLeft: count, subscriptionExpiresAt } = useBuilding();
  const [icon, tone] = STATUS[status];
  return (
    <Card stripe={tone} gap="xs">
      <Line
        icon={icon}
        tone={tone}
        title={t(`plan.status.${status}`, {
          count,
          day: subscriptionExpiresAt && day(subscriptionExpiresAt),
        })}
        caption={t(`plan.statusHint.${status}`)}
      />
      {status === 'trial' && <Bar value={count} of={TRIAL_DAYS} tone="blue" />}
    </Card>
  );
}

function Plans({ plans, status, shop }) {
  const { t, text, error } = useFormat();
  const { id } = useBuilding();
  const [chosen, setChosen] = useState(null);
  const planId = chosen ?? plans.at(-1)?.id;
  if (status === 'unavailable') {
    return (
      <Notice action={{ title: t('plan.copyId'), onPress: () => copyText(id) }}>
        {error({ code: 'billing_unavailable' })}
      </Notice>
    );
  }
  return (
    <>
      {status === 'expired' && <Notice tone="orange">{t('plan.outcomeHint.expired')}</Notice>}
      <Stack role="radiogroup" gap="sm">
        {plans.map((plan) => (
          <Card
            key={plan.id}
            role="radio"
            aria-checked={plan.id === planId}
            stripe={plan.id === planId ? 'blue' : undefined}
            onPress={() => setChosen(plan.id)}
          >
            <Line
              lead={
                <Icon
                  name={plan.id === planId ? 'radiobox-marked' : 'radiobox-blank'}
                  tone="primary"
                />
              }
              title={t(plan.months === 12 ? 'plan.yearly' : 'plan.monthly')}
              caption={t('plan.covers')}
              end={<Text variant="title">{text(plan.price)}</Text>}
            />
          </Card>
        ))}
      </Stack>
      <Button title={t('plan.buy')} onPress={() => shop.buy(planId)} />
      <Button look="plain" title={t('plan.restore')} onPress={shop.restore} />
    </>
  );
}

export function PlanShop() {
  const f = useFormat();
  const shop = usePlanShop();
  const { kind, failure } = shop.outcome ?? {};
  return (
    <Page>
      <StatusCard />
      <Loaded query={shop.offer}>{(offer) => <Plans {...offer} shop={shop} />}</Loaded>
      {kind && (
        <Sheet title={f.t('plan.title')} onClose={shop.dismiss}>
          <Blank
            icon={OUTCOMES[kind][0]}
            tone={OUTCOMES[kind][1]}
            title={f.t(`plan.outcome.${kind}`)}
            message={failure ? f.error(failure) : f.t(`plan.outcomeHint.${kind}`)}
          >
            <Button title={f.t('common.done')} onPress={shop.dismiss} />
          </Blank>
        </Sheet>
      )}
    </Page>
  );
}
