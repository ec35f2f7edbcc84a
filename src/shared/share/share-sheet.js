import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** A place for a file that another app or the printer will see, under this name. */
export function fileToShare(name) {
  sharedFolder().create({ idempotent: true });
  return new File(sharedFolder(), name);
}

/** Offers a file in the phone's share sheet, under its name. `fill` puts it in place. */
export async function shareFile(name, type, fill) {
  const file = fileToShare(name);
  await fill(file);
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}
