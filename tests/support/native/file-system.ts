// expo-file-system's native module: its own in-memory mock, with what its Swift and Kotlin add.
import { createHash } from 'node:crypto';

import { Platform } from 'react-native';

import * as shipped from '../../../node_modules/expo-file-system/mocks/FileSystem';

import { phone } from './phone';

const isIos = Platform.OS === 'ios';
const FOLDER = isIos
  ? 'file:///drive/Brewing'
  : 'content://drive/tree/primary%3ABrewing/document/primary%3ABrewing';
const INSIDE = isIos ? `${FOLDER}/` : `${FOLDER}%2F`;

export const failure = (code, message = code) => Object.assign(new Error(message), { code });

const isOutOfReach = (uri) => uri.startsWith(FOLDER) && !phone.mayUseFolder;
const isFull = (uri) =>
  phone.fullAt !== null && uri.startsWith(phone.fullAt === 'folder' ? FOLDER : '');

function checkRoom(uri) {
  if (isFull(uri)) throw new Error('No space left on device');
}

class FileSystemFile extends shipped.FileSystemFile {
  get exists() {
    return super.exists && !isOutOfReach(this.uri);
  }

  get size() {
    return this.exists ? super.size : null;
  }

  get md5() {
    if (!this.exists) return null;
    const readsBack = phone.losesLastByte && this.uri.startsWith(FOLDER) ? -1 : undefined;
    return createHash('md5').update(this.bytesSync().subarray(0, readsBack)).digest('hex');
  }

  write(content, options) {
    // Foundation raises an exception here that Swift cannot catch.
    if (isIos && options?.append && isFull(this.uri)) phone.hasCrashed = true;
    checkRoom(this.uri);
    super.write(content, options);
  }

  open(mode) {
    if (/^content:(?!.*\/document\/)/.test(this.uri))
      throw new Error('File handle is not supported');
    const handle = super.open(mode);
    const write = handle.writeBytes.bind(handle);
    handle.writeBytes = (bytes) => {
      checkRoom(this.uri);
      write(bytes);
    };
    return handle;
  }

  async copy(destination, options) {
    checkRoom(destination.uri);
    phone.copies++;
    return super.copy(destination, options);
  }
}

export function putFile(uri, content) {
  const file = new shipped.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

export const bytesAt = (uri) => new shipped.FileSystemFile(uri).bytesSync();

class FileSystemDirectory extends shipped.FileSystemDirectory {
  get exists() {
    return super.exists && !isOutOfReach(this.uri);
  }

  /** As Android's providers do it, who number a second file of one name. */
  createFile(name, mimeType) {
    if (isIos) return super.createFile(name, mimeType);
    let free = name;
    for (let copy = 1; free in folder.files(); copy++) free = name.replace('.', ` (${copy}).`);
    return new FileSystemFile(folder.put(free, ''));
  }
}

function urisUnder(uri) {
  const directory = new shipped.FileSystemDirectory(uri);
  if (!directory.exists) return [];
  return directory
    .listAsRecords()
    .flatMap((entry) => (entry.isDirectory ? urisUnder(entry.uri) : entry.uri));
}

/** The folder that the picker gives. */
export const folder = {
  put: (name, content) => putFile(INSIDE + encodeURIComponent(name), content),
  /** The bytes of each file, by its name. */
  files: () =>
    Object.fromEntries(
      urisUnder(FOLDER.replace(/[^/]+$/, ''))
        .filter((uri) => uri.startsWith(INSIDE))
        .map((uri) => [decodeURIComponent(uri.slice(INSIDE.length)), bytesAt(uri)]),
    ),
};

/** Whatever takes up room in the app's cache and documents. */
export const appFiles = () =>
  [shipped.cacheDirectory, shipped.documentDirectory].flatMap(urisUnder);

export const resetFiles = shipped.__resetMockFileSystem;

export const fileSystemModule = {
  ...shipped,
  FileSystemFile,
  FileSystemDirectory,
  async pickDirectoryAsync() {
    if (!phone.picksFolder)
      throw failure(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
    phone.mayUseFolder = true;
    new shipped.FileSystemDirectory(FOLDER).create({ intermediates: true, idempotent: true });
    return { uri: `${FOLDER}/` };
  },
};
