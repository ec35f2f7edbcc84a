import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from '../share/share-sheet';

const A4 = { width: 595, height: 842 };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export const base64Of = (asset) => new File(asset.localUri).base64();

async function toPdf({ html, landscape }) {
  const { uri } = await printToFileAsync({
    html,
    ...(landscape ? { width: A4.height, height: A4.width } : A4),
  });
  return uri;
}

export async function printPage(page) {
  try {
    await printAsync({
      uri: await toPdf(page),
      orientation: page.landscape ? 'landscape' : 'portrait',
    });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== CANCELLED) throw error;
  }
}

export const sharePage = (page) =>
  shareFile(page.fileName, PDF, async (named) =>
    new File(await toPdf(page)).move(named, { overwrite: true }),
  );
