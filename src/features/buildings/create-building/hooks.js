import { buildingSchema, decimalsOf, firstDayOf, periodOf } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { currencyOf, deviceCountry, deviceTimeZone } from '../../../shared/i18n/device';
import { useToday } from '../../../shared/session/today';
import { toast, useLedgerForm } from '../../../shared/ui';
import { createBuilding } from './api';

export function useBuildingSetup() {
  const { t } = useFormat();
  const form = useLedgerForm(buildingSchema, () => ({
    id: newId(),
    name: '',
    country: deviceCountry(),
    currency: currencyOf(deviceCountry()),
    timeZone: deviceTimeZone(),
    dueDay: 1,
    openingFund: 0,
    units: [],
  }));
  const [currency, country, timeZone] = useWatch({
    control: form.control,
    name: ['currency', 'country', 'timeZone'],
  });
  const today = useToday(timeZone);
  const [chosenDay, setOpenedOn] = useState(null);
  const openedOn = chosenDay ?? firstDayOf(periodOf(today));

  // Minor units typed in one currency would be another sum in one with other decimals.
  function onCurrency(next) {
    const { openingFund, units } = form.getValues();
    const hasFigures = openingFund !== 0 || units.some((unit) => unit.openingBalance !== 0);
    if (!hasFigures || decimalsOf(next) === decimalsOf(currency)) return;
    const shift = decimalsOf(next) - decimalsOf(currency);
    const rescale = (amount) => (shift > 0 ? amount * 10 ** shift : amount / 10 ** -shift);
    if (
      ![openingFund, ...units.map((unit) => unit.openingBalance)]
        .map(rescale)
        .every(Number.isSafeInteger)
    ) {
      form.setValue('currency', currency);
      toast(t('building.figuresDoNotFit'), { tone: 'red' });
      return;
    }
    form.setValue('openingFund', rescale(openingFund));
    form.setValue(
      'units',
      units.map((unit) => ({ ...unit, openingBalance: rescale(unit.openingBalance) })),
    );
  }

  return {
    form,
    today,
    building: { currency, decimals: decimalsOf(currency), country, openedOn },
    setOpenedOn,
    onCurrency,
    create: form.submit((values) => createBuilding({ ...values, openedOn })),
  };
}
