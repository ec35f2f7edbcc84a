import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { setPreference } from '../../shared/session/preferences';
import { space, useColors } from '../../shared/theme';
import {
  Banner,
  BannerCap,
  Card,
  Frame,
  Heading,
  Icon,
  Mark,
  Page,
  Row,
  Stack,
  Tap,
  Text,
} from '../../shared/ui';
import { PrivacyLink } from './PrivacyLink';

/** The way in: the name and mark above one card, and the other language a tap away. */
export function SignInLayout({ title, message, children }) {
  const { t, language } = useFormat();
  const banner = (
    <Banner style={styles.banner}>
      <Tap
        style={styles.language}
        onPress={() => setPreference('language', language === 'ar' ? 'en' : 'ar')}
      >
        <Row gap="xs">
          <Icon name="web" size={18} tone="onBanner" />
          <Text variant="label" tone="onBanner">
            {t('signIn.otherLanguage')}
          </Text>
        </Row>
      </Tap>
      <Stack align="center">
        <Mark size={56} color={useColors().onBanner} />
        <Heading variant="display" tone="onBanner" aria-level={1}>
          {t('common.appName')}
        </Heading>
        <Text tone="onBannerMuted">{t('common.tagline')}</Text>
      </Stack>
    </Banner>
  );
  return (
    <Frame>
      <BannerCap />
      <Page still top={banner}>
        <Card style={styles.card}>
          <Stack gap="xxs">
            <Heading variant="title">{title}</Heading>
            <Text tone="muted">{message}</Text>
          </Stack>
          {children}
        </Card>
        <PrivacyLink />
      </Page>
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 72 },
  language: { alignSelf: 'flex-end' },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    marginTop: -52,
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
  },
});
