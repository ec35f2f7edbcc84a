import { WithFeePlan } from '../entities/fee-plan/WithFeePlan';
import { DuesForm } from '../features/dues/generate-dues/DuesForm';
import { VoidedMonth } from '../features/dues/generate-dues/VoidedMonth';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function DuesScreen({ navigation: { navigate }, route }) {
  const { t } = useFormat();
  const { period, again, entryId } = route.params ?? {};
  const entry = useEntryToEdit(entryId);
  const actions = [
    { icon: 'tune-variant', label: t('feePlan.title'), onPress: () => navigate('FeePlan') },
    { icon: 'history', label: t('dues.history'), onPress: () => navigate('DuesHistory') },
  ];
  return (
    <Screen title={t('dues.title')} actions={actions}>
      <WithFeePlan>
        {(billing) =>
          again ? (
            <VoidedMonth {...billing} period={period} />
          ) : (
            <DuesForm {...billing} start={entry?.body ?? { period }} />
          )
        }
      </WithFeePlan>
    </Screen>
  );
}
