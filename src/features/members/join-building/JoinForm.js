import { INVITE_LENGTH, readInviteCode, redeemSchema } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useEnterBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Scanner } from '../../../shared/scan/Scanner';
import {
  Blank,
  Bound,
  Button,
  Fact,
  Page,
  RowsCard,
  Sheet,
  TextField,
  useLedgerForm,
  useSheet,
} from '../../../shared/ui';
import { redeemInvite } from './api';
import { useInvitePreview } from './hooks';

const wholeCode = redeemSchema.refine(({ code }) => readInviteCode(code).length === INVITE_LENGTH, {
  path: ['code'],
  error: 'invite_length',
});

function ScanSheet({ onScan, onClose }) {
  function take(scanned) {
    onClose();
    onScan(scanned);
  }
  return (
    <Sheet title={useFormat().t('invites.scan')} onClose={onClose}>
      <Scanner onScan={take} />
    </Sheet>
  );
}

function InviteFacts({ invite: { buildingName, role, labels } }) {
  const f = useFormat();
  return (
    <RowsCard>
      <Fact name={f.t('receipts.building')}>{f.text(buildingName)}</Fact>
      <Fact name={f.t('activity.field.role')}>{f.t(`members.role.${role}`)}</Fact>
      {labels.length > 0 && <Fact name={f.t('units.unit')}>{f.list(labels.map(f.unit))}</Fact>}
    </RowsCard>
  );
}

export function JoinForm({ code = '' }) {
  const { t, text, error } = useFormat();
  const enter = useEnterBuilding();
  const form = useLedgerForm(wholeCode, { code });
  const [joined, setJoined] = useState(null);
  const [sheet, show] = useSheet();
  const preview = useInvitePreview(useWatch({ control: form.control, name: 'code' }));
  // A code is spent only once it has been shown. With one field, whatever goes wrong is said beside it.
  const join = form.submit((body) =>
    preview.data
      ? redeemInvite(body).then(setJoined, (failure) =>
          Promise.reject({ fields: { code: failure.code } }),
        )
      : preview.mutate(body.code),
  );
  const onScan = (scanned) =>
    form.setValue('code', readInviteCode(scanned), { shouldValidate: true });

  return (
    <Page still>
      {joined ? (
        <Blank
          icon="check"
          tone="green"
          title={text(joined.building.name)}
          message={t('invites.joinedAs', { role: t(`members.role.${joined.role}`) })}
        >
          <Button title={t('invites.openBuilding')} onPress={() => enter(joined.building)} />
        </Blank>
      ) : (
        <Blank
          icon="ticket-confirmation-outline"
          tone="teal"
          title={t('invites.enterCode')}
          message={t('invites.enterCodeHint')}
        >
          <Bound
            form={form}
            name="code"
            as={TextField}
            label={t('invites.code')}
            size="code"
            latin
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={join}
            {...(preview.error && { error: error(preview.error) })}
          />
          {preview.data && <InviteFacts invite={preview.data} />}
          <Button
            title={t('invites.join')}
            disabled={preview.isPending || form.formState.isSubmitting}
            onPress={join}
          />
          <Button
            look="tinted"
            icon="qrcode-scan"
            title={t('invites.scan')}
            onPress={() => show(ScanSheet, { onScan })}
          />
        </Blank>
      )}
      {sheet}
    </Page>
  );
}
