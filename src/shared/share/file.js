import { shareFile, sharedFolder } from './share-sheet';

export const shareBytes = (name, type, bytes) => shareFile(name, type, (file) => file.write(bytes));

export function forgetSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
