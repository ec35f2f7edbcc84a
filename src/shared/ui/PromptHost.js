import { reasonSchema } from '@sullam/ledger';
import { useFormat } from '../i18n';
import { Button } from './Button';
import { TextField } from './Field';
import { Bound, useLedgerForm } from './form';
import { Columns } from './layout';
import { useShownPrompt } from './prompt';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Prompt({ title, message, action, cancel, danger, withReason, answer }) {
  const { t } = useFormat();
  const form = useLedgerForm(reasonSchema, { reason: '' });
  const proceed = withReason ? form.submit(({ reason }) => answer(reason)) : () => answer(true);
  const buttons = (
    <Columns least={120}>
      <Button look="outline" title={cancel ?? t('common.cancel')} onPress={() => answer(null)} />
      <Button look={danger ? 'danger' : 'solid'} title={action} onPress={proceed} />
    </Columns>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={() => answer(null)}>
      <Text tone="muted">{message}</Text>
      {withReason && (
        <Bound form={form} name="reason" as={TextField} label={t('common.reason')} autoFocus />
      )}
    </Sheet>
  );
}

export function PromptHost() {
  const shown = useShownPrompt((state) => state.shown);
  const f = useFormat();
  return shown && <Prompt key={shown.title} {...shown} {...shown.words?.(f)} />;
}
