import { WithUnits } from '../entities/unit/WithUnits';
import { DuesForm } from '../features/dues/generate-dues/DuesForm';
import { useDuesDraft } from '../features/dues/generate-dues/hooks';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function DuesScreen({ navigation, route }) {
  const { t } = useFormat();
  const { period, entryId } = route.params ?? {};
  const entry = useEntryToEdit(entryId);
  return (
    <Screen
      title={t('dues.title')}
      actions={[
        {
          icon: 'history',
          label: t('dues.history'),
          onPress: () => navigation.navigate('DuesHistory'),
        },
      ]}
    >
      <Loaded query={useDuesDraft()}>
        {({ choices }) => (
          <WithUnits>
            {(units) => <DuesForm units={units} start={entry?.body ?? { ...choices, period }} />}
          </WithUnits>
        )}
      </Loaded>
    </Screen>
  );
}
