import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { BalanceWords, StatusChip, UnitLine } from '../../../entities/unit/parts';
import { isRemindedOfDebt, remindedWords } from '../../../entities/unit/reminded';
import { captionOf, lookOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Card, WaitingChip } from '../../../shared/ui';

export const UnitCard = memo(function UnitCard({ unit, opens }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  return (
    <Card
      stripe={lookOf(unit).tone}
      style={styles.card}
      onPress={opens ? () => navigate('Unit', { unitId: unit.id }) : undefined}
    >
      <UnitLine
        lines={1}
        figure={unit.balance}
        style={styles.line}
        unit={unit}
        caption={f.facts(captionOf(f, unit), isRemindedOfDebt(unit) && remindedWords(f, unit))}
        below={
          (unit.waitingAmount > 0 || unit.waiting) && <WaitingChip amount={unit.waitingAmount} />
        }
        end={
          <>
            <StatusChip unit={unit} />
            <BalanceWords unit={unit} />
          </>
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingStart: 14 },
  line: { minHeight: 64 },
});
