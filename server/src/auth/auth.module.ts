import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { PassportModule } from '@nestjs/passport';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountModule } from '../account/account.module';
import { MailModule } from '../mail/mail.module';
import { RateLimitModule } from '../rate-limit/rate-limit.module';
import { AccessTokenGuard } from './access-token.guard';
import { AccessTokenStrategy } from './access-token.strategy';
import { AuthController } from './auth.controller';
import { CallerLookup } from './caller-lookup';
import { DevicesService } from './devices.service';
import { SignInCodeEntity } from './entities/sign-in-code.entity';
import { SignInCodesService } from './sign-in-codes.service';
import { TokenSigner } from './token-signer';

@Module({
  imports: [
    TypeOrmModule.forFeature([SignInCodeEntity]),
    PassportModule,
    AccountModule,
    MailModule,
    RateLimitModule,
  ],
  controllers: [AuthController],
  providers: [
    AccessTokenStrategy,
    CallerLookup,
    DevicesService,
    SignInCodesService,
    TokenSigner,
    { provide: APP_GUARD, useClass: AccessTokenGuard },
  ],
})
export class AuthModule {}
