import { useNavigation } from '@react-navigation/native';
import { roleCan } from '@sullam/ledger';
import { View } from 'react-native';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { radius, space, themed } from '../../../shared/theme';
import { Banner, Columns, Heading, Icon, Money, Row, Tap, Text } from '../../../shared/ui';
import { widthToKeepWhole } from '../../../shared/ui/Money';
import { FundTrend } from './FundTrend';
import { useLaunchFigures } from './launch-figures';

export function HomeBanner({ bell, children }) {
  const styles = useStyles();
  const { t, text } = useFormat();
  const { navigate } = useNavigation();
  const { name, role, subscriptionStatus, trialDaysLeft } = useBuilding();
  return (
    <Banner>
      <Row gap="xxs">
        <Tap
          label={t('home.switchFrom', { name })}
          onPress={() => navigate('BuildingPicker')}
          style={styles.name}
        >
          <Row gap="xxs">
            <Heading variant="title" tone="onBanner" aria-level={1} lines={2}>
              {text(name)}
            </Heading>
            <Icon name="chevron-down" tone="onBanner" />
          </Row>
        </Tap>
        {roleCan(role, 'manageBuilding') && subscriptionStatus === 'trial' && (
          <Tap onPress={() => navigate('Subscription')} style={styles.trial}>
            <View style={[styles.glass, styles.badge]}>
              <Text variant="small" tone="onBanner" align="center">
                {t('home.trial', { count: trialDaysLeft })}
              </Text>
            </View>
          </Tap>
        )}
        {bell}
      </Row>
      {children}
    </Banner>
  );
}

/** The treasurer's three figures. Each opens what is behind it. */
export function FundFigures({ dashboard }) {
  const styles = useStyles();
  const { t, amount } = useFormat();
  const { navigate } = useNavigation();
  useLaunchFigures([
    [t('home.fund'), dashboard.fundBalance],
    [t('home.arrears'), dashboard.totalArrears],
    [t('home.credit'), dashboard.totalCredit],
  ]);
  const widest = widthToKeepWhole(
    `${amount(dashboard.totalArrears)} ${amount(dashboard.totalCredit)}`,
  );
  const total = (title, value, filter) => (
    <Tap onPress={() => navigate('Units', { filter })} style={[styles.glass, styles.total]}>
      <Text variant="small" tone="onBanner">
        {title}
      </Text>
      <Money value={value} variant="heading" tone="onBanner" />
    </Tap>
  );
  return (
    <>
      <Row spread wrap>
        <Tap onPress={() => navigate('CashBook')}>
          <Row gap="xxs">
            <Text variant="caption" tone="onBannerMuted">
              {t('home.fund')}
            </Text>
            <Icon name="chevron-right" size={16} tone="onBannerMuted" />
          </Row>
          <Money value={dashboard.fundBalance} variant="display" tone="onBanner" />
        </Tap>
        {dashboard.fundTrend?.length > 1 && <FundTrend months={dashboard.fundTrend} />}
      </Row>
      <Columns least={Math.max(120, widest + 2 * space.md)} gap="sm">
        {total(t('home.arrears'), dashboard.totalArrears, 'owing')}
        {total(t('home.credit'), dashboard.totalCredit, 'ahead')}
      </Columns>
    </>
  );
}

const useStyles = themed((colors) => ({
  name: { flex: 1 },
  trial: { maxWidth: '36%' },
  glass: { backgroundColor: colors.bannerGlass },
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radius.lg },
  total: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
}));
