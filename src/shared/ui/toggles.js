import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useFormat } from '../i18n';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { Line } from './Line';

// In a browser the switch is a checkbox of its own, which must not take the focus from its line.
const makeInert = Platform.select({ web: (element) => void element?.setAttribute('inert', '') });

/** The whole line is the switch, so that it is easy to hit. */
export function SwitchLine({ value, onChange, ...props }) {
  const mirrored = useFormat().direction === 'rtl' && Platform.OS === 'web';
  const { tones, paper } = useColors();
  const off = !value && { trackColor: { false: tones.grey.solid }, thumbColor: paper };
  const control = (
    <View aria-hidden ref={makeInert} dir="ltr" style={[styles.drawn, mirrored && styles.mirrored]}>
      <Switch value={value} {...off} />
    </View>
  );
  return (
    <Line
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={control}
      {...props}
    />
  );
}

export function Tick({ checked }) {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      tone={checked ? 'primary' : 'muted'}
    />
  );
}

const styles = StyleSheet.create({
  drawn: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
