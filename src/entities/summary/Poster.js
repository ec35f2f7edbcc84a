import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { ColorsContext, radius, space } from '../../shared/theme';
import { light } from '../../shared/theme/tokens';
import { Bar, Chip, Columns, Mark, Money, Notice, Row, Stack, Text } from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { thanksWords } from './wording';

/** A summary as the group sees it. It is light in either theme, like paper. */
export function Poster({ ref, summary }) {
  const f = useFormat();
  const { subtitle, headline, totals, bars, unpaid } = summary;
  const thanks = thanksWords(f, summary);
  const total = ({ name, amount, tone }) => (
    <View key={name} style={[styles.total, { backgroundColor: light.tones[tone].fill }]}>
      <Text variant="caption" tone={tone}>
        {name}
      </Text>
      <Money bare value={amount} variant="heading" tone={tone} />
    </View>
  );
  const bar = ({ name, amount, tone }, index) => (
    <Stack key={index} gap="xxs">
      <Row spread>
        <Text grow>{name}</Text>
        <Money bare value={amount} />
      </Row>
      <Bar value={amount} of={Math.max(...bars.map((one) => one.amount))} tone={tone} />
    </Stack>
  );
  return (
    <ColorsContext value={light}>
      <View style={styles.frame}>
        <View ref={ref} collapsable={false} dir={f.direction} style={styles.poster}>
          <LinearGradient colors={light.banner} style={styles.part}>
            <Row align="flex-start">
              <Stack grow gap="none">
                <Text variant="title" tone="onBanner">
                  {f.text(useBuilding().name)}
                </Text>
                <Text variant="caption" tone="onBannerMuted">
                  {subtitle}
                </Text>
              </Stack>
              <Mark size={28} color={light.onBanner} />
            </Row>
            <Stack gap="none">
              <Text variant="caption" tone="onBannerMuted">
                {headline.name}
              </Text>
              <Money value={headline.amount} variant="display" tone="onBanner" />
            </Stack>
          </LinearGradient>
          <View style={styles.part}>
            <Columns
              least={Math.max(...totals.map(({ amount }) => f.amount(amount).length), 6) * 10 + 24}
              gap="sm"
            >
              {totals.map(total)}
            </Columns>
            {bars.map(bar)}
            {thanks && <Notice tone="green">{thanks}</Notice>}
            {unpaid.length > 0 && (
              <Stack gap="xs">
                <Text variant="label">{f.t('sending.group.unpaid')}</Text>
                <Row wrap gap="xs">
                  {unpaid.map(({ label, amount }) => (
                    <Chip key={label} tone="red" title={`${f.unit(label)}: ${f.amount(amount)}`} />
                  ))}
                </Row>
              </Stack>
            )}
          </View>
        </View>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.md,
    overflow: 'hidden',
    boxShadow: light.shadow,
  },
  poster: { backgroundColor: light.paper },
  part: { gap: space.md, padding: space.lg },
  total: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
