import { useFormat } from '../../../shared/i18n';
import { setPreference, usePreferences } from '../../../shared/session/preferences';
import { TEXT_SIZES } from '../../../shared/theme';
import { Card, Choices } from '../../../shared/ui';

const OPTIONS = {
  language: ['ar', 'en'],
  digits: ['device', 'arabic', 'latin'],
  theme: ['system', 'light', 'dark'],
  textSize: Object.keys(TEXT_SIZES),
};

export function AppearanceCard() {
  const { t } = useFormat();
  const preferences = usePreferences();
  return (
    <Card gap="sm">
      {Object.entries(OPTIONS).map(([name, values]) => (
        <Choices
          key={name}
          label={t(`preferences.look.${name}.title`)}
          options={values.map((value) => ({
            value,
            title: t(`preferences.look.${name}.${value}`),
          }))}
          value={preferences[name]}
          onChange={(value) => setPreference(name, value)}
        />
      ))}
    </Card>
  );
}
