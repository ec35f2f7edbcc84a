import { useRef, useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { fileNameOf } from '../../shared/share/file-name';
import { sharePicture } from '../../shared/share/picture';
import { copyText, openWhatsApp } from '../../shared/share/text';
import {
  Button,
  Card,
  Columns,
  Footer,
  Page,
  RowsCard,
  Segments,
  SwitchLine,
  Text,
} from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { Poster } from './Poster';
import { summaryText } from './wording';

const FORMS = ['picture', 'text'];

/** A summary for the building's group, as a picture or as text. It names no unit unless asked to. */
export function GroupPost({ summary: whole, onShared }) {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const poster = useRef(null);
  const [form, setForm] = useState(FORMS[0]);
  const [namesUnits, setNamesUnits] = useState(false);
  const summary = namesUnits ? whole : { ...whole, unpaid: [] };
  const text = summaryText(f, building, summary);
  const share = () =>
    sharePicture(poster.current, fileNameOf([summary.subtitle, building.name], 'png')).then(
      onShared,
    );
  return (
    <>
      <Page>
        {form === 'text' ? (
          <Card>
            <Text>{text.replaceAll('*', '')}</Text>
          </Card>
        ) : (
          <Poster ref={poster} summary={summary} />
        )}
        <Segments
          options={FORMS.map((value) => ({ value, title: t(`sending.group.as.${value}`) }))}
          value={form}
          onChange={setForm}
        />
        {whole.unpaid.length > 0 && (
          <RowsCard>
            <SwitchLine
              title={t('sending.group.nameUnits')}
              value={namesUnits}
              onChange={setNamesUnits}
            />
          </RowsCard>
        )}
      </Page>
      <Footer>
        {form === 'text' ? (
          <Columns least={130} gap="sm">
            <Button
              icon="whatsapp"
              title={t('common.whatsApp')}
              onPress={() => openWhatsApp(text).then(onShared)}
            />
            <Button
              look="tinted"
              icon="content-copy"
              title={t('common.copy')}
              onPress={() => copyText(text).then(onShared)}
            />
          </Columns>
        ) : (
          <Button icon="share-variant-outline" title={t('sending.share')} onPress={share} />
        )}
      </Footer>
    </>
  );
}
