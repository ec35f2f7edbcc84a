import { mapValues, memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { fonts as families, light } from './tokens';

export { COLUMN_WIDTH, TOUCH, radius, space } from './tokens';

// Until the app's font has arrived, a browser would otherwise draw its serif.
export const fonts = mapValues(families, (family) =>
  Platform.select({ web: `${family}, system-ui`, default: family }),
);

export const ColorsContext = createContext(light);

export const useColors = () => use(ColorsContext);

export const TEXT_SIZES = { normal: 1, large: 1.2, largest: 1.45 };
export const LARGEST_TEXT = 2;

export const ChosenScaleContext = createContext(1);

/** How much the text size chosen in Settings enlarges text. */
export const useChosenScale = () => use(ChosenScaleContext);

/** How much that and the reader's system enlarge it together, as far as the app follows them. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale * useChosenScale(), LARGEST_TEXT);

/** Makes a hook that gives these styles in the current colours, built once for each scheme. */
export function themed(build) {
  const sheets = {};
  const sheetFor = (colors) => (sheets[colors.scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}

/** A style for each of a few values, built once: a browser draws these faster than inline ones. */
export const styleBy = (name) =>
  memoize((value) => StyleSheet.create({ only: { [name]: value } }).only);

/** The ink of a tone such as `red`, or of a token such as `muted`. */
export const inkOf = (colors, tone) => colors.tones[tone]?.text ?? colors[tone];

const NEUTRAL = { icon: 'dots-horizontal', tone: 'grey' };

/** A value's `{ icon, tone }` in a table. One that only a newer server knows is drawn in grey. */
export const lookIn = (table, value) => table[value] ?? NEUTRAL;
