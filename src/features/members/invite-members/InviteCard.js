import { useBuilding } from '../../../entities/building/hooks';
import { useRoleWords } from '../../../entities/member/hooks';
import { codeWords } from '../../../entities/member/wording';
import { useFormat } from '../../../shared/i18n';
import { Qr } from '../../../shared/scan/Qr';
import { copyText } from '../../../shared/share/text';
import { Button, Caption, Card, Columns, Text } from '../../../shared/ui';
import { expiryWords, useInviteMessage } from './hooks';

export function InviteCard({ invite }) {
  const f = useFormat();
  const openMessage = useInviteMessage();
  return (
    <>
      <Card gap="xs">
        <Text tone="muted" align="center">
          {useRoleWords()(invite)}
        </Text>
        <Text selectable variant="display" tone="primary" align="center">
          {codeWords(f, invite)}
        </Text>
        <Qr value={invite.link} />
        <Caption align="center">{expiryWords(f, useBuilding(), invite)}</Caption>
      </Card>
      <Columns least={130} gap="sm">
        <Button
          icon="whatsapp"
          title={f.t('common.whatsApp')}
          onPress={() => openMessage(invite)}
        />
        <Button
          look="tinted"
          icon="content-copy"
          title={f.t('common.copy')}
          onPress={() => copyText(invite.code)}
        />
      </Columns>
    </>
  );
}
