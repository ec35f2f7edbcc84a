import { useNavigation, useRoute } from '@react-navigation/native';
import { roleCan } from '@sullam/ledger';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../api/connection';
import { oldestReadOf, watchReads } from '../api/query-client';
import { useFormat } from '../i18n';
import { useOutbox } from '../outbox';
import { useReadOnly, useSession } from '../session';
import { space, useColors } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

function Strip({ icon, tone, text, opens }) {
  const navigation = useNavigation();
  const backgroundColor = useColors().tones[tone].fill;
  const leads = useRoute().name !== opens && opens;
  const Frame = leads ? Tap : View;
  return (
    <Frame onPress={() => navigation.navigate(opens)} style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text grow variant="caption" tone={tone}>
        {text}
      </Text>
      {leads && <Icon name="chevron-right" size={18} tone={tone} />}
    </Frame>
  );
}

function OfflineStrip({ building }) {
  const { t, facts, moment } = useFormat();
  const online = useOnline();
  const count = useOutbox(
    ({ entries }) => entries.filter((entry) => !entry.refusal && !entry.sentAt).length,
  );
  const readAt = useSyncExternalStore(watchReads, () => building && oldestReadOf(building));
  const offline = readAt ? t('outbox.offlineSince', { time: moment(readAt) }) : t('outbox.offline');
  const text = facts(!online && offline, count > 0 && t('outbox.waitingCount', { count }));
  return (
    text !== '' && (
      <Strip icon="cloud-off-outline" tone="grey" text={text} opens={count > 0 && 'Outbox'} />
    )
  );
}

/** What every screen has to own up to: no connection, unsaved entries, a read-only building. */
export function StatusStrips({ personal }) {
  const { t } = useFormat();
  const online = useOnline();
  const stalled = useOutbox((state) => state.stalled);
  const readOnly = useReadOnly() && !personal;
  const building = useSession((state) => state.building);
  const refused = useOutbox(({ entries }) => entries.filter((entry) => entry.refusal).length);
  const canRenew = roleCan(building?.role, 'manageBuilding');
  return (
    <>
      {(!online || stalled) && <OfflineStrip building={!personal && building} />}
      {refused > 0 && (
        <Strip
          icon="alert-circle-outline"
          tone="red"
          text={t('outbox.refusedCount', { count: refused })}
          opens="Outbox"
        />
      )}
      {readOnly && (
        <Strip
          icon="lock-outline"
          tone="orange"
          text={t(canRenew ? 'plan.readOnlyAdmin' : 'plan.readOnlyMember')}
          opens={canRenew && 'Subscription'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
