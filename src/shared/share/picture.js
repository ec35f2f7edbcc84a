import { captureRef } from 'react-native-view-shot';
import { shareFile } from './share-sheet';

const PNG = { mimeType: 'image/png', UTI: 'public.png' };

/** Shares a view that is on screen as a picture. */
export const sharePicture = (view, name) =>
  shareFile(name, PNG, async (file) =>
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' }),
  );
