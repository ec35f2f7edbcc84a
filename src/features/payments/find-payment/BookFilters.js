import { PAYMENT_METHODS, addMonths, periodOf, periodsBetween } from '@sullam/ledger';
import { useBuilding, useViewer } from '../../../entities/building/hooks';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { MenuSheet, OptionSheet, Pill, PillRow, useSheet } from '../../../shared/ui';

/** A pill for each filter. One that is set shows its value, and a tap lifts it. */
export function BookFilters({ filters, onFilter }) {
  const f = useFormat();
  const { t } = f;
  const today = useToday();
  const { opens } = useViewer();
  const units = useUnitsById();
  const [sheet, show] = useSheet();
  const [firstMonth] = [periodOf(useBuilding().openedOn), addMonths(today, -11)].sort();
  const unitIds = Object.keys(units).filter(opens);
  const unitWords = (id) => f.unit(units[id]?.label ?? '');
  const methodWords = (method) => t(`payments.method.${method}`);

  const among = (values, describe) => (label, onChange) =>
    show(OptionSheet, { label, values, describe, onChange });
  const pickMonth = among(periodsBetween(firstMonth, today).reverse(), (period) => ({
    title: f.month(period),
  }));
  const pickUnit = among(unitIds, (id) => ({
    title: unitWords(id),
    caption: f.text(units[id].ownerName),
  }));
  const pickMethod = (title, onChange) =>
    show(MenuSheet, {
      title,
      actions: PAYMENT_METHODS.map((one) => ({
        title: methodWords(one),
        onPress: () => onChange(one),
      })),
    });

  function pill(name, title, wordsOf, pick) {
    const set = (value) =>
      onFilter({ [name]: value, ...(name === 'unitId' && { covers: undefined }) });
    if (!filters[name])
      return (
        pick && (
          <Pill look="filter" icon="chevron-down" title={title} onPress={() => pick(title, set)} />
        )
      );
    const words = wordsOf(filters[name]);
    return (
      <Pill
        look="filtering"
        icon="close"
        title={words}
        label={t('payments.liftFilter', { filter: words })}
        onPress={() => set(undefined)}
      />
    );
  }

  return (
    <PillRow>
      {pill('period', t('common.month'), f.month, pickMonth)}
      {pill('unitId', t('units.unit'), unitWords, unitIds.length > 1 && pickUnit)}
      {pill('method', t('receipts.method'), methodWords, pickMethod)}
      {pill('covers', null, (period) => t('payments.covers', { what: f.month(period) }))}
      {sheet}
    </PillRow>
  );
}
