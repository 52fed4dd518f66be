import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { Files } from '../../../services/files';
import { postFile } from '../../postFile';
import type { FontBytes } from '../fonts';
import { phoneFetch } from './network';

const folder = createStore('files', 'files');

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name, folder);
  if (!bytes) throw new Error(`No such file: ${name}`);
  return bytes;
}

const list = async (prefix: string): Promise<string[]> =>
  (await keys<string>(folder)).filter(name => name.startsWith(prefix));

export function createFiles(fonts: FontBytes): Files {
  const uris = new Map<string, string>();
  return {
    read,
    list,
    exists: async name => (await get(name, folder)) !== undefined,
    async write(name, bytes) {
      await set(name, bytes, folder);
      uris.delete(name);
    },
    async remove(name) {
      await del(name, folder);
      uris.delete(name);
    },
    async clear(prefix) {
      await delMany(await list(prefix), folder);
      uris.clear();
    },
    async uriOf(name) {
      const uri = uris.get(name) ?? URL.createObjectURL(new Blob([await read(name)]));
      uris.set(name, uri);
      return uri;
    },
    upload: async request => postFile(request, await read(request.fileName), phoneFetch),
    readFont(font) {
      const bytes = fonts.get(font);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No such font: ${font}`));
    },
  };
}
