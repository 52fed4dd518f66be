import { fromByteArray, toByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../services/files';
import type { SharedFile } from '../services/sharing';
import { takeTurns } from './turns';

const { fs } = BlobUtil;
const OWN_FOLDER = `${fs.dirs.DocumentDir}/crumbcoat`;
// On Android, the share library can hand other apps only what is in the cache.
const OUTBOX = `${fs.dirs.CacheDir}/outbox`;
const OUTBOX_KEEPS_MS = 24 * 60 * 60_000;
const FONT_FOLDER = Platform.OS === 'ios' ? `${fs.dirs.MainBundleDir}/fonts` : fs.asset('fonts');
const UPLOAD_TIMEOUT_MS = 60_000;

// Replacing a file takes several calls, and nothing may look at it in between.
const inTurn = takeTurns();

const pathOf = (name: string): string => `${OWN_FOLDER}/${name}`;
const toUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;
const toPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray((await fs.readFile(path, 'base64')) as string);
}

async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function namesStartingWith(prefix: string): Promise<string[]> {
  const names = (await fs.exists(OWN_FOLDER)) ? await fs.ls(OWN_FOLDER) : [];
  return names.filter(name => name.startsWith(prefix));
}

/** Writes beside the file and renames, so that a kill or a full disk never leaves half of one. */
async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const partial = `${path}.part`;
  await fs.writeFile(partial, fromByteArray(bytes), 'base64');
  const { size } = await fs.stat(partial);
  if (Number(size) !== bytes.length) throw new Error("The phone's storage refused the file.");
  await removeIfPresent(path);
  await fs.mv(partial, path);
}

export const files: Files = {
  exists: name => inTurn(() => fs.exists(pathOf(name))),
  list: prefix => inTurn(() => namesStartingWith(prefix)),
  read: name => inTurn(() => readBytes(pathOf(name))),
  write: (name, bytes) =>
    inTurn(async () => {
      await writeWhole(pathOf(name), bytes);
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(OWN_FOLDER);
    }),
  remove: name => inTurn(() => removeIfPresent(pathOf(name))),
  clear: prefix =>
    inTurn(async () => {
      for (const name of await namesStartingWith(prefix)) await fs.unlink(pathOf(name));
      await removeIfPresent(OUTBOX);
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    }),
  uriOf: name => Promise.resolve(toUri(pathOf(name))),
  async upload({ url, headers, fields, fileName }) {
    // The library would send a missing file as an empty one.
    if (!(await files.exists(fileName))) throw new Error(`${fileName} is not on this phone.`);
    const response = await BlobUtil.config({ timeout: UPLOAD_TIMEOUT_MS }).fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [
        ...Object.entries(fields).map(([name, data]) => ({ name, data })),
        { name: 'file', filename: 'upload', data: BlobUtil.wrap(pathOf(fileName)) },
      ],
    );
    return { status: response.info().status, body: String(await response.text()) };
  },
  readFont: font => readBytes(`${FONT_FOLDER}/${font}.ttf`),
};

/** The other app may read a file some time after it was shared, so only old ones go. */
async function tidyOutbox(): Promise<void> {
  if (!(await fs.exists(OUTBOX))) return;
  for (const { filename, lastModified } of await fs.lstat(OUTBOX)) {
    if (Date.now() - Number(lastModified) > OUTBOX_KEEPS_MS)
      await fs.unlink(`${OUTBOX}/${filename}`);
  }
}

/** Puts the file where another app can be given it, under its own name, and returns its address. */
export async function stageForSharing({ name, bytes }: SharedFile): Promise<string> {
  const path = `${OUTBOX}/${name.replaceAll('/', '-')}`;
  await inTurn(tidyOutbox);
  await inTurn(() => writeWhole(path, bytes));
  return toUri(path);
}

/** The temporary copies that the photo picker and the cropper leave. */
export const pickedFiles = {
  read: (uri: string): Promise<Uint8Array> => readBytes(toPath(uri)),
  discard: (uri: string): Promise<void> => removeIfPresent(toPath(uri)),
};
