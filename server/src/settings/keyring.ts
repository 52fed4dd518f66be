import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from './settings';

const deriveKey = (secret: string, purpose: string): KeyObject =>
  createSecretKey(new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32)));

/** One key for each use of JWT_SECRET, so that no kind of token can pass as another. */
@Injectable()
export class Keyring {
  readonly accessTokens: KeyObject;
  readonly refreshTokens: KeyObject;
  private readonly fingerprints: KeyObject;

  constructor(@Inject(SETTINGS) { JWT_SECRET }: Settings) {
    this.accessTokens = deriveKey(JWT_SECRET, 'access tokens');
    this.refreshTokens = deriveKey(JWT_SECRET, 'refresh tokens');
    this.fingerprints = deriveKey(JWT_SECRET, 'fingerprints');
  }

  /** A keyed hash, since a plain hash of a code or an address is undone by trying them all. */
  fingerprint(value: string): string {
    return createHmac('sha256', this.fingerprints).update(value).digest('base64url');
  }
}
