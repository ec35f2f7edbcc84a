import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../session';
import { usePreferences } from '../session/preferences';
import { useToday } from '../session/today';
import { usesArabicDigits } from './device';
import { applyDirection } from './direction';
import { createFormat } from './format';
import { i18n } from './i18next';
import { FormatContext, useFormat } from './index';

export function LocaleProvider({ children }) {
  const language = usePreferences((state) => state.language);
  const arabicDigits = usePreferences(usesArabicDigits);
  const building = useSession((state) => state.building);
  const year = useToday().slice(0, 4);
  const { t: translate } = useTranslation('translation', { i18n, lng: language });
  const format = useMemo(
    () => createFormat({ translate, language, arabicDigits, year }),
    [translate, language, arabicDigits, year],
  );
  useEffect(() => {
    applyDirection(format);
  }, [format]);
  return (
    <FormatContext value={format}>
      <InCurrency of={building}>{children}</InCurrency>
    </FormatContext>
  );
}

/** Amounts below are in this building's currency. */
export function InCurrency({ of, children }) {
  const outer = useFormat();
  const { currency, decimals } = of ?? {};
  const format = useMemo(
    () => outer.with({ building: { currency, decimals } }),
    [outer, currency, decimals],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}
