import { Asset } from 'expo-asset';
import { fonts } from '../theme/tokens';
import { FONT_FILES } from '../theme/font-files';
import { base64Of } from './output';

const read = async (name) => base64Of(await Asset.fromModule(FONT_FILES[name]).downloadAsync());

let loaded = null;

/** The app's font by weight, to embed in a document. Once read, it needs no network again. */
export async function embeddedFonts() {
  loaded ??= { 400: await read(fonts.regular), 700: await read(fonts.bold) };
  return loaded;
}
