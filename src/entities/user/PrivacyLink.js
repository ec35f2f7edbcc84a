import { Linking } from 'react-native';
import { http } from '../../shared/api/client';
import { useFormat } from '../../shared/i18n';
import { Button } from '../../shared/ui';

/** Opens the server's privacy page in the reader's language. */
export function PrivacyLink() {
  const { t, language } = useFormat();
  const open = () =>
    Linking.openURL(http.getUri({ url: '/privacy', params: { locale: language } }));
  return <Button look="plain" title={t('preferences.privacy')} onPress={open} />;
}
