/** An in-memory stand-in for the part of expo-file-system that the app uses. */
export const disk = { files: new Map<string, string>(), isFull: false };

type Place = string | { uri: string };

class Entry {
  uri: string;
  constructor(...places: Place[]) {
    this.uri = places.map((place) => (typeof place === 'string' ? place : place.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1)!;
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return this.content().length;
  }
  create() {
    this.write('');
  }
  write(text: string) {
    if (disk.isFull) throw new Error('No space left on device');
    disk.files.set(this.uri, text);
  }
  delete() {
    this.content();
    disk.files.delete(this.uri);
  }
  text() {
    return Promise.resolve(this.content());
  }
  copy(to: File) {
    return Promise.resolve().then(() => to.write(this.content()));
  }
  async move(to: File) {
    await this.copy(to);
    this.delete();
  }
  private content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.uri)!;
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
