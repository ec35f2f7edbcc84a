import { useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useFormat } from '../../../shared/i18n';
import { Choices, Text } from '../../../shared/ui';
import { reportDocument } from './document';

const COPIES = ['building', 'treasurer'];

export function ReportSheet({ period, onClose }) {
  const { t } = useFormat();
  // The copy that names nobody comes first, since this is the one that gets pinned up.
  const [copy, setCopy] = useState(COPIES[0]);
  return (
    <DocumentSheet
      title={t('reports.exportPdf')}
      document={reportDocument(period, copy)}
      onClose={onClose}
    >
      {useViewer().can('readBooks') && (
        <Choices
          options={COPIES.map((value) => ({ value, title: t(`reports.copy.${value}`) }))}
          value={copy}
          onChange={setCopy}
        />
      )}
      <Text tone="muted">{t(`reports.copyHint.${copy}`)}</Text>
    </DocumentSheet>
  );
}
