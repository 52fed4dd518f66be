import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { BookingModule } from './booking/booking.module';
import { PageErrorFilter } from './booking/pages/page-error.filter';
import { loggingOptions } from './common/logging';
import { RequestValidationPipe } from './common/request-validation.pipe';
import { dataSourceOptions } from './database/data-source-options';
import { DocumentsModule } from './documents/documents.module';
import { HealthModule } from './health/health.module';
import { MediaModule } from './media/media.module';
import { throttlerOptions } from './rate-limit/throttler-options';
import { RecipeImportModule } from './recipe-import/recipe-import.module';
import type { ServerOptions } from './settings/server-options';
import { SettingsModule } from './settings/settings.module';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    SyncModule,
    AuthModule,
    AccountModule,
    DocumentsModule,
    MediaModule,
    BookingModule,
    RecipeImportModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: PageErrorFilter },
    { provide: APP_PIPE, useClass: RequestValidationPipe },
  ],
})
export class AppModule {
  static register(options: ServerOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        SettingsModule.register(options),
        LoggerModule.forRoot(loggingOptions(options.settings)),
        TypeOrmModule.forRoot(dataSourceOptions(options.settings.DATABASE_URL)),
        ThrottlerModule.forRootAsync(throttlerOptions),
        ScheduleModule.forRoot(),
      ],
    };
  }
}
