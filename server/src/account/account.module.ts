import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaModule } from '../media/media.module';
import { RateLimitModule } from '../rate-limit/rate-limit.module';
import { SyncModule } from '../sync/sync.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { AccountEntity } from './entities/account.entity';
import { SubscriptionService } from './subscription.service';

@Module({
  imports: [TypeOrmModule.forFeature([AccountEntity]), SyncModule, MediaModule, RateLimitModule],
  controllers: [AccountController],
  providers: [AccountService, SubscriptionService],
  exports: [AccountService],
})
export class AccountModule {}
