import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { DeniedNotice } from '../photos/DeniedNotice';
import { radius, themed } from '../theme';
import { Blank, Button, Caption } from '../ui';
import { toastFailure } from '../ui/toast';
import { prepareDecoder } from './decoder';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Shows the camera, and calls `onScan` with the first QR code that it sees. */
export function Scanner({ onScan }) {
  const styles = useStyles();
  const { t } = useFormat();
  const [permission, ask] = useCameraPermissions({ request: true });
  const [prepared, setPrepared] = useState(false);
  // The camera reports a code on every frame that shows it.
  const scanned = useRef(false);
  useEffect(() => {
    prepareDecoder().then(
      () => setPrepared(true),
      () => toastFailure({ code: 'unreachable' }),
    );
  }, []);

  function report({ data }) {
    if (!scanned.current) onScan(data);
    scanned.current = true;
  }

  if (permission?.granted === false) {
    return (
      <Blank icon="camera-off-outline" tone="grey" title={t('photos.noCamera')}>
        <DeniedNotice source="camera" />
        <Button look="tinted" title={t('common.retry')} onPress={ask} />
      </Blank>
    );
  }
  return (
    <>
      <View style={styles.window}>
        {prepared && permission?.granted && (
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={report}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.sight} />
      </View>
      <Caption align="center">{t('receipts.aim')}</Caption>
    </>
  );
}

const useStyles = themed((colors) => ({
  window: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    padding: 48,
    borderRadius: radius.lg,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  sight: { flex: 1, borderWidth: 3, borderRadius: radius.lg, borderColor: colors.onBanner },
}));
