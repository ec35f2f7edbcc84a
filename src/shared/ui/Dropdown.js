import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import { fonts, radius, space, themed, useColors } from '../theme';
import { Labelled } from './Field';

/** The platform's own picker, for a short list of `{ value, title }`. */
export function Dropdown({ label, hint, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Labelled label={label} hint={hint}>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={useColors().muted}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.title} />
        ))}
      </Picker>
    </Labelled>
  );
}

const useStyles = themed((colors) => {
  const text = { fontFamily: fonts.regular, fontSize: 15, color: colors.text };
  const box = {
    height: 48,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
  };
  return {
    picker: { ...text, backgroundColor: colors.card, ...Platform.select({ web: box }) },
    wheel: { ...text, height: 110 },
  };
});
