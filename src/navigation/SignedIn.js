import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import { pathsIn } from '../shared/api/paths';
import { useOverlayAt } from '../shared/api/reads';
import { useSession, useUser } from '../shared/session';
import { KeepBuildingCurrent, KeepBuildingsCurrent, KeepUserCurrent } from './keep-current';
import { linkingFrom } from './linking';
import { Listener } from './Listener';
import { OpenDestination } from './OpenDestination';
import { ResumeForm } from './ResumeForm';
import { LINKED_SCREENS, screensFor } from './screens';
import { ScreenStack } from './ScreenStack';
import { TABS } from './Tabs';

const NAMES = [...LINKED_SCREENS, 'Welcome', 'OwnPreferences'];

// Every screen draws again when its building changes, so what each entry moves is left out.
const MOVED_BY_ENTRIES = ['revision', 'stamp', 'fundBalance'];

function useOpenBuilding() {
  const overlaid = useOverlayAt(
    useSession(({ building }) => building && pathsIn(building).building),
  );
  // The outbox goes on first, while the stamp still says which entries are in already.
  const text = useSession(({ building }) =>
    JSON.stringify(building && omit(overlaid(building), MOVED_BY_ENTRIES)),
  );
  return useMemo(() => JSON.parse(text), [text]);
}

export function SignedIn({ push }) {
  const user = useUser();
  const building = useOpenBuilding();
  const screens = screensFor({ user, building });
  const [home] = Object.keys(screens);
  const linking = useMemo(() => linkingFrom(home, NAMES, Object.keys(TABS)), [home]);
  return (
    <ScreenStack screens={screens} linking={linking} building={building}>
      <KeepUserCurrent />
      <KeepBuildingsCurrent />
      {Boolean(user.displayName) && <OpenDestination building={building} screens={screens} />}
      {Boolean(user.displayName) && <Listener push={push} />}
      {building && <KeepBuildingCurrent key={building.id} building={building} />}
      {building && <ResumeForm screens={screens} />}
    </ScreenStack>
  );
}
