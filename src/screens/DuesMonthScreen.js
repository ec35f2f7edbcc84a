import { useViewer } from '../entities/building/hooks';
import { DocumentSheet } from '../entities/document/DocumentSheet';
import { useDuesMonth } from '../entities/fee-plan/hooks';
import { duesSlipsDocument } from '../features/dues/print-slips/document';
import { DuesMonth } from '../features/dues/review-dues/DuesMonth';
import { useFormat } from '../shared/i18n';
import { useToday } from '../shared/session/today';
import { Loaded, Screen, useSheet } from '../shared/ui';

export function DuesMonthScreen({ route: { params } }) {
  const { t, cycle } = useFormat();
  const today = useToday();
  const [sheet, show] = useSheet();
  const query = useDuesMonth(params.period);
  const title = t('sending.duesSlips');
  const slips = useViewer().can('keepBooks') &&
    query.data?.unpaid.length > 0 && {
      icon: 'printer-outline',
      label: title,
      onPress: () => show(DocumentSheet, { title, document: duesSlipsDocument(query.data, today) }),
    };
  return (
    <Screen
      title={t('dues.ofMonth', { month: cycle(query.data ?? { period: params.period }) })}
      actions={[slips]}
    >
      <Loaded query={query}>{(month) => <DuesMonth month={month} />}</Loaded>
      {sheet}
    </Screen>
  );
}
