import { sumOf } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { GroupPost } from '../../../entities/summary/GroupPost';
import { stillUnpaid } from '../../../entities/summary/wording';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Loaded } from '../../../shared/ui';
import { partsOf } from './wording';

export function RepairPost({ collectionId }) {
  const f = useFormat().with({ year: null });
  const units = useUnitsById();
  const today = useToday();
  function summaryOf(repair) {
    const shares = repair.units.filter(({ instalments }) => sumOf(instalments) > 0);
    return {
      subtitle: f.facts(f.text(repair.name), f.day(today)),
      headline: {
        name: f.t('sending.group.collectedOf', { amount: f.money(repair.expected) }),
        amount: repair.collected,
      },
      totals: partsOf(f, repair),
      bars: [],
      paid: shares.filter(({ left }) => left === 0).length,
      all: shares.length,
      unpaid: stillUnpaid(
        shares.map(({ unitId, late }) => ({ unitId, amount: late })),
        units,
      ),
    };
  }
  return (
    <Loaded query={useRead(usePaths().collections(collectionId))}>
      {(repair) => <GroupPost summary={summaryOf(repair)} />}
    </Loaded>
  );
}
