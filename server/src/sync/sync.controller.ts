import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import type { PushReply } from '../../../shared/contract';
import { WritableGuard } from '../account/writable.guard';
import { type Caller, SignedIn } from '../auth/caller';
import { PullDto } from './dto/pull.dto';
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
  @Header('Content-Type', 'application/json')
  pull(@SignedIn() caller: Caller, @Query() request: PullDto): Promise<string> {
    return this.sync.pull(caller, request);
  }
}
