import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { voidedWords } from '../../../entities/correction/wording';
import { Progress } from '../../../entities/unit/DebtorList';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Blank,
  Button,
  Caption,
  Card,
  Chip,
  List,
  Loaded,
  Row,
  Stepper,
  Text,
} from '../../../shared/ui';

function MonthCard({ month }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { period, unpaidCount: count, voidReason } = month;
  const chip =
    count > 0
      ? { tone: 'orange', icon: 'clock-outline', title: f.t('dues.unpaidUnits', { count }) }
      : { tone: 'green', icon: 'check', title: f.t('dues.allPaid') };
  return (
    <Card gap="sm" onPress={() => navigate('DuesMonth', { period })}>
      <Row spread wrap>
        <Text variant="heading" struck={Boolean(voidReason)}>
          {f.cycleName(month)}
        </Text>
        {!voidReason && <Chip {...chip} />}
      </Row>
      {voidReason ? <Caption>{voidedWords(f, voidReason)}</Caption> : <Progress {...month} />}
    </Card>
  );
}

export function DuesMonths() {
  const { t, digits } = useFormat();
  const { navigate } = useNavigation();
  const [year, setYear] = useState(Number(useToday().slice(0, 4)));
  const query = useItems(usePaths().dues(), { year });
  const { can } = useViewer();
  const none = () => (
    <Blank icon="calendar-blank-outline" title={t('dues.noneInYear', { year })}>
      {can('keepBooks') && (
        <Button writes title={t('dues.title')} onPress={() => navigate('Dues')} />
      )}
    </Blank>
  );
  return (
    <List
      gap="sm"
      header={<Stepper title={digits(year)} onStep={(step) => setYear(year + step)} />}
      items={query.data ?? []}
      keyOf={(month) => month.period}
      empty={<Loaded query={query}>{none}</Loaded>}
      renderItem={(month) => <MonthCard month={month} />}
    />
  );
}
