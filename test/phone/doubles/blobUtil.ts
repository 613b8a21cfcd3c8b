import { createHash } from 'node:crypto';
import disk from 'node:fs';
import { basename, dirname } from 'node:path';
import { appendBytes, isAndroid, pathFromUri, storage } from './storage';

function refuseIf(condition, message) {
  if (condition) throw Object.assign(new Error(message), { code: 'EUNSPECIFIED' });
}

function read(path) {
  refuseIf(!disk.existsSync(path), `No such file '${path}'`);
  return disk.readFileSync(path);
}

/** iOS never checks what its output streams return. */
function stream(path, bytes) {
  try {
    appendBytes(path, bytes);
  } catch (error) {
    if (isAndroid) throw error;
  }
}

const fs = {
  exists: async (path) => disk.existsSync(path),
  isDir: async (path) => disk.existsSync(path) && disk.statSync(path).isDirectory(),
  hash: async (path, algorithm) => createHash(algorithm).update(read(path)).digest('hex'),

  async stat(path) {
    refuseIf(
      !disk.existsSync(path),
      `failed to stat path \`${path}\` because it does not exist or it is not a folder`,
    );
    const stats = disk.statSync(path);
    const step = isAndroid ? 1 : 1000;
    return {
      filename: basename(path),
      type: stats.isDirectory() ? 'directory' : 'file',
      size: stats.size,
      lastModified: Math.floor(stats.mtimeMs / step) * step,
    };
  },
  async ls(path) {
    refuseIf(!disk.existsSync(path), `No such file '${path}'`);
    return [...disk.readdirSync(path)];
  },
  async mkdir(path) {
    refuseIf(disk.existsSync(path), `Folder '${path}' already exists`);
    disk.mkdirSync(path, { recursive: true });
  },
  async unlink(path) {
    refuseIf(isAndroid && !disk.existsSync(path), `Failed to delete '${path}'`);
    disk.rmSync(path, { recursive: true, force: true });
  },
  async appendFile(path, data, encoding) {
    disk.mkdirSync(dirname(path), { recursive: true });
    if (encoding === 'uri') stream(path, read(data));
    else appendBytes(path, Buffer.from(data, encoding));
  },
  async slice(from, to, start, end) {
    disk.writeFileSync(to, '');
    stream(to, read(from).subarray(start, end));
    return to;
  },
  /** Android replaces a target, and iOS refuses it. Neither creates folders. */
  async mv(from, to) {
    refuseIf(!disk.existsSync(from), `Source file at path \`${from}\` does not exist`);
    refuseIf(!disk.existsSync(dirname(to)), "The destination directory doesn't exist");
    refuseIf(!isAndroid && disk.existsSync(to), 'An item with the same name already exists.');
    disk.renameSync(from, to);
  },
};

const ios = {
  async excludeFromBackupKey(address) {
    const path = pathFromUri(`file://${address}`);
    refuseIf(!disk.existsSync(path), 'Error Domain=NSCocoaErrorDomain Code=4');
    storage.notBackedUp.add(path);
  },
};

export default { fs, ios };
