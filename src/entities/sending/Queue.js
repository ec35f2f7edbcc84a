import { useFormat } from '../../shared/i18n';
import {
  Bar,
  Button,
  Caption,
  Card,
  CardSlice,
  Chip,
  Footer,
  Icon,
  List,
  Sheet,
} from '../../shared/ui';
import { UnitLine } from '../unit/parts';
import { useOpening } from './opening';

// A queue's messages are those of `useOpening`, each with an `id`, a `caption` and its `openedOn`.

export const nextOf = (messages) => messages.find(({ openedOn }) => !openedOn);

export function NextButton({ messages, open, onDone, ...props }) {
  const f = useFormat();
  const next = nextOf(messages);
  if (!next) return <Button look="tinted" title={f.t('common.done')} onPress={onDone} />;
  return (
    <Button
      icon="whatsapp"
      title={f.t('sending.openFor', { unit: f.unit(next.label) })}
      onPress={() => open(next)}
      {...props}
    />
  );
}

function Messages({ messages, open, disabled, header, footer }) {
  const f = useFormat();
  const opened = messages.filter(({ openedOn }) => openedOn).length;
  const progress = messages.length > 0 && (
    <Card
      gap="sm"
      title={f.t(opened > 0 ? 'sending.progress' : 'sending.noneOpened', {
        opened,
        all: messages.length,
      })}
    >
      <Bar value={opened} of={messages.length} />
      <Caption>{f.t('sending.progressHint')}</Caption>
    </Card>
  );
  function endOf({ openedOn, contact }) {
    if (openedOn) return <Chip tone="green" icon="check" title={f.t('sending.opened')} />;
    if (contact && !contact.phone) return <Chip tone="orange" title={f.t('sending.noPhone')} />;
    return <Icon name="whatsapp" tone="green" />;
  }
  return (
    <List
      still
      header={
        <>
          {header}
          {progress}
        </>
      }
      footer={footer}
      items={messages}
      renderItem={(message, place) => (
        <CardSlice {...place}>
          <UnitLine
            unit={{ label: message.label, ownerName: message.name }}
            caption={message.caption}
            end={endOf(message)}
            disabled={disabled}
            onPress={() => open(message)}
          />
        </CardSlice>
      )}
    />
  );
}

/** A screen's body: the messages, and one button that opens the next. */
export function QueuePage({ messages, disabled, onDone, ...list }) {
  const [sheet, open] = useOpening();
  const queue = { messages, disabled, open };
  return (
    <>
      <Messages {...queue} {...list} />
      <Footer>
        <NextButton {...queue} onDone={onDone} />
      </Footer>
      {sheet}
    </>
  );
}

export function QueueSheet({ title, messages, disabled, onClose, ...list }) {
  const [sheet, open] = useOpening();
  const queue = { messages, disabled, open };
  return (
    <>
      <Sheet
        list
        title={title}
        footer={<NextButton {...queue} onDone={onClose} />}
        onClose={onClose}
      >
        <Messages {...queue} {...list} />
      </Sheet>
      {sheet}
    </>
  );
}
