import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Files in one folder, under names that the server makes. */
export async function folderFiles({ filesDir }) {
  await mkdir(filesDir, { recursive: true });
  const pathOf = (name) => join(filesDir, name);
  const remove = (name) => rm(pathOf(name), { force: true });
  return {
    remove,
    read: (name) => readFile(pathOf(name)),
    /** A crash or a full disk never leaves half a file under its real name. */
    async write(name, bytes) {
      const draft = `${randomUUID()}.draft`;
      try {
        await writeFile(pathOf(draft), bytes, { flush: true, mode: 0o600 });
        await rename(pathOf(draft), pathOf(name));
      } finally {
        await remove(draft);
      }
    },
  };
}
