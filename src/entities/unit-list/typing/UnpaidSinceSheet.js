import { addMonths, unpaidSince } from '@sullam/ledger';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import { AmountField, CardSlice, Line, List, Sheet, Text } from '../../../shared/ui';

const MONTHS_BACK = 120;

/** Gives a debt by its first unpaid month. */
export function UnpaidSinceSheet({ unit, terms, onDone, onClose }) {
  const f = useFormat();
  const { through, cycleMonths = 1 } = terms;
  const [fee, setFee] = useState(unit.fee ?? terms.feeOf?.(unit) ?? terms.fee ?? null);
  const periods = range(1, MONTHS_BACK / cycleMonths + 1).map((back) =>
    addMonths(through, 1 - back * cycleMonths),
  );

  function option(period, place) {
    const opening = unpaidSince(period, { through, cycleMonths, fee });
    function choose() {
      onDone(opening, fee);
      onClose();
    }
    const debt = (
      <Text variant="label" tone="red">
        {f.balance(opening.openingBalance)}
      </Text>
    );
    return (
      <CardSlice {...place}>
        <Line dense title={f.month(period)} end={debt} onPress={choose} />
      </CardSlice>
    );
  }
  return (
    <Sheet list title={f.t('unitList.unpaidSince', { unit: f.unit(unit.label) })} onClose={onClose}>
      <List
        still
        header={
          <AmountField
            label={f.t('unitList.role.fee')}
            hint={f.t('unitList.countedThrough', { month: f.month(through) })}
            value={fee}
            onChange={setFee}
          />
        }
        items={fee > 0 ? periods : []}
        keyOf={String}
        renderItem={option}
      />
    </Sheet>
  );
}
