import { Directory, File, Paths } from 'expo-file-system';

// In the documents folder: the system may empty the cache that the picker writes to.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

/** Photos that the server does not have yet, by the id that they will have there. */
export const unsentPhotos = {
  async keep(id, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
  },
  /** Gives `{ uri, part }`, to show and to upload, or null when there is no such photo. */
  async open(id) {
    const { exists, uri, name } = fileOf(id);
    return exists ? { uri, part: { uri, name, type: 'image/jpeg' } } : null;
  },
  ids: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name.replace('.jpg', ''))
      : [],
  async drop(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
