import { useNavigation } from '@react-navigation/native';
import { usePaths } from '../../../entities/building/hooks';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { DebtorList } from '../../../entities/unit/DebtorList';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Button, Footer, Loaded, WaitingChip } from '../../../shared/ui';

export function DuesMonth({ period }) {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const path = usePaths().dues(period);
  return (
    <Loaded query={useRead(path)}>
      {(month) => (
        <>
          <DebtorList billing={month} />
          <Footer>
            {month.unbilled.length > 0 && (
              <Button
                writes
                title={t(month.voidReason ? 'dues.generateAgain' : 'dues.billMissing')}
                onPress={() => navigate('Dues', { period })}
              />
            )}
            {month.locked && <WaitingChip />}
            {!month.voidReason && !month.locked && (
              <VoidButton
                what="dues"
                path={path}
                about={{ period, amount: month.expected }}
                seen={{ version: month.version }}
              />
            )}
          </Footer>
        </>
      )}
    </Loaded>
  );
}
