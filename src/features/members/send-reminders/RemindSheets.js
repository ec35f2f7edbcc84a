import { useUnits } from '../../../entities/unit/hooks';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Icon,
  List,
  MenuSheet,
  Notice,
  Sheet,
  Text,
  confirm,
  toast,
  useSheet,
} from '../../../shared/ui';
import { useReminders } from './hooks';

export function RemindSheet({ unitId, onClose }) {
  const { t } = useFormat();
  const { remind, writeTo } = useReminders();

  async function inApp() {
    const { reminded, alreadyReminded, unreached } = await remind([unitId]);
    if (reminded.length > 0) return toast(t('reminders.reminded', { count: 1 }));
    if (alreadyReminded.length > 0) return toast(t('reminders.alreadyToday'), { tone: 'blue' });
    return toast(t(unreached.length > 0 ? 'reminders.nobodyThere' : 'reminders.covered'), {
      tone: 'blue',
    });
  }

  const actions = [
    {
      icon: 'bell-ring-outline',
      tone: 'orange',
      writes: true,
      title: t('reminders.inApp'),
      caption: t('reminders.inAppHint'),
      onPress: inApp,
    },
    {
      icon: 'whatsapp',
      tone: 'green',
      title: t('common.whatsApp'),
      caption: t('reminders.whatsAppHint'),
      onPress: () => writeTo(unitId),
    },
  ];
  return <MenuSheet title={t('reminders.remind')} actions={actions} onClose={onClose} />;
}

function OutcomeSheet({ reminded, alreadyReminded, unreached, onClose }) {
  const f = useFormat();
  const { writeTo } = useReminders();
  const units = useUnits().data.filter(({ id }) => unreached.includes(id));
  const header = (
    <>
      <Notice tone={reminded.length > 0 ? 'green' : 'blue'}>
        {f.t('reminders.reminded', { count: reminded.length })}
      </Notice>
      {alreadyReminded.length > 0 && (
        <Text tone="muted">
          {f.t('reminders.alreadyCount', { number: alreadyReminded.length })}
        </Text>
      )}
      {units.length > 0 && <Text tone="muted">{f.t('reminders.unreached')}</Text>}
    </>
  );
  return (
    <Sheet list title={f.t('reminders.remindAll')} onClose={onClose}>
      <List
        still
        header={header}
        items={units}
        renderItem={(unit) => (
          <UnitLine
            unit={unit}
            caption={f.balance(unit.balance)}
            end={<Icon name="whatsapp" tone="green" />}
            onPress={() => writeTo(unit.id)}
          />
        )}
      />
    </Sheet>
  );
}

export function RemindAllButton() {
  const { t } = useFormat();
  const { remind } = useReminders();
  const [sheet, show] = useSheet();
  async function remindAll() {
    if (
      await confirm({
        title: t('reminders.remindAll'),
        message: t('reminders.remindAllMessage'),
        action: t('reminders.remind'),
      })
    )
      show(OutcomeSheet, await remind());
  }
  return (
    <>
      <Button
        writes
        look="tinted"
        icon="bell-ring-outline"
        title={t('reminders.remindAll')}
        onPress={remindAll}
      />
      {sheet}
    </>
  );
}
