import { useBuilding } from '../../../entities/building/hooks';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useInvites, useRoleWords } from '../../../entities/member/hooks';
import { codeWords } from '../../../entities/member/wording';
import { useFormat } from '../../../shared/i18n';
import {
  Blank,
  CardSlice,
  Chip,
  IconButton,
  Line,
  List,
  Loaded,
  Tile,
  Tiles,
  useSheet,
} from '../../../shared/ui';
import { hasSlip, slipsDocument } from './document';
import { expiryWords, useInviteMessage } from './hooks';
import { InviteQueue, isQueued } from './InviteQueue';
import { InviteAllSheet, InviteSheet } from './sheets';

export function InviteList() {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const query = useInvites();
  const roleWords = useRoleWords();
  const openMessage = useInviteMessage();
  const [sheet, show] = useSheet();
  const invites = query.data ?? [];

  const header = (
    <Tiles>
      <Tile
        writes
        tone="teal"
        icon="account-multiple-plus-outline"
        title={t('invites.everyone')}
        caption={t('invites.everyoneHint')}
        onPress={() => show(InviteAllSheet)}
      />
      {invites.some(hasSlip) && (
        <Tile
          tone="blue"
          icon="content-cut"
          title={t('invites.slips')}
          caption={t('invites.slipsHint')}
          onPress={() =>
            show(DocumentSheet, { title: t('invites.slips'), document: slipsDocument })
          }
        />
      )}
      {invites.some(isQueued) && (
        <Tile
          tone="green"
          icon="whatsapp"
          title={t('sending.invites')}
          caption={t('sending.invitesHint')}
          onPress={() => show(InviteQueue)}
        />
      )}
    </Tiles>
  );
  function line(invite, place) {
    const action = !invite.expired && (
      <IconButton
        icon="whatsapp"
        tone="green"
        label={f.facts(t('common.whatsApp'), roleWords(invite))}
        onPress={() => openMessage(invite)}
      />
    );
    return (
      <CardSlice {...place} action={action}>
        <Line
          role="button"
          title={roleWords(invite)}
          caption={f.facts(
            codeWords(f, invite),
            !invite.expired && expiryWords(f, building, invite),
          )}
          end={
            invite.expired && (
              <Chip tone="orange" icon="clock-alert-outline" title={t('invites.expired')} />
            )
          }
          onPress={() => show(InviteSheet, { invite })}
        />
      </CardSlice>
    );
  }
  const none = () => (
    <Blank
      icon="ticket-confirmation-outline"
      tone="teal"
      title={t('invites.none')}
      message={t('invites.noneHint')}
    />
  );
  return (
    <>
      <List
        header={header}
        items={invites}
        empty={<Loaded query={query}>{none}</Loaded>}
        renderItem={line}
      />
      {sheet}
    </>
  );
}
