import { useFormat } from '../../shared/i18n';
import { entryKind } from '../../shared/outbox';
import { setFields } from '../../shared/outbox/changes';
import { Chip, Line, RowsCard, SwitchLine, WaitingChip } from '../../shared/ui';
import { useBuilding, usePaths, useViewer } from '../building/hooks';
import { useFeePlan } from './hooks';

const saveAutoDues = entryKind('autoDues', {
  title: 'outbox.kind.autoDues',
  shows: ({ body }, at) => ({ [at.building]: setFields({ waitingAutoDues: body.enabled }) }),
  lines: (f, { body }) => [f.t(body.enabled ? 'common.yes' : 'common.no')],
});

function outlookWords(f, next) {
  if (!next) return f.t('recurring.autoDuesHint');
  if (next.cause) return f.error({ code: next.cause });
  return f.t('recurring.autoDuesNext', { month: f.cycle(next) });
}

export function AutoDuesSwitch() {
  const f = useFormat();
  const path = usePaths().dues('automatic');
  const { autoDuesFrom, waitingAutoDues } = useBuilding();
  const isOn = waitingAutoDues ?? Boolean(autoDuesFrom);
  const next = useFeePlan().data?.nextAutomatic;
  const line = {
    icon: 'calendar-sync-outline',
    title: f.t('recurring.autoDues'),
    caption: outlookWords(f, isOn && next),
  };
  return (
    <RowsCard>
      {useViewer().can('keepBooks') ? (
        <SwitchLine
          {...line}
          writes
          below={waitingAutoDues !== undefined && <WaitingChip />}
          value={isOn}
          onChange={(enabled) => saveAutoDues({ method: 'put', path, body: { enabled } })}
        />
      ) : (
        <Line
          {...line}
          end={
            <Chip tone={isOn ? 'green' : 'grey'} title={f.t(isOn ? 'common.yes' : 'common.no')} />
          }
        />
      )}
    </RowsCard>
  );
}
