import { Column, Entity } from 'typeorm';
import type { Instant } from '../../../../shared/records/fields';
import type { Reminder } from '../../../../shared/records/time';
import { InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('reminders')
export class ReminderEntity extends RecordEntity implements Reminder {
  @Column('uuid', { nullable: true }) orderId!: string | null;
  @Column('uuid', { nullable: true }) customerId!: string | null;
  @Column('text') kind!: Reminder['kind'];
  @InstantColumn() fireAt!: Instant;
  @Column('text', { nullable: true }) setFor!: string | null;
  @Column('boolean') timeChosen!: boolean;
  @Column('boolean') enabled!: boolean;
  @Column('text') message!: string;
}
