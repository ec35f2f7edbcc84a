import { inLabelOrder } from '@sullam/ledger';
import { useState } from 'react';
import { usePaths } from '../../../entities/building/hooks';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  CardSlice,
  Footer,
  Icon,
  List,
  Notice,
  Pill,
  PillRow,
  useFinish,
} from '../../../shared/ui';
import { reorderUnits } from './api';

/** A unit is moved with two taps, however far: itself, then the place that it should take. */
export function OrderForm({ units }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const finish = useFinish();
  const [opened] = useState(units);
  const [order, setOrder] = useState(null);
  const [held, setHeld] = useState(null);
  const shown = order ?? opened;

  function press(unit) {
    setHeld(held ? null : unit);
    if (!held || held.id === unit.id) return;
    const next = shown.filter(({ id }) => id !== held.id);
    next.splice(shown.indexOf(unit), 0, held);
    setOrder(next);
  }

  const line = (unit, place) => (
    <CardSlice {...place}>
      <UnitLine
        unit={unit}
        role="checkbox"
        aria-checked={unit.id === held?.id}
        end={
          unit.id === held?.id ? (
            <Icon name="check-circle" tone="primary" />
          ) : (
            <Icon name="swap-vertical" tone="muted" />
          )
        }
        onPress={() => press(unit)}
      />
    </CardSlice>
  );
  const header = (
    <PillRow>
      <Pill
        icon="sort-numeric-ascending"
        title={t('unitOrder.byLabel')}
        onPress={() => setOrder(inLabelOrder(shown))}
      />
    </PillRow>
  );
  return (
    <>
      <List still header={header} items={shown} renderItem={line} />
      <Footer dirty={Boolean(order)}>
        <Notice icon="swap-vertical" tone={held ? 'orange' : 'blue'}>
          {held ? t('unitOrder.place', { unit: f.unit(held.label) }) : t('unitOrder.pick')}
        </Notice>
        <Button
          writes
          title={t('common.save')}
          disabled={!order}
          onPress={() => reorderUnits(paths, opened, order).then(finish)}
        />
      </Footer>
    </>
  );
}
