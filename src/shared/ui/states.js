import { range } from 'es-toolkit';
import { View } from 'react-native';
import { useFormat } from '../i18n';
import { radius, space, themed, useColors } from '../theme';
import { Button } from './Button';
import { Icon, IconDisc } from './Icon';
import { Row, Stack } from './layout';
import { Heading, Text } from './Text';

/** Says why there is nothing here. Its children are the next steps. */
export function Blank({ icon, tone = 'blue', title, message, children }) {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.blank}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Heading variant="title" align="center">
        {title}
      </Heading>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      <Stack gap="sm" style={styles.steps}>
        {children}
      </Stack>
    </Stack>
  );
}

export function NoMatches({ onClear }) {
  const { t } = useFormat();
  return (
    <Blank icon="magnify" tone="grey" title={t('common.noMatches')}>
      <Button look="tinted" title={t('common.showAll')} onPress={onClear} />
    </Blank>
  );
}

function Skeleton() {
  const styles = useStyles();
  return (
    <Stack
      role="progressbar"
      aria-label={useFormat().t('common.loading')}
      gap="xl"
      style={styles.skeleton}
    >
      {range(5).map((row) => (
        <Row key={row} gap="md" style={{ opacity: 1 - row / 6 }}>
          <View style={[styles.bone, styles.disc]} />
          <Stack grow gap="sm">
            <View style={[styles.bone, styles.long]} />
            <View style={[styles.bone, styles.short]} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

/** Draws `children(data)` once the query has data. A failed load is never drawn as zero. */
export function Loaded({ query, children }) {
  const f = useFormat();
  const { data, error } = query;
  // What the server now withholds is not shown from the cache either.
  const withheld = [403, 404].includes(error?.status);
  if (data !== undefined && !withheld) return children(data);
  if (!error) return <Skeleton />;
  const offline = error.status === 0;
  return (
    <Blank
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'grey' : 'red'}
      title={f.t('common.loadFailed')}
      message={f.error(error)}
    >
      <Button
        look="tinted"
        icon="refresh"
        title={f.t('common.retry')}
        onPress={() => query.refetch()}
      />
    </Blank>
  );
}

const NOTICE_ICONS = {
  blue: 'information-outline',
  orange: 'alert-outline',
  red: 'alert-circle-outline',
  green: 'check-circle-outline',
};

/** A tinted remark. `action` is the props of a button that deals with it. */
export function Notice({ tone = 'blue', icon = NOTICE_ICONS[tone], action, children }) {
  const styles = useStyles();
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors().tones[tone].fill }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Text grow variant="caption" tone={tone} style={styles.remark}>
        {children}
      </Text>
      {action && <Button look="plain" {...action} style={styles.action} />}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  blank: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.lg,
    paddingVertical: 36,
  },
  steps: { alignSelf: 'stretch', paddingTop: space.xs },
  skeleton: { padding: space.xl },
  bone: { height: 12, borderRadius: radius.round, backgroundColor: colors.track },
  disc: { width: 40, height: 40 },
  long: { width: '70%' },
  short: { width: '40%' },
  notice: { paddingHorizontal: space.md, borderRadius: radius.md },
  remark: { paddingVertical: 10 },
  action: { maxWidth: '40%' },
}));
