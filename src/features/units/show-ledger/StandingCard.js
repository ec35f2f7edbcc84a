import { useViewer } from '../../../entities/building/hooks';
import { StatusChip } from '../../../entities/unit/parts';
import { captionOf, lookOf, ownBalanceOf, weightsOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Caption, Card, Money, Row, Text } from '../../../shared/ui';

const SIDES = { '-1': 'owed', 0: 'balance', 1: 'credit' };

export function StandingCard({ unit }) {
  const f = useFormat();
  const { tone } = lookOf(unit);
  const balance = ownBalanceOf(unit);
  const whose = useViewer().viewCutTo(unit.id) ? f.t('ledger.tenantsOwn') : f.text(unit.ownerName);
  // A let unit's people have a card of their own.
  const details = unit.tenants
    ? f.facts(...weightsOf(f, unit))
    : f.facts(whose, ...weightsOf(f, unit), f.code(unit.phone));
  return (
    <Card stripe={tone} gap="xxs">
      <Row spread>
        <Caption>{f.t(`units.side.${SIDES[Math.sign(balance)]}`)}</Caption>
        <StatusChip unit={unit} />
      </Row>
      <Money value={Math.abs(balance)} variant="display" tone={balance === 0 ? 'text' : tone} />
      <Text>{f.facts(captionOf(f, unit), unit.archived && f.t('units.filter.archived'))}</Text>
      {details !== '' && <Caption>{details}</Caption>}
    </Card>
  );
}
