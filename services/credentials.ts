import { RefusedError, SignedOutError, UnreachableError, VaultLockedError } from './api';
import type { Tokens, TokenVault } from './storage';

const isUnauthorized = (error: unknown): boolean =>
  error instanceof RefusedError && error.reply.statusCode === 401;

const asLocked = (cause: unknown): never => {
  throw new VaultLockedError('The keychain is locked', { cause });
};

/** Signs requests with the access token, and renews it with one refresh in flight. */
export class Credentials {
  private renewal: { of: string; tokens: Promise<Tokens> } | null = null;

  constructor(
    private readonly vault: TokenVault,
    private readonly refresh: (refreshToken: string) => Promise<Tokens>,
  ) {}

  keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    return this.vault.write({ accessToken, refreshToken }).catch(asLocked);
  }

  /** Empties the vault and gives back what it held. */
  async surrender(): Promise<Tokens | null> {
    const tokens = await this.read();
    await this.vault.clear().catch(asLocked);
    return tokens;
  }

  async sign<Result>(send: (headers: Record<string, string>) => Promise<Result>): Promise<Result> {
    const sendWith = ({ accessToken }: Tokens): Promise<Result> =>
      send({ Authorization: `Bearer ${accessToken}` });

    const tokens = await this.read();
    if (!tokens) throw new SignedOutError();
    try {
      return await sendWith(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return sendWith(await this.renewOnce(tokens.refreshToken));
    }
  }

  private read(): Promise<Tokens | null> {
    return this.vault.read().catch(asLocked);
  }

  private async renewOnce(refreshToken: string): Promise<Tokens> {
    if (this.renewal?.of !== refreshToken) {
      this.renewal = { of: refreshToken, tokens: this.renew(refreshToken) };
    }
    try {
      return await this.renewal.tokens;
    } catch (error) {
      this.renewal = null;
      throw isUnauthorized(error) ? new SignedOutError() : error;
    }
  }

  private async renew(refreshToken: string): Promise<Tokens> {
    const renewed = await this.refresh(refreshToken);
    // Someone else may have signed in meanwhile, and her tokens must stay.
    if ((await this.read())?.refreshToken !== refreshToken) {
      throw new UnreachableError('The account changed during the request');
    }
    await this.keep(renewed);
    return renewed;
  }
}
