import type { Tokens } from '../shared/contract';
import { RefusedError, SignedOutError, UnreachableError, VaultLockedError } from './api';
import type { TokenVault } from './storage';

const isUnauthorized = (error: unknown): boolean =>
  error instanceof RefusedError && error.reply.code === 'unauthorized';

const asLocked = (cause: unknown): never => {
  throw new VaultLockedError('The keychain is locked', { cause });
};

/** One baker's time signed in. A request ends in the one that it began in, or not at all. */
interface Visit {
  renewal: Promise<Tokens> | null;
}

/** Signs requests with the access token, and renews it with one refresh in flight. */
export class Credentials {
  private visit: Visit = { renewal: null };

  constructor(
    private readonly vault: TokenVault,
    private readonly refresh: (refreshToken: string) => Promise<Tokens>,
  ) {}

  begin(tokens: Tokens): Promise<void> {
    this.visit = { renewal: null };
    return this.keep(tokens);
  }

  /** Empties the vault and gives back what it held. */
  async surrender(): Promise<Tokens | null> {
    this.visit = { renewal: null };
    const tokens = await this.vault.read().catch(asLocked);
    await this.vault.clear().catch(asLocked);
    return tokens;
  }

  async sign<Result>(send: (headers: Record<string, string>) => Promise<Result>): Promise<Result> {
    const sendWith = ({ accessToken }: Tokens): Promise<Result> =>
      send({ Authorization: `Bearer ${accessToken}` });

    const { visit } = this;
    const tokens = await this.tokensOf(visit);
    try {
      return await sendWith(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      visit.renewal ??= this.renew(visit, tokens).finally(() => (visit.renewal = null));
      return sendWith(await visit.renewal);
    }
  }

  private keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    return this.vault.write({ accessToken, refreshToken }).catch(asLocked);
  }

  private async tokensOf(visit: Visit): Promise<Tokens> {
    const tokens = await this.vault.read().catch(asLocked);
    if (visit !== this.visit) throw new UnreachableError('The account changed during the request');
    if (!tokens) throw new SignedOutError();
    return tokens;
  }

  private async renew(visit: Visit, refused: Tokens): Promise<Tokens> {
    // A slow request may come back after others have renewed, and an old refresh token is refused.
    const held = await this.tokensOf(visit);
    if (held.refreshToken !== refused.refreshToken) return held;

    const [outcome] = await Promise.allSettled([this.refresh(held.refreshToken)]);
    // Someone else may have signed in meanwhile, and neither answer is about her.
    await this.tokensOf(visit);
    if (outcome.status === 'rejected') {
      throw isUnauthorized(outcome.reason) ? new SignedOutError() : outcome.reason;
    }
    await this.keep(outcome.value);
    return outcome.value;
  }
}
