import { LIMITS, RuleError, isWorkbook, readTable } from '@sullam/ledger';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { request } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';

const TIMEOUT_MS = 120_000;

/** The server only opens the workbook. Her answers and mends are then worked out on the phone. */
async function sheetsOfWorkbook(part, currency) {
  const data = new FormData();
  data.append('currency', currency);
  data.append('file', part);
  try {
    const upload = { method: 'post', url: paths.previewImport, data, timeout: TIMEOUT_MS };
    return (await request(upload)).sheets;
  } catch (failure) {
    throw failure.status === 0 ? new RuleError('import_offline') : failure;
  }
}

/** The `{ name, sheets }` of a file that the user picks, or null if they change their mind. */
export async function pickList({ currency }) {
  // Phones label CSV files in too many ways for a filter by type to be safe.
  const { assets } = await getDocumentAsync({
    base64: false,
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  if (!assets) return null;
  const [{ file, uri, name, size }] = assets;
  if (size > LIMITS.importBytes) throw new RuleError('import_too_large');
  const bytes = new Uint8Array(await (file ?? new File(uri)).arrayBuffer());
  const sheets = isWorkbook(bytes)
    ? await sheetsOfWorkbook(
        file ?? { uri, name: 'list', type: 'application/octet-stream' },
        currency,
      )
    : readTable(new TextDecoder().decode(bytes));
  return { name, sheets };
}
