import { useUnit, useUnits } from '../../../entities/unit/hooks';
import { UnitLine } from '../../../entities/unit/parts';
import { payerWords } from '../../../entities/unit/PayerField';
import { remindedWords } from '../../../entities/unit/reminded';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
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
import { debtorsOf, useReminders } from './hooks';

export function RemindSheet({ unitId, onClose }) {
  const f = useFormat();
  const { t } = f;
  const { remind, writeTo } = useReminders();
  const unit = useUnit(unitId).data;
  const debtors = debtorsOf(unit, useToday());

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
    ...debtors.map((debtor) => ({
      icon: 'whatsapp',
      tone: 'green',
      title: f.facts(t('common.whatsApp'), unit.tenants && payerWords(f, debtor)),
      caption: t('reminders.whatsAppHint', { amount: f.money(debtor.amount) }),
      onPress: () => writeTo(unit, debtor),
    })),
  ];
  return (
    <MenuSheet
      title={t('reminders.remind')}
      actions={debtors.length > 0 ? actions : []}
      onClose={onClose}
    >
      <Text tone="muted">{remindedWords(f, unit) || t('reminders.never')}</Text>
      {debtors.length === 0 && <Notice>{t('reminders.covered')}</Notice>}
    </MenuSheet>
  );
}

function OutcomeSheet({ reminded, alreadyReminded, unreached, onClose }) {
  const f = useFormat();
  const { writeTo } = useReminders();
  const today = useToday();
  const units = useUnits()
    .data.filter(({ id }) => unreached.includes(id))
    .map((unit) => ({ id: unit.id, unit, debtor: debtorsOf(unit, today)[0] }))
    .filter(({ debtor }) => debtor);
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
    <Sheet list title={f.t('reminders.remind')} onClose={onClose}>
      <List
        still
        header={header}
        items={units}
        renderItem={({ unit, debtor }) => (
          <UnitLine
            unit={{ ...unit, ownerName: debtor.name }}
            caption={f.facts(f.balance(-debtor.amount), remindedWords(f, unit))}
            end={<Icon name="whatsapp" tone="green" />}
            onPress={() => writeTo(unit, debtor)}
          />
        )}
      />
    </Sheet>
  );
}

/** Reminds every unit that owes, or those of `unitIds`. */
export function RemindAllButton({ unitIds, ...button }) {
  const { t } = useFormat();
  const { remind } = useReminders();
  const [sheet, show] = useSheet();
  async function remindAll() {
    if (
      await confirm({
        title: t(unitIds ? 'reminders.remind' : 'reminders.remindAll'),
        message: t(unitIds ? 'repairs.remindMessage' : 'reminders.remindAllMessage'),
        action: t('reminders.remind'),
      })
    )
      show(OutcomeSheet, await remind(unitIds));
  }
  return (
    <>
      <Button
        writes
        look="tinted"
        icon="bell-ring-outline"
        title={t('reminders.remindAll')}
        onPress={remindAll}
        {...button}
      />
      {sheet}
    </>
  );
}
