import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fs.mkdtempSync(path.join(tmpdir(), 'phone-'));

/** The phone's files are real ones, so they are deleted after each test file. */
export const removeAllFiles = () => fs.rmSync(root, { recursive: true, force: true });

class Entry {
  path: string;

  constructor(start: string | Entry, ...names: string[]) {
    this.path = path.join(typeof start === 'string' ? fileURLToPath(start) : start.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }

  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(entry => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }
  async copy(destination: File) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
    this.path = destination.path;
  }
}

const newFolder = (prefix: string) =>
  new Directory(pathToFileURL(fs.mkdtempSync(path.join(root, prefix))).href);

export const Paths = { document: newFolder('documents-'), cache: newFolder('cache-') };

/** What an app update does on iOS: the documents get a new path, and the cache is emptied. */
export const moveContainer = () => {
  const moved = newFolder('documents-');
  fs.renameSync(Paths.document.path, moved.path);
  Paths.document = moved;
  Paths.cache.delete();
  Paths.cache = newFolder('cache-');
};

let count = 0;

/** Puts bytes where a library would, in a folder of the cache, and returns their URI. */
export const cacheFile = (bytes: Uint8Array, extension: string, folder = 'ImagePicker') => {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, `${(count += 1)}.${extension}`);
  file.write(bytes);
  return file.uri;
};

/** Every file in the cache, and in the folder where iOS keeps temporary ones. */
export const scratchFiles = () =>
  [Paths.cache.path, path.join(root, 'tmp')]
    .filter(folder => fs.existsSync(folder))
    .flatMap(folder => fs.readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

/** The files of drafts and unsent items. */
export const keptFiles = () => fs.readdirSync(path.join(Paths.document.path, 'unsent'));
