import { LIMITS, RuleError } from '@sullam/ledger';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The text of a file that the user picks, or null if they change their mind. */
export async function pickTextFile() {
  // Phones label CSV files in too many ways for a filter by type to be safe.
  const { assets } = await getDocumentAsync({
    base64: false,
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  if (!assets) return null;
  const [{ file, uri, size }] = assets;
  if (size > LIMITS.importBytes) throw new RuleError('import_too_large');
  return new TextDecoder().decode(await (file ?? new File(uri)).arrayBuffer());
}
