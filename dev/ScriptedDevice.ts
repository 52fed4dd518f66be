import { randomUUID } from 'node:crypto';
import type { Api } from '../services/api';
import { createHttpApi } from '../services/httpApi';
import type { SignInReply } from '../shared/contract';
import { LIMITS } from '../shared/limits';
import type { Changes, RecordOf, TableName } from '../shared/records/tables';
import { groupChanges, listChanges } from '../shared/sync/changes';
import { signInByMail } from './inbox';
import { memoryVault } from './memoryVault';
import { postFile } from './postFile';
import type { Backend } from './stack/backend';

/** A signed-in device without screens: the app's own HTTP client, driven by a script. */
export class ScriptedDevice {
  private constructor(
    readonly api: Api,
    readonly session: SignInReply,
    private readonly photos: Map<string, Uint8Array>,
  ) {}

  static async signIn(
    { serverUrl, inboxUrl }: Pick<Backend, 'serverUrl' | 'inboxUrl'>,
    email: string,
  ): Promise<ScriptedDevice> {
    const photos = new Map<string, Uint8Array>();
    const api = createHttpApi({
      baseUrl: serverUrl,
      vault: memoryVault(),
      files: {
        upload: request => postFile(request, photos.get(request.fileName) ?? new Uint8Array()),
      },
    });
    return new ScriptedDevice(api, await signInByMail(api.account, inboxUrl, email), photos);
  }

  /** Throws if the server rejects any record. */
  async push(changes: Changes): Promise<void> {
    const waiting = listChanges(changes);
    while (waiting.length > 0) {
      const batch = groupChanges(waiting.splice(0, LIMITS.pushRecords));
      const { rejected } = await this.api.sync.push({ changes: batch });
      if (rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(rejected)}`);
    }
  }

  async pull<Table extends TableName>(table: Table): Promise<RecordOf<Table>[]> {
    const records: RecordOf<Table>[] = [];
    for (let since = 0, more = true; more;) {
      const reply = await this.api.sync.pull({ since });
      records.push(...(reply.changes[table] ?? []));
      ({ cursor: since, more } = reply);
    }
    return records;
  }

  /** Returns the photo's address. */
  async upload(bytes: Uint8Array): Promise<string> {
    const id = randomUUID();
    this.photos.set(id, bytes);
    await this.api.media.upload(id, id);
    return `/media/${id}`;
  }
}
