import { mapValues } from 'es-toolkit';
import { FontDisplay, loadAsync } from 'expo-font';
import { FONT_FILES } from './font-files';

/** Nothing waits for them: a browser draws text in its own font until the app's arrives. */
export function loadFonts() {
  const texts = mapValues(FONT_FILES, (uri) => ({ uri, display: FontDisplay.SWAP }));
  loadAsync(texts).catch(() => {});
}
