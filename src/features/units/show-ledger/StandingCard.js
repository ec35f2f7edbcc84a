import { StatusChip } from '../../../entities/unit/parts';
import { captionOf, lookOf, weightsOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Caption, Card, Money, Row, Text } from '../../../shared/ui';

const SIDES = { '-1': 'owed', 0: 'balance', 1: 'credit' };

export function StandingCard({ unit }) {
  const f = useFormat();
  const { tone } = lookOf(unit);
  const balance = unit.ownBalance ?? unit.balance;
  const details = f.facts(f.text(unit.ownerName), ...weightsOf(f, unit), f.code(unit.phone));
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
