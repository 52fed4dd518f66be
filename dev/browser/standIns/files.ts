import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Files } from '../../../services/files';
import type { FontBytes } from '../fonts';

const folder = createStore('files', 'files');

async function read(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name, folder);
  if (!bytes) throw new Error(`No such file: ${name}`);
  return bytes;
}

export function createFiles(fonts: FontBytes): Files {
  const uris = new Map<string, string>();
  return {
    read,
    exists: async name => (await get(name, folder)) !== undefined,
    async write(name, bytes) {
      await set(name, bytes, folder);
      uris.delete(name);
    },
    async remove(name) {
      await del(name, folder);
      uris.delete(name);
    },
    async clear() {
      await clear(folder);
      uris.clear();
    },
    async uriOf(name) {
      const uri = uris.get(name) ?? URL.createObjectURL(new Blob([await read(name)]));
      uris.set(name, uri);
      return uri;
    },
    async upload({ url, headers, fields, fileName }) {
      const body = new FormData();
      Object.entries(fields).forEach(([field, value]) => body.append(field, value));
      body.append('file', new File([await read(fileName)], fileName));
      const response = await fetch(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.text() };
    },
    readFont(font) {
      const bytes = fonts.get(font);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No such font: ${font}`));
    },
  };
}
