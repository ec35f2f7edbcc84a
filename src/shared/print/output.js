import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from '../share/share-sheet';

const A4 = { width: 595, height: 842 };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export const base64Of = (asset) => new File(asset.localUri).base64();

// Android would otherwise follow the system's text size, and the rows would outgrow their pages.
const toPdf = ({ html, landscape }, base64) =>
  printToFileAsync({
    html,
    base64,
    textZoom: 100,
    ...(landscape ? { width: A4.height, height: A4.width } : A4),
  });

export async function printPage(page) {
  try {
    await printAsync({
      uri: (await toPdf(page)).uri,
      orientation: page.landscape ? 'landscape' : 'portrait',
    });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== CANCELLED) throw error;
  }
}

// Written anew, since Expo Go may not move a file out of the printer's folder.
export const sharePage = (page) =>
  shareFile(page.fileName, PDF, async (named) =>
    named.write((await toPdf(page, true)).base64, { encoding: 'base64' }),
  );
