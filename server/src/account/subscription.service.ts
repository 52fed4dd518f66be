import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Account } from '../../../shared/contract';
import { ApiError } from '../common/api-error';
import { AccountEntity } from './entities/account.entity';
import { RECEIPT_CHECK, type ReceiptCheck } from './receipt-check';

@Injectable()
export class SubscriptionService {
  constructor(
    @InjectRepository(AccountEntity) private readonly accounts: Repository<AccountEntity>,
    @Inject(RECEIPT_CHECK) private readonly receiptCheck: ReceiptCheck | null,
  ) {}

  async activate(account: Account, receipt: string): Promise<Account> {
    const { businessId } = account;
    if (!this.receiptCheck) {
      throw new ApiError('billing_unavailable', 'Upgrading isn’t available on this server.');
    }
    if (!(await this.receiptCheck(receipt, businessId))) {
      throw new ApiError('invalid_receipt', 'The app store didn’t confirm that purchase.');
    }
    await this.accounts.update({ businessId }, { subscriptionStatus: 'active' });
    return { ...account, subscriptionStatus: 'active' };
  }
}
