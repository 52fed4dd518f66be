import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { AccountIdentity } from '../account/account.service';
import { Keyring } from '../settings/keyring';

export interface AccessClaims {
  businessId: string;
  deviceId: string;
  exp: number;
}

/** Enough to put back a device, or a whole account, that a restored backup lacks. */
export interface RefreshClaims {
  account: AccountIdentity;
  deviceId: string;
  letter: string;
  rotation: number;
}

@Injectable()
export class TokenSigner {
  private readonly access: JwtService;
  private readonly refresh: JwtService;

  constructor({ accessTokens, refreshTokens }: Keyring) {
    this.access = new JwtService({ secret: accessTokens, signOptions: { expiresIn: '1h' } });
    this.refresh = new JwtService({ secret: refreshTokens, signOptions: { noTimestamp: true } });
  }

  accessToken({ account, deviceId }: RefreshClaims): string {
    return this.access.sign({ businessId: account.businessId, deviceId }, { jwtid: randomUUID() });
  }

  /** The same claims always give the same token, so a lost reply can be given again. */
  refreshToken(claims: RefreshClaims): string {
    return this.refresh.sign(claims);
  }

  readRefreshToken(token: string): RefreshClaims | null {
    try {
      return this.refresh.verify<RefreshClaims>(token, { algorithms: ['HS256'] });
    } catch {
      return null;
    }
  }
}
