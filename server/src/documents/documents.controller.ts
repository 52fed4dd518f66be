import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import type { NumberReply } from '../../../shared/contract';
import { WritableGuard } from '../account/writable.guard';
import { type Caller, SignedIn } from '../auth/caller';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { DocumentNumbersService } from './document-numbers.service';
import { NumberRequestDto } from './dto/number-request.dto';

@Controller('documents')
export class DocumentsController {
  constructor(private readonly numbers: DocumentNumbersService) {}

  @Post('number')
  @HttpCode(HttpStatus.OK)
  @UseGuards(WritableGuard)
  @RateLimited('documentNumbers')
  async takeNumber(
    @SignedIn() { account }: Caller,
    @Body() request: NumberRequestDto,
  ): Promise<NumberReply> {
    return { number: await this.numbers.take(account.businessId, request) };
  }
}
