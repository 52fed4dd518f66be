import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { SignInReply, Tokens } from '../../../shared/contract';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { Visitor } from '../rate-limit/visitor.decorator';
import { DevicesService } from './devices.service';
import { DeviceTokenDto } from './dto/device-token.dto';
import { RequestCodeDto } from './dto/request-code.dto';
import { VerifyCodeDto } from './dto/verify-code.dto';
import { Public } from './public.decorator';
import { SignInCodesService } from './sign-in-codes.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly devices: DevicesService,
  ) {}

  @Post('code')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimited('codeRequests')
  requestCode(@Body() { email }: RequestCodeDto, @Visitor() visitor: string): Promise<void> {
    return this.codes.send(email, visitor);
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @RateLimited('codeChecks')
  async verify(
    @Body() { email, code }: VerifyCodeDto,
    @Visitor() visitor: string,
  ): Promise<SignInReply> {
    await this.codes.redeem(email, code, visitor);
    return this.devices.signIn(email);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @RateLimited('tokenRequests')
  refresh(@Body() { refreshToken }: DeviceTokenDto): Promise<Tokens> {
    return this.devices.refresh(refreshToken);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimited('tokenRequests')
  signOut(@Body() { refreshToken }: DeviceTokenDto): Promise<void> {
    return this.devices.signOut(refreshToken);
  }
}
