import { periodOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { billWhatIsDue } from '../features/recurring/billing.js';
import { isExpired } from '../shared/write.js';
import { inEachBuilding, latestToday } from './each-building.js';

export async function billingJob(parts) {
  const horizon = latestToday(parts);
  const rules = await parts.store.recurringCharges.find(
    { state: 'active', nextDate: { lte: horizon } },
    { fields: ['buildingId', 'nextDate'] },
  );
  const rulesOf = groupBy(rules, (rule) => rule.buildingId);
  const where = {
    anyOf: [{ id: Object.keys(rulesOf) }, { autoDuesFrom: { lte: periodOf(horizon) } }],
  };

  function isDue({ building, today }) {
    const ruleIsDue = rulesOf[building.id]?.some(({ nextDate }) => nextDate <= today);
    const duesAreDue = building.autoDuesFrom && building.autoDuesFrom <= periodOf(today);
    return (ruleIsDue || duesAreDue) && !isExpired({ building, today });
  }
  await inEachBuilding(parts, where, isDue, billWhatIsDue);
}
