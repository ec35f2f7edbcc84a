// A stand-in for expo-file-system, over a map from addresses to contents.
export const disk = new Map();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

class Entry {
  constructor(first, ...names) {
    this.uri = [first.uri ?? first, ...names.map(encodeURI)].join('/');
    this.name = decodeURI(this.uri.split('/').pop());
  }
  list = () =>
    [...disk.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  delete = () => this.list().forEach(({ uri }) => disk.delete(uri));
  write = (content) => disk.set(this.uri, content);
  base64 = async () => 'Zm9udA==';
  async move(target) {
    target.write(disk.get(this.uri));
    this.delete();
  }
}

export { Entry as Directory, Entry as File };
