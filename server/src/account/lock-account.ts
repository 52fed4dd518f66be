import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { AccountEntity } from './entities/account.entity';

export const accountDeleted = (): ApiError =>
  new ApiError('account_deleted', 'This account has been deleted.');

/** Makes the business's other writers, and its deletion, wait until this transaction ends. */
export async function lockAccount(manager: EntityManager, businessId: string): Promise<void> {
  const account = await manager.findOne(AccountEntity, {
    select: { businessId: true },
    where: { businessId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!account) throw accountDeleted();
}
