import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const DRAFT = '.draft';

/** Files in one folder, under names that the server makes. */
export async function folderFiles({ filesDir }) {
  await mkdir(filesDir, { recursive: true });
  const pathOf = (name) => join(filesDir, name);
  const remove = (name) => rm(pathOf(name), { force: true });

  /** Gives `work` the path for a file that is removed afterwards. */
  async function withDraft(work) {
    const draft = randomUUID() + DRAFT;
    try {
      return await work(pathOf(draft));
    } finally {
      await remove(draft).catch(() => {});
    }
  }

  return {
    remove,
    withDraft,
    read: (name) => readFile(pathOf(name)),
    stream: async (name) => (await open(pathOf(name))).createReadStream(),
    /** A crash or a full disk never leaves half a file under its real name. */
    write: (name, bytes) =>
      withDraft(async (draft) => {
        await writeFile(draft, bytes, { flush: true, mode: 0o600 });
        await rename(draft, pathOf(name));
      }),
    /** Removes the drafts that a crash has left behind. */
    async removeDraftsBefore(moment) {
      for await (const { name } of await opendir(filesDir)) {
        const facts = name.endsWith(DRAFT) && (await stat(pathOf(name)).catch(() => null));
        if (facts && facts.mtime < moment) await remove(name);
      }
    },
  };
}
