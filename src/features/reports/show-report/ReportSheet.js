import { useNavigation } from '@react-navigation/native';
import { periodAway, plannedSpending } from '@sullam/ledger';
import { useState } from 'react';
import { useViewer } from '../../../entities/building/hooks';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useBudget } from '../../../entities/report/hooks';
import { useFormat } from '../../../shared/i18n';
import { Choices, Notice, Text } from '../../../shared/ui';
import { reportDocument } from './document';
import { meetingDocument } from './meeting-document';

const COPIES = ['building', 'treasurer'];

function CopySheet({ documentFor, children, ...props }) {
  const { t } = useFormat();
  // The copy that names nobody comes first, since this is the one that gets pinned up.
  const [copy, setCopy] = useState(COPIES[0]);
  return (
    <DocumentSheet {...props} document={documentFor({ namesPeople: copy === 'treasurer' })}>
      {useViewer().can('readBooks') && (
        <Choices
          options={COPIES.map((value) => ({ value, title: t(`reports.copy.${value}`) }))}
          value={copy}
          onChange={setCopy}
        />
      )}
      <Text tone="muted">{t(`reports.copyHint.${copy}`)}</Text>
      {children}
    </DocumentSheet>
  );
}

export const ReportSheet = ({ period, onClose }) => (
  <CopySheet
    title={useFormat().t('reports.exportPdf')}
    documentFor={(copy) => reportDocument(period, copy)}
    onClose={onClose}
  />
);

export function MeetingSheet({ year, onClose }) {
  const { t, yearName } = useFormat();
  const { navigate } = useNavigation();
  const next = { year: periodAway(year, 1) };
  const budget = useBudget(next.year).data;
  const draft = useViewer().can('keepBooks') && {
    writes: true,
    title: t('budget.draft'),
    onPress() {
      onClose();
      navigate('EditBudget', next);
    },
  };
  return (
    <CopySheet
      title={t('meeting.accountsOf', { year: yearName(year) })}
      documentFor={(copy) => meetingDocument(year, copy)}
      onClose={onClose}
    >
      {budget && plannedSpending(budget) === 0 && (
        <Notice action={draft}>{t('meeting.lacksBudget', { year: yearName(next.year) })}</Notice>
      )}
    </CopySheet>
  );
}
