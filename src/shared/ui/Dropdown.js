import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { useFormat } from '../i18n';
import { fonts, radius, space, themed, useChosenScale, useColors } from '../theme';
import { Labelled } from './Field';
import { Icon } from './Icon';

/** The platform's own picker, for a short list of `{ value, title }`. */
export function Dropdown({ label, hint, options, value, onChange }) {
  const styles = useStyles();
  const { direction } = useFormat();
  const size = { fontSize: 15 * useChosenScale() };
  return (
    <Labelled label={label} hint={hint}>
      <View>
        <Picker
          aria-label={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={useColors().muted}
          style={[styles.picker, size, Platform.OS === 'web' && styles[direction]]}
          itemStyle={[styles.wheel, size]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.title} />
          ))}
        </Picker>
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={20} tone="muted" />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const useStyles = themed((colors) => {
  const text = { fontFamily: fonts.regular, color: colors.text };
  const box = {
    appearance: 'none',
    height: 48,
    textOverflow: 'ellipsis',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
  };
  return {
    picker: { ...text, backgroundColor: colors.card, ...Platform.select({ web: box }) },
    // A browser's picker is not told the direction, so its start is always the left.
    ltr: { paddingStart: space.md, paddingEnd: 36 },
    rtl: { paddingStart: 36, paddingEnd: space.md },
    wheel: { ...text, height: 110 },
    arrow: { position: 'absolute', top: 14, end: space.md, pointerEvents: 'none' },
  };
});
