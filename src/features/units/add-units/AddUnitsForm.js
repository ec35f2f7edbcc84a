import { useBuilding } from '../../../entities/building/hooks';
import { UnitListEditor } from '../../../entities/unit-list/UnitListEditor';
import { useFormat } from '../../../shared/i18n';
import { Button, Footer, Notice } from '../../../shared/ui';
import { useUnitBatch } from './hooks';

export function AddUnitsForm({ saved, refused }) {
  const { t, day, money, month } = useFormat();
  const building = useBuilding();
  const { drafts, plan, save, ...editor } = useUnitBatch(saved, refused);
  const hasOpenings = drafts.some(
    ({ before, openingBalance }) => openingBalance !== (before?.openingBalance ?? 0),
  );
  const remarks = [
    hasOpenings &&
      building.billedRuns.length > 0 &&
      t('unitList.openingsOn', { day: day(building.openedOn) }),
    plan.amountPerUnit &&
      t('unitList.duesFrom', {
        amount: money(plan.amountPerUnit),
        cycle: t(`unitList.cycle.${plan.cycleMonths}`),
        month: month(plan.from),
      }),
  ].filter(Boolean);
  return (
    <>
      <UnitListEditor
        {...editor}
        value={drafts}
        building={building}
        notice={remarks.length > 0 && <Notice icon="calendar-start">{remarks.join(' ')}</Notice>}
      />
      <Footer dirty={drafts.length > 0}>
        <Button writes disabled={drafts.length === 0} title={t('common.save')} onPress={save} />
      </Footer>
    </>
  );
}
