import { normalisePhone } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { useReadOnly } from '../../shared/session';
import { openWhatsApp } from '../../shared/share/text';
import { Button, Sheet, Text, TextField, confirmDiscard, useSheet } from '../../shared/ui';
import { useBuilding, usePaths } from '../building/hooks';
import { addPhone } from './api';

const openNow = ({ text, onOpened }, phone) => openWhatsApp(text(), phone).then(onOpened);

function PhoneSheet({ message, onClose }) {
  const f = useFormat();
  const paths = usePaths();
  const { country } = useBuilding();
  const [typed, setTyped] = useState('');
  const [isWrong, setIsWrong] = useState(false);

  function open(phone) {
    onClose();
    return openNow(message, phone);
  }
  // Not a checked form, whose answer would come too late for Safari to open a window.
  function saveAndOpen() {
    const phone = normalisePhone(typed, country);
    setIsWrong(!phone);
    return phone && Promise.all([open(phone), addPhone(paths, message.contact, phone, message.label)]);
  }
  const leave = async () => (!typed || (await confirmDiscard(f.t))) && onClose();
  const footer = (
    <>
      <Button icon="whatsapp" title={f.t('sending.saveAndOpen')} onPress={saveAndOpen} />
      <Button look="plain" title={f.t('sending.pickInWhatsApp')} onPress={() => open(null)} />
    </>
  );
  return (
    <Sheet title={f.facts(f.unit(message.label), f.text(message.name))} footer={footer} onClose={leave}>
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

/**
 * Gives `[sheet, open]`. `open` takes a message, `{ label, name, contact, text(), onOpened() }`, and
 * opens it in WhatsApp. If the contact has no phone, it asks for one first. A message's own `phone`
 * serves when contacts could not be read.
 */
export function useOpening() {
  const [sheet, show] = useSheet();
  const readOnly = useReadOnly();
  function open(message) {
    const { phone } = message.contact || message;
    return message.contact && !phone && !readOnly ? show(PhoneSheet, { message }) : openNow(message, phone);
  }
  return [sheet, open];
}
