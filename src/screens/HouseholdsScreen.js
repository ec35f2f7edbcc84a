import { useHouseholds } from '../entities/household/hooks';
import { useUnit } from '../entities/unit/hooks';
import { Households } from '../features/units/change-hands/Households';
import { RefundSheet } from '../features/units/correct-entry/sheets';
import { Clearances } from '../features/units/issue-clearance/Clearances';
import { useFormat } from '../shared/i18n';
import { Heading, Loaded, Page, Screen, useSheet } from '../shared/ui';

export function HouseholdsScreen({ route }) {
  const f = useFormat();
  const { unitId } = route.params;
  const query = useHouseholds(unitId);
  const [sheet, show] = useSheet();
  const page = (unit, households) => (
    <Page>
      <Heading>{f.unit(unit.label)}</Heading>
      <Households
        unit={unit}
        households={households}
        onRefund={(householdId) => show(RefundSheet, { unit, householdId })}
      />
      <Clearances unit={unit} />
    </Page>
  );
  return (
    <Screen title={f.t('units.households.title')}>
      <Loaded query={useUnit(unitId)}>
        {(unit) => <Loaded query={query}>{(households) => page(unit, households)}</Loaded>}
      </Loaded>
      {sheet}
    </Screen>
  );
}
