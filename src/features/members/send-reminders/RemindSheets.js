import { debtorsInRound, debtorsOf } from '@sullam/ledger';
import { openMessage } from '../../../entities/sending/opening';
import { QueueSheet } from '../../../entities/sending/Queue';
import { useUnit, useUnits } from '../../../entities/unit/hooks';
import { payerWords } from '../../../entities/unit/PayerField';
import { remindedWords } from '../../../entities/unit/reminded';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Button,
  IconButton,
  MenuSheet,
  Notice,
  Row,
  Stack,
  Text,
  confirm,
  toast,
  useSheet,
} from '../../../shared/ui';
import { useRemind, useReminderMessages } from './hooks';

export function RemindSheet({ unitId, onClose }) {
  const f = useFormat();
  const { t } = f;
  const remind = useRemind();
  const { messageTo, coming } = useReminderMessages();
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
      disabled: coming,
      onPress: () => openMessage(messageTo(unit, debtor)),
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

/** The WhatsApp reminders of every unit that owes, or of those of `unitIds`. */
function ReminderQueue({ unitIds, ...sheet }) {
  const f = useFormat();
  const today = useToday();
  const { messageTo, coming } = useReminderMessages();
  const units = (useUnits().data ?? []).filter(({ id }) => !unitIds || unitIds.includes(id));
  const messages = units.flatMap((unit) =>
    debtorsInRound(unit, today).map((debtor) => ({
      ...messageTo(unit, debtor),
      caption: f.facts(
        f.balance(-debtor.amount),
        unit.tenants ? payerWords(f, { ...debtor, name: null }) : remindedWords(f, unit),
      ),
    })),
  );
  const covered = messages.length === 0 && <Notice>{f.t('reminders.covered')}</Notice>;
  return (
    <QueueSheet
      title={f.t('sending.reminders')}
      messages={messages}
      disabled={coming}
      header={covered}
      {...sheet}
    />
  );
}

function OutcomeSheet({ reminded, alreadyReminded, unreached, onClose }) {
  const f = useFormat();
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
      {unreached.length > 0 && <Text tone="muted">{f.t('reminders.unreached')}</Text>}
    </>
  );
  return (
    <ReminderQueue
      title={f.t('reminders.remind')}
      unitIds={unreached}
      header={header}
      onClose={onClose}
    />
  );
}

/** Reminds every unit that owes, or those of `unitIds`. */
export function RemindAllButton({ unitIds, ...button }) {
  const { t } = useFormat();
  const remind = useRemind();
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
    <Row gap="xs">
      <Stack grow>
        <Button
          writes
          look="tinted"
          icon="bell-ring-outline"
          title={t('reminders.remindAll')}
          onPress={remindAll}
          {...button}
        />
      </Stack>
      {!unitIds && (
        <IconButton
          icon="whatsapp"
          tone="green"
          label={t('sending.reminders')}
          onPress={() => show(ReminderQueue)}
        />
      )}
      {sheet}
    </Row>
  );
}
