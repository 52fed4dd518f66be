import { type DynamicModule, Module } from '@nestjs/common';
import { RECEIPT_CHECK } from '../account/receipt-check';
import { RATE_LIMITS } from '../rate-limit/rate-limits';
import { Keyring } from './keyring';
import type { ServerOptions } from './server-options';
import { SETTINGS } from './settings';

@Module({})
export class SettingsModule {
  static register({ settings, rateLimits, receiptCheck }: ServerOptions): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: RATE_LIMITS, useValue: rateLimits },
      { provide: RECEIPT_CHECK, useValue: receiptCheck },
      Keyring,
    ];
    return { module: SettingsModule, global: true, providers, exports: providers };
  }
}
