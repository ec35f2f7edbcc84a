import { INVITE_LENGTH, readInviteCode, redeemSchema } from '@sullam/ledger';
import { useState } from 'react';
import { useEnterBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Scanner } from '../../../shared/scan/Scanner';
import {
  Blank,
  Bound,
  Button,
  Page,
  Sheet,
  TextField,
  useLedgerForm,
  useSheet,
} from '../../../shared/ui';
import { redeemInvite } from './api';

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

export function JoinForm({ code = '' }) {
  const { t, text } = useFormat();
  const enter = useEnterBuilding();
  const form = useLedgerForm(wholeCode, { code });
  const [joined, setJoined] = useState(null);
  const [sheet, show] = useSheet();
  // With one field, whatever goes wrong is said beside it.
  const join = form.submit((body) =>
    redeemInvite(body).then(setJoined, (failure) =>
      Promise.reject({ fields: { code: failure.code } }),
    ),
  );

  function onScan(scanned) {
    form.setValue('code', readInviteCode(scanned));
    join();
  }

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
          />
          <Button title={t('invites.join')} disabled={form.formState.isSubmitting} onPress={join} />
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
