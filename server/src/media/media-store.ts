import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockAccount } from '../account/lock-account';
import { OperatorError } from '../common/operator-error';
import { SETTINGS, type Settings } from '../settings/settings';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Photos on disk, in a folder for each business. Ids must be UUIDs. */
@Injectable()
export class MediaStore implements OnModuleInit {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  async onModuleInit(): Promise<void> {
    const { MEDIA_DIR } = this.settings;
    await mkdir(MEDIA_DIR, { recursive: true })
      .then(() => access(MEDIA_DIR, constants.W_OK))
      .catch(({ message }: Error) => {
        throw new OperatorError(`MEDIA_DIR must be a folder that can be written to: ${message}`);
      });
  }

  /**
   * Returns the photo's address. An id keeps its first photo, which a sent document may name.
   * Call it in a transaction: the lock keeps a file from landing after its account is deleted.
   */
  async save(
    manager: EntityManager,
    businessId: string,
    id: string,
    photo: Buffer,
  ): Promise<string> {
    await lockAccount(manager, businessId);
    const folder = this.folderOf(businessId);
    const file = join(folder, id);
    if (!(await this.has(businessId, id))) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(`${file}.part`, photo, { flush: true });
      await rename(`${file}.part`, file);
      await flushFolder(folder);
    }
    return `/media/${id}`;
  }

  async has(businessId: string, id: string): Promise<boolean> {
    return (await stat(join(this.folderOf(businessId), id)).catch(nullIfMissing)) !== null;
  }

  read(businessId: string, id: string): Promise<Buffer | null> {
    return readFile(join(this.folderOf(businessId), id)).catch(nullIfMissing);
  }

  removeAll(businessId: string): Promise<void> {
    return rm(this.folderOf(businessId), { recursive: true, force: true });
  }

  private folderOf(businessId: string): string {
    return join(this.settings.MEDIA_DIR, businessId);
  }
}
