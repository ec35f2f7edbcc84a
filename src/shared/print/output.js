import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { fileToShare, shareFile } from '../share/share-sheet';

const A4 = { width: 595, height: 842 };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export const base64Of = (asset) => new File(asset.localUri).base64();

async function writePdf(file, { html, landscape }) {
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    // Android would otherwise follow the system's text size, and the rows would outgrow their pages.
    textZoom: 100,
    ...(landscape ? { width: A4.height, height: A4.width } : A4),
  });
  // Written anew, since Expo Go may not move a file out of the printer's folder.
  file.write(base64, { encoding: 'base64' });
}

// iOS names the job by the end of the address, as it is written. From 17 on it takes an unescaped one.
const jobAddressOf = ({ uri }) =>
  Platform.OS === 'ios' && parseInt(Platform.Version, 10) >= 17 ? decodeURI(uri) : uri;

export async function printPage(page) {
  const file = fileToShare(page.fileName);
  await writePdf(file, page);
  try {
    await printAsync({
      uri: jobAddressOf(file),
      orientation: page.landscape ? 'landscape' : 'portrait',
    });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== CANCELLED) throw error;
  }
}

export const sharePage = (page) => shareFile(page.fileName, PDF, (file) => writePdf(file, page));
