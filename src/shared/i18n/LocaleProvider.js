import { pick } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../session';
import { usePreferences } from '../session/preferences';
import { useToday } from '../session/today';
import { usesArabicDigits } from './device';
import { applyDirection } from './direction';
import { createFormat } from './format';
import { i18n } from './i18next';
import { FormatContext, useFormat } from './index';

const CALENDAR = ['country', 'monthNames', 'showsHijri', 'yearStart'];

export function LocaleProvider({ children }) {
  const language = usePreferences((state) => state.language);
  const arabicDigits = usePreferences(usesArabicDigits);
  const building = useSession((state) => state.building);
  const calendar = useSession(useShallow((state) => pick(state.building ?? {}, CALENDAR)));
  const year = useToday().slice(0, 4);
  const { t: translate } = useTranslation('translation', { i18n, lng: language });
  const format = useMemo(
    () => createFormat({ translate, language, arabicDigits, year, calendar }),
    [translate, language, arabicDigits, year, calendar],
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

/** Amounts below are in this building's currency, and months are named as in `country`, if given. */
export function InCurrency({ of, country, children }) {
  const outer = useFormat();
  const { currency, decimals } = of ?? {};
  const format = useMemo(
    () =>
      outer.with({ building: { currency, decimals }, ...(country && { calendar: { country } }) }),
    [outer, currency, decimals, country],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}
