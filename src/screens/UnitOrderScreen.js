import { WithUnits } from '../entities/unit/WithUnits';
import { OrderForm } from '../features/units/reorder-units/OrderForm';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function UnitOrderScreen() {
  return (
    <Screen title={useFormat().t('unitOrder.title')}>
      <WithUnits>{(units) => <OrderForm units={units} />}</WithUnits>
    </Screen>
  );
}
