import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { useFormat } from '../i18n';
import { Notice } from '../ui';

/** Explains a refused permission. A browser has no settings page that an app can open. */
export function DeniedNotice({ source }) {
  const { t } = useFormat();
  const action = Platform.OS !== 'web' && {
    title: t('photos.openSettings'),
    onPress: openSettings,
  };
  return (
    <Notice tone="orange" action={action}>
      {t(`photos.denied.${source}`)}
    </Notice>
  );
}
