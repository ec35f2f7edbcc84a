import { normalisePhone } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { useReadOnly } from '../../shared/session';
import { openWhatsApp } from '../../shared/share/text';
import { Button, Sheet, Text, TextField, askingToClose, useSheet } from '../../shared/ui';
import { useBuilding, usePaths } from '../building/hooks';
import { addPhone } from './api';

// A message's own `phone` serves when contacts could not be read.
const phoneOf = (message) => (message.contact || message).phone;

/** Opens a message, `{ label, name, contact, text(), onOpened() }`, in WhatsApp. */
export const openMessage = (message, phone = phoneOf(message)) =>
  openWhatsApp(message.text(), phone).then(message.onOpened);

function PhoneSheet({ message, onClose }) {
  const f = useFormat();
  const paths = usePaths();
  const { country } = useBuilding();
  const [typed, setTyped] = useState('');
  const [isWrong, setIsWrong] = useState(false);

  function open(phone) {
    onClose();
    return openMessage(message, phone);
  }
  // Not a checked form, whose answer would come too late for Safari to open a window.
  function saveAndOpen() {
    const phone = normalisePhone(typed, country);
    setIsWrong(!phone);
    return (
      phone && Promise.all([open(phone), addPhone(paths, message.contact, phone, message.label)])
    );
  }
  const leave = askingToClose(f.t, typed, onClose);
  const footer = (
    <>
      <Button icon="whatsapp" title={f.t('sending.saveAndOpen')} onPress={saveAndOpen} />
      <Button look="plain" title={f.t('sending.pickInWhatsApp')} onPress={() => open(null)} />
    </>
  );
  return (
    <Sheet
      title={f.facts(f.unit(message.label), f.text(message.name))}
      footer={footer}
      onClose={leave}
    >
      <Text tone="muted">{f.t('sending.noPhoneHint')}</Text>
      <TextField
        latin
        autoFocus
        inputMode="tel"
        label={f.t('sending.phone')}
        value={typed}
        error={isWrong && f.t('sending.phoneWrong')}
        onChange={setTyped}
        onSubmitEditing={saveAndOpen}
      />
    </Sheet>
  );
}

/** Gives `[sheet, open]`. `open` is `openMessage`, but first asks for a phone that the contact lacks. */
export function useOpening() {
  const [sheet, show] = useSheet();
  const readOnly = useReadOnly();
  const open = (message) =>
    message.contact && !phoneOf(message) && !readOnly
      ? show(PhoneSheet, { message })
      : openMessage(message);
  return [sheet, open];
}
