import { shareFile } from './share-sheet';

export const shareBytes = (name, type, bytes) => shareFile(name, type, (file) => file.write(bytes));
