import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '../theme';
import { Icon } from './Icon';
import { Columns, Stack } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

export const Tiles = (props) => <Columns least="40%" gap="sm" {...props} />;

/** A pastel shortcut to one job. */
export function Tile({ icon, tone, title, caption, ...props }) {
  return (
    <Tap {...props} style={[styles.tile, { backgroundColor: useColors().tones[tone].fill }]}>
      <Icon name={icon} size={26} tone={tone} />
      <Stack grow gap="none">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {caption && (
          <Text variant="small" tone={tone}>
            {caption}
          </Text>
        )}
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    padding: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.md,
  },
});
