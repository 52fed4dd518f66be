import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { AccountService } from '../account/account.service';
import { Keyring } from '../settings/keyring';
import type { Caller } from './caller';
import { CallerLookup } from './caller-lookup';
import type { AccessClaims } from './token-signer';

@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    keyring: Keyring,
    private readonly callers: CallerLookup,
    private readonly accounts: AccountService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // The key goes straight to jsonwebtoken, which is far quicker with a KeyObject.
      secretOrKey: keyring.accessTokens as unknown as Buffer,
      algorithms: ['HS256'],
      // Expiry is checked below, so that a deleted account is reported even to an old token.
      ignoreExpiration: true,
    });
  }

  async validate({ businessId, deviceId, exp }: AccessClaims): Promise<Caller | null> {
    const caller = await this.callers.find(businessId, deviceId);
    if (!caller) await this.accounts.refuseIfDeleted(businessId);
    return exp * 1_000 > Date.now() ? caller : null;
  }
}
