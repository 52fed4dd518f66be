import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import type { Account } from '../../../shared/contract';
import { type Caller, SignedIn } from '../auth/caller';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { AccountService } from './account.service';
import { ReceiptDto } from './dto/receipt.dto';
import { SubscriptionService } from './subscription.service';

@Controller('me')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly subscriptions: SubscriptionService,
  ) {}

  @Post('subscription')
  @HttpCode(HttpStatus.OK)
  @RateLimited('receipts')
  subscribe(@SignedIn() { account }: Caller, @Body() { receipt }: ReceiptDto): Promise<Account> {
    return this.subscriptions.activate(account, receipt);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  delete(@SignedIn() { account }: Caller): Promise<void> {
    return this.accounts.delete(account);
  }
}
