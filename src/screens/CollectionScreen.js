import { usePaths, useViewer } from '../entities/building/hooks';
import { RemindAllButton } from '../features/members/send-reminders/RemindSheets';
import { useRepairActions } from '../features/repairs/follow-repair/hooks';
import { Repair } from '../features/repairs/follow-repair/Repair';
import { RepairFooter } from '../features/repairs/follow-repair/RepairFooter';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function CollectionScreen({ route }) {
  const { t, text } = useFormat();
  const query = useRead(usePaths().collections(route.params.collectionId));
  const { actions, finish, sheet } = useRepairActions(query.data);
  const late = query.data?.units.filter((share) => share.late > 0).map(({ unitId }) => unitId);
  const remind = useViewer().can('keepBooks') && late?.length > 0 && (
    <RemindAllButton
      icon={null}
      unitIds={late}
      title={t('repairs.remindLate', { number: late.length })}
    />
  );
  return (
    <Screen title={text(query.data?.name) || t('outbox.kind.collection')} actions={actions}>
      <Loaded query={query}>
        {(repair) => (
          <>
            <Repair repair={repair} />
            <RepairFooter repair={repair} onFinish={finish}>
              {remind}
            </RepairFooter>
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
