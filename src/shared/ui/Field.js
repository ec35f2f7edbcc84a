import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useFormat } from '../i18n';
import {
  LARGEST_TEXT,
  TOUCH,
  fonts,
  radius,
  space,
  styleBy,
  themed,
  useChosenScale,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Caption, Text } from './Text';

const FONT_SIZES = { large: 24, code: 26 };
const sized = styleBy('fontSize');

/** A label above a control, and its error or hint below it. */
export function Labelled({ label, error, hint, children }) {
  return (
    <View style={useStyles().labelled}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Caption role="alert" tone="red">
          {error}
        </Caption>
      ) : hint ? (
        <Caption>{hint}</Caption>
      ) : null}
    </View>
  );
}

/** In a sheet the new value arrives a frame late, and a phone would put the old text back. */
function useTextAhead(value, onChange) {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) setState({ value, text: value });
  function type(text) {
    setState({ value, text });
    onChange(text);
  }
  return { value: state.text ?? '', onChangeText: type };
}

/** `size` is `large`, `compact` or `code`. `latin` keeps an email or phone left to right. */
export function Input({
  label,
  value,
  onChange,
  invalid,
  icon,
  suffix,
  size,
  latin,
  onFocusChange,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { t, direction } = useFormat();
  const scale = useChosenScale();
  const [focused, setFocused] = useState(false);
  const focus = (on) => {
    setFocused(on);
    onFocusChange?.(on);
    if (!on) onBlur?.();
  };
  return (
    <View
      style={[
        styles.box,
        size === 'compact' && styles.compactBox,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        dir={latin ? 'ltr' : direction}
        {...useTextAhead(value, onChange)}
        onFocus={() => focus(true)}
        onBlur={() => focus(false)}
        placeholderTextColor={useColors().muted}
        maxFontSizeMultiplier={LARGEST_TEXT / scale}
        // The iPhone's number pads have no return key. With this they get a button that acts as one.
        inputAccessoryViewButtonLabel={t(
          props.enterKeyHint === 'next' ? 'common.continue' : 'common.done',
        )}
        {...props}
        style={[
          styles.input,
          styles[direction],
          styles[size],
          sized(FONT_SIZES[size] ?? 16 * scale),
          props.multiline && styles.multiline,
        ]}
      />
      {suffix ? <Caption style={styles.suffix}>{suffix}</Caption> : null}
    </View>
  );
}

export function TextField({ error, hint, ...props }) {
  return (
    <Labelled label={props.label} error={error} hint={hint}>
      <Input invalid={error} {...props} />
    </Labelled>
  );
}

export function SearchBox({ label, ...props }) {
  return (
    <Input
      icon="magnify"
      label={label}
      placeholder={label}
      autoCorrect={false}
      inputMode="search"
      {...props}
    />
  );
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  error,
  hint,
  text,
  placeholder,
  icon = 'chevron-down',
  ...props
}) {
  const styles = useStyles();
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Tap
        label={`${label}: ${text || placeholder}`}
        {...props}
        style={[styles.box, error && styles.invalid]}
      >
        <Text grow lines={2} tone={text ? 'text' : 'muted'}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Tap>
    </Labelled>
  );
}

const useStyles = themed((colors) => ({
  labelled: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  compactBox: {
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.tones.red.solid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 0,
    fontFamily: fonts.regular,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Unlike Text, an input's alignment is not mirrored by the phone.
  rtl: { textAlign: 'right' },
  ltr: { textAlign: 'left' },
  large: { minHeight: 56, fontFamily: fonts.bold },
  compact: { fontFamily: fonts.semibold, textAlign: 'center' },
  code: {
    minHeight: 62,
    fontFamily: fonts.bold,
    textAlign: 'center',
    letterSpacing: 8,
  },
  multiline: { minHeight: 88, maxHeight: 160, paddingVertical: space.sm, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
}));
