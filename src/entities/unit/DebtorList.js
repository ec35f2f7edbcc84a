import { useNavigation } from '@react-navigation/native';

import { useFormat } from '../../shared/i18n';
import { Bar, Caption, Card, CardSlice, Heading, List, Money, Notice } from '../../shared/ui';
import { VoidedNotice } from '../correction/VoidedNotice';
import { useUnitsById } from './hooks';
import { namesOf } from './names';
import { UnitLine } from './parts';

export function Progress({ collected, expected }) {
  const f = useFormat();
  return (
    <>
      <Bar value={collected} of={expected} />
      <Caption>
        {f.t('home.collectedOf', { collected: f.amount(collected), expected: f.money(expected) })}
      </Caption>
    </>
  );
}

/** How much of a month's dues or a collection has come in, and which units it is waiting for. */
export function DebtorList({
  billing: { collected, expected, voidReason, unpaid, unbilled = [] },
}) {
  const units = useUnitsById();
  const f = useFormat();
  const { navigate } = useNavigation();
  const rows = voidReason ? [] : unpaid;
  const leftOut = unbilled.flatMap((unitId) => units[unitId] ?? []);
  const header = voidReason ? (
    <VoidedNotice reason={voidReason} />
  ) : (
    <>
      <Card gap="xs">
        <Caption>{f.t('dues.collected')}</Caption>
        <Money value={collected} variant="display" />
        <Progress collected={collected} expected={expected} />
      </Card>
      {leftOut.length > 0 && (
        <Notice>{f.t('dues.notBilledTo', { units: namesOf(f, leftOut) })}</Notice>
      )}
      {rows.length > 0 ? (
        <Heading>{f.t('dues.missing')}</Heading>
      ) : (
        <Notice tone="green">{f.t('dues.allPaid')}</Notice>
      )}
    </>
  );
  function line({ unitId, amount }, place) {
    const end = <Money bare value={amount} tone="red" />;
    return (
      <CardSlice {...place}>
        <UnitLine unit={units[unitId]} end={end} onPress={() => navigate('Unit', { unitId })} />
      </CardSlice>
    );
  }
  return <List header={header} items={rows} keyOf={(row) => row.unitId} renderItem={line} />;
}
