import { coverage } from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { coverageWords } from '../../../entities/charge/wording';
import { send } from '../../../shared/api/client';
import { loadNow, readOf } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { openWhatsApp } from '../../../shared/share/text';

export function useReminders() {
  const f = useFormat();
  const paths = usePaths();
  const building = useBuilding();
  return {
    remind: (unitIds) => send('post', paths.reminders, { unitIds }),

    async writeTo(unitId) {
      const { label, balance, open, phone } = (await loadNow(readOf(paths.units(unitId)))).data;
      const owed = Math.max(0, -balance);
      const values = {
        unit: f.unit(label),
        building: f.text(building.name),
        amount: f.money(owed),
        what: coverageWords(f, coverage(open, owed)),
      };
      const howToPay = building.howToPay && `${f.t('building.howToPay')}:\n${building.howToPay}`;
      await openWhatsApp(
        [f.t('reminders.message', values), howToPay, f.t('reminders.thanks')]
          .filter(Boolean)
          .join('\n\n'),
        phone,
      );
    },
  };
}
