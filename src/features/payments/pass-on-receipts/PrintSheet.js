import { useState } from 'react';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useSending } from '../../../entities/sending/hooks';
import { useFormat } from '../../../shared/i18n';
import { Choices } from '../../../shared/ui';
import { roundDocument } from './document';

export function PrintSheet({ onClose }) {
  const f = useFormat();
  const days = useSending().data.rounds;
  const [day, setDay] = useState(days[0]);
  return (
    <DocumentSheet
      title={f.t('sending.printReceipts')}
      document={roundDocument(day)}
      onClose={onClose}
    >
      <Choices
        label={f.t('sending.round')}
        options={days.map((value) => ({ value, title: f.day(value) }))}
        value={day}
        onChange={setDay}
      />
    </DocumentSheet>
  );
}
