import { useMemo } from 'react';
import { Platform, StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider, configureFonts } from 'react-native-paper';
import { useFormat } from '../i18n';
import { usePreferences } from '../session/preferences';
import { ChosenScaleContext, ColorsContext, TEXT_SIZES } from './index';
import { COLUMN_WIDTH, dark, fonts, light } from './tokens';

// Not built on one of Paper's own themes: importing one brings in all of its components.
function paperThemeOf(colors) {
  return {
    dark: colors === dark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      outlineVariant: colors.border,
      error: light.tones.red.text,
      onError: light.card,
    },
  };
}

export function LookProvider({ children }) {
  const system = useColorScheme();
  const chosen = usePreferences((state) => state.theme);
  const scale = usePreferences((state) => TEXT_SIZES[state.textSize] ?? 1);
  const { direction } = useFormat();
  const colors = (chosen === 'system' ? system : chosen) === 'dark' ? dark : light;
  const paperTheme = useMemo(() => paperThemeOf(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <View
        dir={direction}
        style={[
          styles.desk,
          Platform.select({ native: { direction } }),
          { backgroundColor: colors.track },
        ]}
      >
        <View style={[styles.column, { backgroundColor: colors.page }]}>
          <ChosenScaleContext value={scale}>
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </ChosenScaleContext>
        </View>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
