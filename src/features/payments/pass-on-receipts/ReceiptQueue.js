import { useNavigation } from '@react-navigation/native';
import { useMarking } from '../../../entities/sending/hooks';
import { QueuePage } from '../../../entities/sending/Queue';
import { useFormat } from '../../../shared/i18n';
import { Blank, Button, Loaded, Page, confirm } from '../../../shared/ui';
import { useReceiptMessages } from './hooks';

export function ReceiptQueue() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { query, messages, coming } = useReceiptMessages();
  const mark = useMarking('receipt');
  const rest = messages.filter(({ openedOn }) => !openedOn).map(({ id }) => id);
  const skip = t('sending.skipRest');
  const skipRest = async () =>
    (await confirm({ title: skip, message: t('sending.skipHint'), action: skip })) &&
    mark(rest, { skipped: true });

  const none = (
    <Page>
      <Blank
        icon="whatsapp"
        tone="green"
        title={t('sending.noReceipts')}
        message={t('sending.noReceiptsHint')}
      >
        <Button
          look="tinted"
          title={t('payments.book')}
          onPress={() => navigation.navigate('PaymentBook')}
        />
      </Blank>
    </Page>
  );
  const queue = (
    <QueuePage
      messages={messages}
      disabled={coming}
      footer={rest.length > 0 && <Button look="plain" title={skip} onPress={skipRest} />}
      onDone={navigation.goBack}
    />
  );
  return <Loaded query={query}>{() => (messages.length > 0 ? queue : none)}</Loaded>;
}
