import { periodOf, roleCan } from '@sullam/ledger';
import { cycleIn, isUnbilled } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import { useToday } from '../../../shared/session/today';
import { Caption, Card, Chip, Line, Money, Row } from '../../../shared/ui';
import { Collected } from './PortfolioTotals';

export function BuildingCard({ building, isOpen, onPress }) {
  const { t, text, cycle } = useFormat();
  const period = periodOf(useToday(building.timeZone));
  const chips = [
    building.subscriptionStatus === 'expired' && {
      tone: 'grey',
      icon: 'lock-outline',
      title: t('plan.readOnly'),
    },
    roleCan(building.role, 'keepBooks') &&
      isUnbilled(building, period) && {
        tone: 'blue',
        icon: 'calendar-alert',
        title: t('dues.notBilled', { month: cycle(cycleIn(building, period)) }),
      },
    building.pendingCount > 0 && {
      tone: 'orange',
      icon: 'clock-check-outline',
      title: t('payments.toReview', { count: building.pendingCount }),
    },
  ].filter(Boolean);
  const fund = building.fundBalance !== null && (
    <InCurrency of={building}>
      <Money value={building.fundBalance} />
      <Caption>{t('home.fund')}</Caption>
    </InCurrency>
  );
  return (
    <Card gap="xxs" stripe={isOpen ? 'blue' : undefined} aria-current={isOpen} onPress={onPress}>
      <Line
        icon="office-building-outline"
        title={text(building.name)}
        caption={t(`members.role.${building.role}`)}
        end={fund}
      />
      {building.totals && (
        <InCurrency of={building}>
          <Collected totals={building.totals} />
        </InCurrency>
      )}
      {chips.length > 0 && (
        <Row wrap gap="xs">
          {chips.map((chip) => (
            <Chip key={chip.icon} {...chip} />
          ))}
        </Row>
      )}
    </Card>
  );
}
