import { useBuilding, useBuildings, useEnterBuilding } from '../entities/building/hooks';
import { BuildingCard } from '../features/buildings/pick-building/BuildingCard';
import { usePortfolio } from '../features/buildings/pick-building/hooks';
import { PortfolioTotals } from '../features/buildings/pick-building/PortfolioTotals';
import { useFormat } from '../shared/i18n';
import { Blank, Button, Columns, List, Loaded, Screen } from '../shared/ui';

export function BuildingPickerScreen({ navigation }) {
  const { t } = useFormat();
  const open = useBuilding();
  const choose = useEnterBuilding();
  const query = useBuildings();
  const buildings = usePortfolio(query.data);
  const ways = [
    <Button
      key="create"
      icon="plus"
      title={t('building.create')}
      onPress={() => navigation.navigate('BuildingSetup')}
    />,
    <Button
      key="join"
      look="tinted"
      icon="ticket-confirmation-outline"
      title={t('invites.joinWithCode')}
      onPress={() => navigation.navigate('Join')}
    />,
  ];
  return (
    <Screen
      personal
      title={t('building.yours')}
      actions={[
        !open && {
          icon: 'cog-outline',
          label: t('preferences.title'),
          onPress: () => navigation.navigate('OwnPreferences'),
        },
      ]}
    >
      <Loaded query={query}>
        {() => (
          <List
            gap="sm"
            header={<PortfolioTotals buildings={buildings} />}
            items={buildings}
            footer={
              buildings.length > 0 && (
                <Columns least={160} gap="sm">
                  {ways}
                </Columns>
              )
            }
            empty={
              <Blank
                icon="office-building-plus-outline"
                title={t('building.none')}
                message={t('building.noneHint')}
              >
                {ways}
              </Blank>
            }
            renderItem={(building) => (
              <BuildingCard
                building={building}
                isOpen={building.id === open?.id}
                onPress={() => choose(building)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
