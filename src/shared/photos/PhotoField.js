import { useState } from 'react';
import { useFormat } from '../i18n';
import { Button, Columns, Labelled, Row } from '../ui';
import { aheadOfSaving } from '../ui/form';
import { DeniedNotice } from './DeniedNotice';
import { Photo, UploadProgress } from './Photo';
import { keepPhoto, takePhoto } from './take-photo';

/** Its value is the photo's id. */
export function PhotoField({ label, error, value, onChange }) {
  const { t } = useFormat();
  const [denied, setDenied] = useState(null);
  const from = (source) => async () => {
    const photo = await takePhoto(source);
    setDenied(photo.denied && source);
    if (photo.picked) await aheadOfSaving(keepPhoto(photo.picked).then(onChange));
  };
  return (
    <Labelled label={label} error={error}>
      {value ? (
        <Row gap="md">
          <Photo id={value} />
          <Button
            look="plain"
            icon="trash-can-outline"
            title={t('photos.remove')}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Columns least={110} gap="sm">
          <Button
            look="tinted"
            icon="camera-outline"
            title={t('photos.camera')}
            onPress={from('camera')}
          />
          <Button
            look="tinted"
            icon="image-outline"
            title={t('photos.library')}
            onPress={from('library')}
          />
        </Columns>
      )}
      <UploadProgress id={value} />
      {denied && <DeniedNotice source={denied} />}
    </Labelled>
  );
}
