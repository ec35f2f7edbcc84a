import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useFormat } from '../i18n';
import { forgetRestoredState, keepAs, restoredValue } from '../session/kept-state';
import { Button, Columns, IconButton, Labelled, Row, Stack } from '../ui';
import { aheadOfSaving } from '../ui/form';
import { toastFailure } from '../ui/toast';
import { DeniedNotice } from './DeniedNotice';
import { keepingForm } from './interruption';
import { Photo, UploadProgress } from './Photo';
import { keepPhoto, takePendingPhoto, takePhoto } from './take-photo';

/** In a form that was reopened after Android ended the app, hands over the photo taken meanwhile. */
function usePendingPhoto(onPicked) {
  const deliver = useEffectEvent(onPicked);
  useEffect(() => {
    if (restoredValue('awaitsPhoto')) {
      // The whole form has been drawn by now.
      forgetRestoredState();
      aheadOfSaving(takePendingPhoto().then((picked) => deliver(picked))).catch(toastFailure);
    }
    return keepAs('awaitsPhoto', () => true);
  }, []);
}

/** Its value is the ids of at `most` so many photos. */
export function PhotosField({ label, error, most, value, onChange }) {
  const { t } = useFormat();
  const [denied, setDenied] = useState(null);
  const [isKeeping, setKeeping] = useState(false);
  const navigation = use(NavigationContainerRefContext);
  async function add(picked) {
    if (!picked) return;
    // One at a time, or the slower would put back a list that lacks the other.
    setKeeping(true);
    await aheadOfSaving(keepPhoto(picked).then((id) => onChange([...value, id]))).finally(() =>
      setKeeping(false),
    );
  }
  usePendingPhoto(add);
  const from = (source) => async () => {
    const photo = await keepingForm(navigation.getCurrentRoute(), () => takePhoto(source));
    setDenied(photo.denied && source);
    await add(photo.picked);
  };
  const thumbnail = (id) => (
    <Stack key={id} gap="none" align="center">
      <Photo id={id} />
      <UploadProgress id={id} />
      <IconButton
        icon="trash-can-outline"
        tone="primary"
        label={t('photos.remove')}
        disabled={isKeeping}
        onPress={() => onChange(value.filter((other) => other !== id))}
      />
    </Stack>
  );
  return (
    <Labelled label={label} error={error}>
      {value.length > 0 && <Row wrap>{value.map(thumbnail)}</Row>}
      {value.length < most && (
        <Columns least={110} gap="sm">
          <Button
            look="tinted"
            icon="camera-outline"
            title={t('photos.camera')}
            disabled={isKeeping}
            onPress={from('camera')}
          />
          <Button
            look="tinted"
            icon="image-outline"
            title={t('photos.library')}
            disabled={isKeeping}
            onPress={from('library')}
          />
        </Columns>
      )}
      {denied && <DeniedNotice source={denied} />}
    </Labelled>
  );
}

/** Its value is one photo's id. */
export const PhotoField = ({ value, onChange, ...props }) => (
  <PhotosField
    {...props}
    most={1}
    value={value ? [value] : []}
    onChange={([id = null]) => onChange(id)}
  />
);
