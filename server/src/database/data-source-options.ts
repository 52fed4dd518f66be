import type { DataSourceOptions } from 'typeorm';
import { MINUTE_MS } from '../../../shared/time/days';
import { AccountEntity } from '../account/entities/account.entity';
import { DeletedAccountEntity } from '../account/entities/deleted-account.entity';
import { DeviceEntity } from '../auth/entities/device.entity';
import { SignInCodeEntity } from '../auth/entities/sign-in-code.entity';
import { DocumentNumberEntity } from '../documents/entities/document-number.entity';
import { QueuedMailEntity } from '../mail/entities/queued-mail.entity';
import { RateCounterEntity } from '../rate-limit/entities/rate-counter.entity';
import { EpochEntity } from '../sync/entities/epoch.entity';
import { RECORD_ENTITIES } from '../sync/record-entities';
import { InitialSchema1799400000000 } from './migrations/1799400000000-initial-schema';
import { SnakeCaseNaming } from './snake-case-naming';

export const dataSourceOptions = (url: string): DataSourceOptions => ({
  type: 'postgres',
  url,
  applicationName: 'crumbcoat',
  connectTimeoutMS: 10_000,
  // An instance that vanishes in mid-transaction must not hold a business's lock for ever.
  extra: { keepAlive: true, idle_in_transaction_session_timeout: 2 * MINUTE_MS },
  installExtensions: false,
  synchronize: false,
  namingStrategy: new SnakeCaseNaming(),
  entities: [
    AccountEntity,
    DeletedAccountEntity,
    DeviceEntity,
    SignInCodeEntity,
    DocumentNumberEntity,
    QueuedMailEntity,
    RateCounterEntity,
    EpochEntity,
    ...Object.values(RECORD_ENTITIES),
  ],
  migrations: [InitialSchema1799400000000],
});
