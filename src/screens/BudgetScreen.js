import { isClosedOn, periodAway, spanIn, yearOf } from '@sullam/ledger';
import { useBuilding, usePaths, useViewer } from '../entities/building/hooks';
import { useBudget, useThisYear } from '../entities/report/hooks';
import { changeFeePlan } from '../features/dues/change-fee/api';
import { BudgetPage } from '../features/year/keep-budget/BudgetPage';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen, Stepper } from '../shared/ui';

export function BudgetScreen({ navigation, route }) {
  const f = useFormat();
  const building = useBuilding();
  const paths = usePaths();
  const thisYear = useThisYear();
  const { year = thisYear } = route.params ?? {};
  const mayChange =
    useViewer().can('keepBooks') && !isClosedOn(building, spanIn(building, year)[1]);
  const adopt = mayChange && ((plan) => changeFeePlan(paths, plan));
  const years = (
    <Stepper
      title={f.yearName(year)}
      atStart={year <= yearOf(building, building.openedOn)}
      atEnd={year > thisYear}
      onStep={(step) => navigation.setParams({ year: periodAway(year, step) })}
    />
  );
  return (
    <Screen title={f.t('budget.title')} below={years}>
      <Loaded query={useBudget(year)}>
        {(budget) => <BudgetPage budget={budget} onAdopt={adopt} />}
      </Loaded>
    </Screen>
  );
}
