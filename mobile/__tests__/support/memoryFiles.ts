// expo-file-system, held in memory. As on a phone, a file can only be written into a folder that exists.
export const files = new Map<string, Uint8Array>();
const folders = new Set(['file:///cache']);

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists.`);
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error(`There is no ${this.uri}.`);
    for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

export class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  write(bytes) {
    if (!folders.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error(`${this.uri} has no folder.`);
    files.set(this.uri, Uint8Array.from(bytes));
  }
  async bytes() {
    return files.get(this.uri).slice();
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`There is no ${this.uri}.`);
  }
}

export const Paths = { cache: new Directory('file:///cache') };
