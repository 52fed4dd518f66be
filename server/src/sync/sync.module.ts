import { Module } from '@nestjs/common';
import { RecordWriter } from './record-writer';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  controllers: [SyncController],
  providers: [RecordWriter, SyncService],
  exports: [RecordWriter],
})
export class SyncModule {}
