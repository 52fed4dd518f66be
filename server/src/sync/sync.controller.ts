import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Res,
  UseGuards,
} from '@nestjs/common';
import type { Response } from 'express';
import type { PushReply } from '../../../shared/contract';
import { WritableGuard } from '../account/writable.guard';
import { type Caller, SignedIn } from '../auth/caller';
import { PullDto } from './dto/pull.dto';
import { PageWriter } from './page-writer';
import { PushedChangesPipe } from './pushed-changes.pipe';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @UseGuards(WritableGuard)
  push(
    @SignedIn() caller: Caller,
    @Body('changes', PushedChangesPipe) changes: Record<string, unknown>,
  ): Promise<PushReply> {
    return this.sync.push(caller, changes);
  }

  @Get('pull')
  pull(
    @SignedIn() caller: Caller,
    @Query() request: PullDto,
    @Res() reply: Response,
  ): Promise<void> {
    return this.sync.pull(caller, request, new PageWriter(reply.type('json')));
  }
}
