import { useFormat } from '../../shared/i18n';
import { Button, Columns, Sheet } from '../../shared/ui';
import { useDocument } from './hooks';

export function DocumentButtons({ document }) {
  const { t } = useFormat();
  const { print, share } = useDocument(document);
  return (
    <Columns least={130} gap="sm">
      <Button icon="share-variant-outline" title={t('documents.share')} onPress={share} />
      <Button look="tinted" icon="printer-outline" title={t('documents.print')} onPress={print} />
    </Columns>
  );
}

/** A document's choices (the children) above Share and Print. */
export const DocumentSheet = ({ document, ...props }) => (
  <Sheet {...props} footer={<DocumentButtons document={document} />} />
);
