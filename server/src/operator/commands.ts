import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import type { SubscriptionStatus } from '../../../shared/contract';
import { typedEmail } from '../../../shared/forms/typed';
import { AccountEntity } from '../account/entities/account.entity';
import { OperatorError } from '../common/operator-error';
import { EpochEntity } from '../sync/entities/epoch.entity';

const STATUSES: SubscriptionStatus[] = ['trial', 'active', 'expired'];

const USAGE = `Usage: npm run operator -w server -- <command>

  set-status <email> <${STATUSES.join('|')}>   Set an account's subscription status
  new-epoch                                   After a restore, have every phone send its records again`;

async function setStatus(manager: EntityManager, [address, wanted]: string[]): Promise<string> {
  const email = typedEmail.safeParse(address).data;
  const subscriptionStatus = STATUSES.find(status => status === wanted);
  if (!email || !subscriptionStatus) throw new OperatorError(USAGE);
  const { affected } = await manager.update(AccountEntity, { email }, { subscriptionStatus });
  if (!affected) throw new OperatorError(`No account has the address ${email}.`);
  return `The status of ${email} is now ${subscriptionStatus}.`;
}

async function startNewEpoch(manager: EntityManager): Promise<string> {
  await manager.updateAll(EpochEntity, { epoch: randomUUID() });
  return 'A new epoch has begun. Each phone sends its records again when it next syncs.';
}

/** Returns what to tell the operator. */
export async function runCommand(
  manager: EntityManager,
  [command, ...rest]: string[],
): Promise<string> {
  if (command === 'set-status') return setStatus(manager, rest);
  if (command === 'new-epoch') return startNewEpoch(manager);
  throw new OperatorError(USAGE);
}
