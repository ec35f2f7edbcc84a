import { withNumbersInOrder } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { copyText } from '../../shared/share/text';
import { Button, Card, Text } from '../../shared/ui';
import { useBuilding } from './hooks';

export function HowToPay() {
  const { t, text } = useFormat();
  const { howToPay } = useBuilding();
  if (!howToPay) return null;
  return (
    <Card
      gap="none"
      title={t('building.howToPay')}
      aside={
        <Button
          look="plain"
          icon="content-copy"
          title={t('common.copy')}
          onPress={() => copyText(howToPay)}
        />
      }
    >
      <Text selectable>{withNumbersInOrder(howToPay).split('\n').map(text).join('\n')}</Text>
    </Card>
  );
}
