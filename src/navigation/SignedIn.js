import { useMemo } from 'react';
import { pathsIn } from '../shared/api/paths';
import { useOverlaid } from '../shared/api/reads';
import { useSession } from '../shared/session';
import { KeepBuildingCurrent, KeepBuildingsCurrent, KeepUserCurrent } from './keep-current';
import { linkingFrom } from './linking';
import { Listener } from './Listener';
import { OpenDestination } from './OpenDestination';
import { ResumeForm } from './ResumeForm';
import { LINKED_SCREENS, screensFor } from './screens';
import { ScreenStack } from './ScreenStack';
import { TABS } from './Tabs';

const NAMES = [...LINKED_SCREENS, 'Welcome', 'OwnPreferences'];

export function SignedIn({ push }) {
  const { user, building: saved } = useSession();
  const building = useOverlaid(saved && pathsIn(saved).building, saved);
  const screens = screensFor({ user, building });
  const [home] = Object.keys(screens);
  const linking = useMemo(() => linkingFrom(home, NAMES, Object.keys(TABS)), [home]);
  return (
    <ScreenStack screens={screens} linking={linking} building={building}>
      <KeepUserCurrent />
      <KeepBuildingsCurrent />
      {Boolean(user.displayName) && <OpenDestination building={building} screens={screens} />}
      {Boolean(user.displayName) && <Listener push={push} />}
      {building && <KeepBuildingCurrent key={building.id} building={saved} />}
      {building && <ResumeForm screens={screens} />}
    </ScreenStack>
  );
}
