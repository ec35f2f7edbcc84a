import { monthsOf, netOf, periodOf, sumOf } from '@sullam/ledger';
import { useState } from 'react';
import { useBilling, usePaths } from '../../../entities/building/hooks';
import { fromKeptLedgers } from '../../../entities/unit/kept-ledgers';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Sheet, SwitchLine, Text } from '../../../shared/ui';

/** The unit's dues for later months, in words. Without its ledger, the building's billed months stand in. */
function useDuesAhead(unitId) {
  const f = useFormat();
  const paths = usePaths();
  const thisMonth = periodOf(useToday());
  const { billed } = useBilling();
  const entries = usePages(paths.units(unitId, 'ledger'), {}, fromKeptLedgers(paths, unitId)).data;
  if (!entries) return f.months(billed.filter((period) => period > thisMonth));
  const ahead = entries.filter(
    ({ type, kind, period, voidReason }) =>
      type === 'charge' && kind === 'dues' && period > thisMonth && !voidReason,
  );
  return ahead.length > 0
    ? f.facts(f.months(ahead.flatMap(monthsOf)), f.money(sumOf(ahead, netOf)))
    : '';
}

export function ArchiveSheet({ unit, onArchive, onClose }) {
  const { t } = useFormat();
  const ahead = useDuesAhead(unit.id);
  const [voidAhead, setVoidAhead] = useState(true);
  function archive() {
    onClose();
    return onArchive({ archived: true, ...(ahead && voidAhead && { voidAhead }) });
  }
  return (
    <Sheet
      title={t('units.archive')}
      onClose={onClose}
      footer={<Button writes look="danger" title={t('units.archive')} onPress={archive} />}
    >
      <Text tone="muted">{t('units.archiveMessage')}</Text>
      {ahead !== '' && (
        <SwitchLine
          title={t('activity.field.voidAhead')}
          caption={ahead}
          value={voidAhead}
          onChange={setVoidAhead}
        />
      )}
    </Sheet>
  );
}
