import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { placeWords } from '../../../entities/household/wording';
import { useContacts } from '../../../entities/sending/hooks';
import { useOpening } from '../../../entities/sending/opening';
import { linkWords, paragraphs } from '../../../entities/sending/wording';
import { useFormat } from '../../../shared/i18n';
import { copyText } from '../../../shared/share/text';
import {
  Button,
  Caption,
  Card,
  Columns,
  Loaded,
  Notice,
  Sheet,
  Text,
  confirm,
  toast,
} from '../../../shared/ui';

function LinkCard({ unit, contact, disabled, open }) {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const path = usePaths().units(unit.id, 'link', contact.id);
  const text = () =>
    paragraphs(f.facts(f.unit(unit.label), f.text(building.name)), linkWords(f, contact));
  const revoking = t('sending.link.revoke');
  async function revoke() {
    const question = {
      title: revoking,
      message: t('sending.link.revokeHint'),
      action: revoking,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await sendNow(building, 'delete', path);
    toast(t('sending.link.revoked'));
  }
  return (
    <Card
      gap="sm"
      title={f.text(contact.name) || placeWords(f, contact)}
      aside={contact.name && <Caption>{placeWords(f, contact)}</Caption>}
    >
      <Columns least={110} gap="sm">
        <Button
          look="confirm"
          icon="whatsapp"
          title={t('common.whatsApp')}
          disabled={disabled}
          onPress={() => open({ label: unit.label, name: contact.name, contact, text })}
        />
        <Button
          look="tinted"
          icon="content-copy"
          title={t('common.copy')}
          disabled={disabled}
          onPress={() => copyText(contact.url)}
        />
      </Columns>
      <Button look="plain" title={revoking} onPress={revoke} />
    </Card>
  );
}

export function LinkSheet({ unit, onClose }) {
  const { t, error } = useFormat();
  const { query, coming } = useContacts();
  const [sheet, open] = useOpening();
  const cards = ({ linksOn, of }) =>
    linksOn ? (
      of[unit.id]
        ?.filter(({ url }) => url)
        .map((contact) => (
          <LinkCard key={contact.id} unit={unit} contact={contact} disabled={coming} open={open} />
        ))
    ) : (
      <Notice tone="orange">{error({ code: 'links_off' })}</Notice>
    );
  return (
    <>
      <Sheet title={t('sending.link.title')} onClose={onClose}>
        <Text tone="muted">{t('sending.link.hint')}</Text>
        <Loaded query={query}>{cards}</Loaded>
      </Sheet>
      {sheet}
    </>
  );
}
