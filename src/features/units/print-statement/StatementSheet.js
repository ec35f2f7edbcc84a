import { addMonths, firstDayOf } from '@sullam/ledger';
import { useState } from 'react';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Columns, DayField } from '../../../shared/ui';
import { statementDocument } from './document';

export function StatementSheet({ unit, onClose }) {
  const { t } = useFormat();
  const today = useToday();
  const [from, setFrom] = useState(firstDayOf(addMonths(today, -11)));
  const [to, setTo] = useState(today);
  return (
    <DocumentSheet
      title={t('ledger.statement')}
      document={statementDocument(unit, { from, to })}
      onClose={onClose}
    >
      <Columns>
        <DayField label={t('common.from')} max={to} value={from} onChange={setFrom} />
        <DayField label={t('common.to')} min={from} max={today} value={to} onChange={setTo} />
      </Columns>
    </DocumentSheet>
  );
}
