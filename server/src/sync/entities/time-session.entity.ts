import { Column, Entity } from 'typeorm';
import type { Instant } from '../../../../shared/records/fields';
import type { TimeSession } from '../../../../shared/records/time';
import { InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('time_sessions')
export class TimeSessionEntity extends RecordEntity implements TimeSession {
  @Column('uuid') orderId!: string;
  @Column('text') type!: TimeSession['type'];
  @InstantColumn() startedAt!: Instant;
  @InstantColumn({ nullable: true }) endedAt!: Instant | null;
  @Column('integer') minutes!: number;
  @InstantColumn({ nullable: true }) pausedAt!: Instant | null;
  @Column('integer') pausedSeconds!: number;
  @Column('boolean') confirmed!: boolean;
  @Column('boolean') byHand!: boolean;
}
