import { useBuilding } from '../entities/building/hooks';
import { NameSheet } from '../features/account/change-name/NameForm';
import { AppearanceCard } from '../features/account/set-appearance/AppearanceCard';
import { useSignOut } from '../features/account/sign-out/hooks';
import { useFormat } from '../shared/i18n';
import { useUser } from '../shared/session';
import { Button, Line, Page, RowsCard, Screen, useSheet } from '../shared/ui';

export function PreferencesScreen({ navigation }) {
  const { t, text, code } = useFormat();
  const user = useUser();
  const building = useBuilding();
  const [sheet, show] = useSheet();
  return (
    <Screen tab={Boolean(building)} title={t('preferences.title')}>
      <Page>
        <RowsCard>
          <Line
            icon="account-outline"
            title={text(user.displayName)}
            caption={code(user.email ?? user.phone)}
            onPress={() => show(NameSheet)}
          />
          {building && (
            <Line
              icon="office-building-cog-outline"
              title={t('building.details')}
              onPress={() => navigation.navigate('BuildingDetails')}
            />
          )}
        </RowsCard>
        <AppearanceCard />
        <Button
          look="outline"
          icon="logout"
          title={t('preferences.signOut')}
          onPress={useSignOut()}
        />
      </Page>
      {sheet}
    </Screen>
  );
}
