import { useState } from 'react';
import { CashAccountField } from '../../../entities/cash/CashAccountField';
import { useUsualAccounts } from '../../../entities/cash/hooks';

/** Where a sent-in payment arrived: the `field` that asks, and `chosen()` for its confirmation. */
export function useArrival({ method }) {
  const [value, setValue] = useState(null);
  const { settleOn } = useUsualAccounts();
  return {
    field: <CashAccountField use={method} value={value} onChange={setValue} />,
    chosen: () => ({ cashAccountId: settleOn(method, value) }),
  };
}
