import { CURRENCIES, isTimeZone } from '@sullam/ledger';
import { getAllTimezones, getCountry, getCountryForTimezone } from 'countries-and-timezones';
import { once } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n';
import { currencyOf, deviceCountry, deviceTimeZone } from '../../shared/i18n/device';
import { Bound, Button, Card, Columns, NumberField, SelectField, TextField } from '../../shared/ui';
import { CountryField } from '../country/CountryField';

const timeZones = once(() =>
  Object.keys(getAllTimezones({ deprecated: true })).filter(getCountryForTimezone),
);

// A country's own name for its zone, such as Asia/Kuwait, comes before the one that it shares.
const zoneOf = (country) =>
  country === deviceCountry()
    ? deviceTimeZone()
    : [...(getCountry(country)?.timezones ?? []), ...timeZones()].find(
        (zone) => getCountryForTimezone(zone).id === country && isTimeZone(zone),
      );

/** A building's details. For a new one, the country suggests its currency and time zone. */
export function BuildingFields({ form, isNew, onCurrency }) {
  const { t, code, facts } = useFormat();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const [showsZone, showZone] = useState(!isNew);
  const describeCurrency = (currency) => ({
    title: t(`names.currency.${currency}`),
    caption: currency,
  });
  function describeZone(zone) {
    const { id, timezones = [] } = getCountryForTimezone(zone) ?? {};
    const country = t(`names.country.${id}`, { defaultValue: '' });
    const city = code(zone.split('/').at(-1).replaceAll('_', ' '));
    return {
      title: country && timezones.length === 1 ? t('building.timeOf', { country }) : city,
      caption: facts(country, code(zone)),
    };
  }

  function suggest(country) {
    form.setValue('currency', currencyOf(country));
    form.setValue('timeZone', zoneOf(country) ?? deviceTimeZone());
    onCurrency(currencyOf(country));
  }

  return (
    <Card>
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('building.name')}
        placeholder={t('building.nameExample')}
      />
      <Columns>
        <Bound
          form={form}
          name="country"
          as={CountryField}
          onChange={isNew ? suggest : undefined}
        />
        <Bound
          form={form}
          name="currency"
          as={SelectField}
          label={t('building.currency')}
          values={CURRENCIES}
          describe={describeCurrency}
          onChange={onCurrency}
        />
      </Columns>
      <Columns>
        <Bound
          form={form}
          name="dueDay"
          as={NumberField}
          label={t('building.dueDay')}
          hint={t('building.dueDayHint')}
          inputMode="numeric"
        />
        {showsZone && (
          <Bound
            form={form}
            name="timeZone"
            as={SelectField}
            label={t('building.timeZone')}
            values={timeZones()}
            describe={describeZone}
          />
        )}
        {!showsZone && (
          <Button
            look="plain"
            icon="clock-outline"
            title={describeZone(timeZone).title}
            label={`${t('building.timeZone')}: ${describeZone(timeZone).title}`}
            onPress={() => showZone(true)}
            style={styles.zone}
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ zone: { flexGrow: 1 } });
