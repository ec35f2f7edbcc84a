import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Offers a file in the phone's share sheet, under its name. `fill` puts it in place. */
export async function shareFile(name, type, fill) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  await fill(file);
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}
