import { randomUUID } from 'node:crypto';
import { Injectable, UnauthorizedException } from '@nestjs/common';
import { EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import type { SignInReply, Tokens } from '../../../shared/contract';
import { AccountService } from '../account/account.service';
import { lockAccount } from '../account/lock-account';
import { sha256 } from '../common/sha256';
import { CallerLookup } from './caller-lookup';
import { firstFreeLetter } from './device-letter';
import { DeviceEntity } from './entities/device.entity';
import { type RefreshClaims, TokenSigner } from './token-signer';

@Injectable()
export class DevicesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly accounts: AccountService,
    private readonly callers: CallerLookup,
    private readonly signer: TokenSigner,
  ) {}

  /** Adds a device to the account of an address that has been proved, opening one if need be. */
  async signIn(email: string): Promise<SignInReply> {
    const claims = await this.manager.transaction(async manager => {
      const account = await this.accounts.findOrOpen(manager, email);
      await lockAccount(manager, account.businessId);
      const letter = await this.freeLetter(manager, account.businessId);
      const first = { account, deviceId: randomUUID(), letter, rotation: 0 };
      await this.addDevice(manager, first, letter);
      return first;
    });
    const caller = await this.callers.find(claims.account.businessId, claims.deviceId);
    if (!caller) throw new UnauthorizedException();
    return {
      ...this.tokensFor(claims),
      account: caller.account,
      serverTime: new Date().toISOString(),
    };
  }

  /**
   * A token that we signed, but that is newer than anything in the database, means that a backup
   * was restored. Its holder stays signed in, and so can send back what the backup lacked.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const claims = await this.read(refreshToken);
    if (!claims) throw new UnauthorizedException();
    const { account, deviceId: id, rotation } = claims;
    const next = { ...claims, rotation: rotation + 1 };
    const stored = this.storedFormOf(next);

    await this.manager.transaction(async manager => {
      if (!(await this.accounts.reopenIfLost(manager, account))) throw new UnauthorizedException();
      await lockAccount(manager, account.businessId);
      const device = await manager.findOneBy(DeviceEntity, { id });
      if (!device) {
        const letter = await this.freeLetter(manager, account.businessId, claims.letter);
        return this.addDevice(manager, next, letter);
      }
      const isLatest =
        device.refreshTokenHash === sha256(refreshToken) || rotation > device.rotation;
      const replyWasLost = device.refreshTokenHash === stored.refreshTokenHash;
      if (device.signedOutAt || !(isLatest || replyWasLost)) throw new UnauthorizedException();
      await manager.update(DeviceEntity, { id }, stored);
    });
    return this.tokensFor(next);
  }

  async signOut(refreshToken: string): Promise<void> {
    const claims = await this.read(refreshToken);
    if (!claims) return;
    await this.manager.update(
      DeviceEntity,
      {
        id: claims.deviceId,
        rotation: LessThanOrEqual(claims.rotation + 1),
        signedOutAt: IsNull(),
      },
      { signedOutAt: new Date() },
    );
  }

  private async read(refreshToken: string): Promise<RefreshClaims | null> {
    const claims = this.signer.readRefreshToken(refreshToken);
    if (claims) await this.accounts.refuseIfDeleted(claims.account.businessId);
    return claims;
  }

  private async freeLetter(
    manager: EntityManager,
    businessId: string,
    wanted?: string,
  ): Promise<string> {
    const devices = await manager.find(DeviceEntity, {
      select: { letter: true },
      where: { businessId },
    });
    const taken = new Set(devices.map(device => device.letter));
    return wanted && !taken.has(wanted) ? wanted : firstFreeLetter(taken);
  }

  private async addDevice(
    manager: EntityManager,
    claims: RefreshClaims,
    letter: string,
  ): Promise<void> {
    const { deviceId: id, account } = claims;
    await manager.insert(DeviceEntity, {
      id,
      businessId: account.businessId,
      letter,
      ...this.storedFormOf(claims),
    });
  }

  private storedFormOf(claims: RefreshClaims): Pick<DeviceEntity, 'refreshTokenHash' | 'rotation'> {
    return {
      refreshTokenHash: sha256(this.signer.refreshToken(claims)),
      rotation: claims.rotation,
    };
  }

  private tokensFor(claims: RefreshClaims): Tokens {
    return {
      accessToken: this.signer.accessToken(claims),
      refreshToken: this.signer.refreshToken(claims),
    };
  }
}
