import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// The same object each time, or the decoder would be loaded anew for every scan.
const overrides = { locateFile: () => Asset.fromModule(wasm).uri };

/** Points the camera's QR decoder at our own copy, which it would otherwise fetch from a CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
