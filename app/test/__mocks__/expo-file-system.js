/** The phone's files: each address with its bytes. */
export const disk = new Map();

export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }
}

export class File extends Entry {
  create() {
    disk.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    disk.set(this.uri, bytes);
  }

  async arrayBuffer() {
    if (!disk.has(this.uri)) throw new Error(`No such file: ${this.uri}`);
    return Uint8Array.from(disk.get(this.uri)).buffer;
  }
}

export class Directory extends Entry {
  contents() {
    return [...disk.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents().length > 0;
  }

  delete() {
    this.contents().forEach(uri => disk.delete(uri));
  }
}
