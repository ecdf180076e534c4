// The part of expo-file-system that the app uses. As on a phone, neither writing nor moving over a file is atomic.

const DOCUMENTS = 'file:///documents';

export const disk = {
  files: new Map<string, string>(),
  folders: new Set([DOCUMENTS]),
  isFull: false,
  /** Makes the next move over a file stop between deleting that file and putting the new one there. */
  crashesMidMove: false,
  reset() {
    this.files.clear();
    this.folders = new Set([DOCUMENTS]);
    this.isFull = false;
    this.crashesMidMove = false;
  },
};

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.uri);
  }

  list() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  async text() {
    const text = disk.files.get(this.uri);
    if (text === undefined) throw new Error(`${this.uri} does not exist`);
    return text;
  }

  async base64() {
    return Buffer.from(await this.text()).toString('base64');
  }

  write(text: string) {
    if (!disk.folders.has(this.uri.slice(0, this.uri.lastIndexOf('/')))) throw new Error('No such directory');
    disk.files.set(this.uri, disk.isFull ? text.slice(0, text.length / 2) : text);
    if (disk.isFull) throw new Error('No space left on device');
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination: File, { overwrite = false } = {}) {
    const text = await this.text();
    if (destination.exists) {
      if (!overwrite) throw new Error(`${destination.uri} already exists`);
      destination.delete();
      if (disk.crashesMidMove) {
        disk.crashesMidMove = false;
        throw new Error('The app was killed');
      }
    }
    this.delete();
    disk.files.set(destination.uri, text);
    this.uri = destination.uri;
  }
}

export const Paths = { document: new Directory(DOCUMENTS) };
