// Stands in for expo-file-system, on real files in a temporary folder. Where iOS and Android
// differ, it refuses what either refuses.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { assertBytes } from './bytes.js';

let root = null;

// Set `freeBytes` to fill the disk. `reset` deletes every file: call it after each test.
export const disk = {
  freeBytes: Infinity,
  openHandles: 0,
  reset() {
    if (root) fs.rmSync(root, { recursive: true });
    root = null;
    Object.assign(disk, { freeBytes: Infinity, openHandles: 0 });
  },
};

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

const uriOf = (location) => `file://${encodeURI(location)}`;
const statOf = (entry) => fs.statSync(pathOf(entry), { throwIfNoEntry: false });

function pathOf(entry) {
  const uri = entry.uri ?? entry;
  if (!uri.startsWith('file:///')) throw new Error('URI is not absolute');
  return path.resolve(decodeURI(uri.slice('file://'.length)));
}

function joinInSandbox([first, ...names]) {
  const joined = path.join(pathOf(first), ...names);
  if (!joined.startsWith(`${root}/`)) throw new Error('Missing permission for the path');
  return uriOf(joined);
}

// A full disk takes what fits before it fails.
function writeTo(descriptor, bytes, position) {
  assertBytes(bytes);
  const length = Math.min(bytes.byteLength, disk.freeBytes);
  disk.freeBytes -= fs.writeSync(descriptor, bytes, 0, length, position);
  if (length < bytes.byteLength) throw new Error('ENOSPC (No space left on device)');
}

function openHandle(file, mode) {
  if (!Object.values(FileMode).includes(mode)) throw new Error('Unknown file mode');
  let descriptor = fs.openSync(pathOf(file), 'r+');
  disk.openHandles += 1;

  function ensureUsable(refusedMode) {
    if (descriptor === null) throw new Error('file handle is closed');
    if (mode === refusedMode) throw new Error('The file was not opened for this');
  }

  return {
    offset: 0,
    readBytes(length) {
      ensureUsable(FileMode.WriteOnly);
      if (!(this.offset >= 0 && length >= 0)) throw new RangeError('Bad position');
      const left = Math.max(0, fs.fstatSync(descriptor).size - this.offset);
      const bytes = new Uint8Array(Math.min(length, left));
      this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    },
    writeBytes(bytes) {
      ensureUsable(FileMode.ReadOnly);
      writeTo(descriptor, bytes, this.offset);
      this.offset += bytes.byteLength;
    },
    close() {
      ensureUsable();
      fs.closeSync(descriptor);
      descriptor = null;
      disk.openHandles -= 1;
    },
  };
}

class Entry {
  get name() {
    return path.basename(pathOf(this));
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: path does not exist');
    fs.rmSync(pathOf(this), { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  constructor(...parts) {
    super();
    this.uri = `${joinInSandbox(parts)}/`;
  }

  get exists() {
    return statOf(this)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create: it already exists');
    fs.mkdirSync(pathOf(this), { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(pathOf(this), { withFileTypes: true })
      .map((child) => new (child.isDirectory() ? Directory : File)(this, child.name));
  }
}

function targetOf(file, destination, { overwrite = false } = {}) {
  const target = destination instanceof Directory ? new File(destination, file.name) : destination;
  if (target.exists && !overwrite) throw new Error('Destination already exists');
  return target;
}

export class File extends Entry {
  constructor(...parts) {
    super();
    this.uri = joinInSandbox(parts);
  }

  get exists() {
    return statOf(this)?.isFile() ?? false;
  }

  get extension() {
    return path.extname(pathOf(this));
  }

  get size() {
    return statOf(this)?.size ?? 0;
  }

  get lastModified() {
    return statOf(this)?.mtimeMs ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(pathOf(this)), { recursive: true });
    fs.writeFileSync(pathOf(this), '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode = FileMode.ReadWrite) {
    return openHandle(this, mode);
  }

  write(content) {
    const descriptor = fs.openSync(pathOf(this), 'w');
    try {
      writeTo(descriptor, typeof content === 'string' ? Buffer.from(content) : content, 0);
      // By the test's clock.
      fs.futimesSync(descriptor, Date.now() / 1000, Date.now() / 1000);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  async bytes() {
    const { buffer, byteOffset, length } = await fs.promises.readFile(pathOf(this));
    return new Uint8Array(buffer, byteOffset, length);
  }

  async copy(destination, options) {
    targetOf(this, destination, options).write(await this.bytes());
  }

  async move(destination, options) {
    const target = targetOf(this, destination, options);
    await fs.promises.rename(pathOf(this), pathOf(target));
    this.uri = target.uri;
  }
}

function appFolder(name) {
  root ??= fs.mkdtempSync(path.join(os.tmpdir(), 'tsukimekuri-'));
  fs.mkdirSync(path.join(root, name), { recursive: true });
  return new Directory(uriOf(root), name);
}

export const Paths = {
  get cache() {
    return appFolder('cache');
  },
  get document() {
    return appFolder('documents');
  },
};
