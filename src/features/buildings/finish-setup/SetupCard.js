import { useNavigation } from '@react-navigation/native';
import { addMonths, periodsBetween } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { useReadOnly } from '../../../shared/session';
import { Button, Line, RowsCard } from '../../../shared/ui';
import { billFirstDues, putAway, useIsPutAway, useSetupSteps } from './hooks';

const STEPS = {
  units: { icon: 'home-plus-outline', tone: 'blue', screen: 'AddUnits' },
  fee: { icon: 'calendar-plus', tone: 'orange', screen: 'ChangeFee' },
  howToPay: { icon: 'wallet-outline', tone: 'green', screen: 'BuildingDetails' },
  invites: { icon: 'account-plus-outline', tone: 'purple', screen: 'Members' },
};

function FirstDues({ plan: { from, next } }) {
  const f = useFormat();
  const building = useBuilding();
  const { navigate } = useNavigation();
  const months = f.months(periodsBetween(from, addMonths(from, next.months - 1)));
  // Books that open some months back have several to bill, which the dues screen does at once.
  const action =
    from === next.period
      ? {
          end: (
            <Button
              writes
              title={f.t('building.billNow')}
              onPress={() => billFirstDues(building, from)}
            />
          ),
        }
      : { onPress: () => navigate('Dues', { period: from }) };
  return (
    <Line
      icon="calendar-check-outline"
      title={f.t('building.firstDues', { months })}
      caption={f.facts(f.t('units.count', next), f.money(next.total))}
      {...action}
    />
  );
}

function Steps() {
  const { t } = useFormat();
  const building = useBuilding();
  const { navigate } = useNavigation();
  const { left, plan } = useSetupSteps();
  if (left.length === 0 && !plan) return null;
  return (
    <RowsCard
      title={t('building.leftToSetUp')}
      aside={
        <Button look="plain" title={t('building.dismiss')} onPress={() => putAway(building)} />
      }
    >
      {plan && <FirstDues plan={plan} />}
      {left.map((step) => (
        <Line
          key={step}
          icon={STEPS[step].icon}
          tone={STEPS[step].tone}
          title={t(`building.step.${step}`)}
          onPress={() => navigate(STEPS[step].screen)}
        />
      ))}
    </RowsCard>
  );
}

/** What a new building still lacks. Once done or dismissed, it draws and reads nothing. */
export function SetupCard() {
  const isPutAway = useIsPutAway();
  return useReadOnly() || isPutAway ? null : <Steps />;
}
