import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { radius, space, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ title, icon, tone = 'grey' }) {
  return (
    <View style={[styles.chip, { backgroundColor: useColors().tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="small" weight="semibold" tone={tone}>
        {title}
      </Text>
    </View>
  );
}

export function WaitingChip({ amount }) {
  const f = useFormat();
  const title = amount
    ? f.t('outbox.amountWaiting', { amount: f.amount(amount) })
    : f.t('outbox.waiting');
  return <Chip icon="cloud-upload-outline" tone="purple" title={title} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
});
