import { useNavigation } from '@react-navigation/native';
import { useBilling, useViewer } from '../../../entities/building/hooks';
import { STATUS_LOOK } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Bar, Caption, Card, Chip, Row, WaitingChip } from '../../../shared/ui';

export function MonthCard({ dashboard: { month, statusCounts } }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { thisCycle, thisMonthUnbilled, waiting } = useBilling();
  const { can } = useViewer();
  const { collected, expected } = month;
  const name = { month: f.cycle(thisCycle) };
  const progress = f.t('home.collectedOf', {
    collected: f.amount(collected),
    expected: f.money(expected),
  });
  return (
    <Card
      gap="sm"
      title={f.t('dues.ofMonth', name)}
      aside={expected > 0 && <Caption>{progress}</Caption>}
      onPress={
        can('readBooks')
          ? () => navigate('Units', { filter: collected < expected ? 'uncollected' : 'all' })
          : undefined
      }
    >
      <Bar value={collected} of={expected} />
      {(thisMonthUnbilled || statusCounts) && (
        <Row wrap gap="xs">
          {thisMonthUnbilled && (
            <Chip tone="orange" icon="calendar-alert" title={f.t('dues.notBilled', name)} />
          )}
          {waiting.length > 0 && <WaitingChip />}
          {Object.entries(STATUS_LOOK).map(
            ([status, look]) =>
              expected > 0 &&
              statusCounts?.[status] > 0 && (
                <Chip
                  key={status}
                  {...look}
                  title={`${f.t(`units.status.${status}`)} ${f.number(statusCounts[status])}`}
                />
              ),
          )}
        </Row>
      )}
    </Card>
  );
}
