import { Image } from 'expo-image';
import { Fragment, Suspense, lazy, useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { http } from '../api/client';
import { useOnline } from '../api/connection';
import { paths } from '../api/paths';
import { useFormat } from '../i18n';
import { useSession } from '../session';
import { radius, space, themed } from '../theme';
import { Bar, Icon, IconButton, Tap, Text } from '../ui';
import { GestureRoot } from '../ui/GestureRoot';
import { unsentPhotos } from './unsent-photos';
import { useUploads } from './upload';

// A browser fetches the gestures' code when it is needed. Without it, the photo still shows.
const Zoom = lazy(() => import('./Zoom').catch(() => ({ default: Fragment })));

// A picture narrower than this is read by scrolling, at the screen's width.
const LONG_SHAPE = 1 / 2.5;

/** The photo on this device while it waits to go up, and the server's after that. */
function useSource(id) {
  const token = useSession((state) => state.token);
  const online = useOnline();
  const [found, setFound] = useState({});
  useEffect(() => {
    const remote = {
      uri: `${http.defaults.baseURL}${paths.files}/${id}`,
      headers: { Authorization: `Bearer ${token}` },
    };
    unsentPhotos.open(id).then((kept) => setFound({ [id]: kept ? { uri: kept.uri } : remote }));
  }, [id, token, online]);
  return found[id];
}

function Picture({ id, fit, ...events }) {
  return (
    <Image
      accessibilityLabel={useFormat().t('photos.photo')}
      source={useSource(id)}
      recyclingKey={id}
      contentFit={fit}
      {...events}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Viewer({ id, onClose, onError }) {
  const styles = useStyles();
  const { t } = useFormat();
  const [aspectRatio, setAspectRatio] = useState(1);
  const onLoad = ({ source }) => setAspectRatio(source.width / source.height);
  const picture = <Picture id={id} fit="contain" onLoad={onLoad} onError={onError} />;
  return (
    <Modal aria-label={t('photos.photo')} onRequestClose={onClose}>
      <GestureRoot style={styles.viewer}>
        {aspectRatio < LONG_SHAPE ? (
          <ScrollView tabIndex={0}>
            <View style={{ aspectRatio }}>{picture}</View>
          </ScrollView>
        ) : (
          <Suspense fallback={picture}>
            <Zoom>{picture}</Zoom>
          </Suspense>
        )}
        <View style={[styles.close, { top: useSafeAreaInsets().top + space.sm }]}>
          <IconButton icon="close" tone="onBanner" label={t('common.close')} onPress={onClose} />
        </View>
      </GestureRoot>
    </Modal>
  );
}

export function UploadProgress({ id }) {
  const progress = useUploads((uploads) => uploads[id]);
  return (
    progress !== undefined && (
      <View style={fullWidth}>
        <Bar value={progress} of={1} tone="purple" />
      </View>
    )
  );
}

/** A thumbnail that opens full screen. */
export function Photo({ id, width = 88, height = 110 }) {
  const styles = useStyles();
  const { t } = useFormat();
  const [open, setOpen] = useState(false);
  // A failure holds for this photo until the connection changes, or the user tries again.
  const attempt = `${id} ${useOnline()}`;
  const [failed, setFailed] = useState(null);
  function onError() {
    setFailed(attempt);
    setOpen(false);
  }

  if (failed === attempt)
    return (
      <Tap
        onPress={() => setFailed(null)}
        style={[styles.thumbnail, styles.failed, { width, minHeight: height }]}
      >
        <Icon name="image-off-outline" tone="grey" />
        <Text variant="small" tone="grey" align="center">
          {t('photos.notLoaded')}
        </Text>
        <Text variant="small" weight="semibold" tone="primary" align="center">
          {t('common.retry')}
        </Text>
      </Tap>
    );
  return (
    <>
      <Tap
        label={t('photos.view')}
        onPress={() => setOpen(true)}
        style={[styles.thumbnail, { width, height }]}
      >
        <Icon name="image-outline" tone="muted" />
        <Picture id={id} fit={typeof width === 'number' ? 'cover' : 'contain'} onError={onError} />
      </Tap>
      {open && <Viewer id={id} onError={onError} onClose={() => setOpen(false)} />}
    </>
  );
}

const fullWidth = { alignSelf: 'stretch', paddingTop: 4 };

const useStyles = themed((colors) => ({
  thumbnail: {
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  failed: { padding: space.xs },
  viewer: { flex: 1, backgroundColor: colors.ink, overflow: 'hidden' },
  close: {
    position: 'absolute',
    end: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
}));
