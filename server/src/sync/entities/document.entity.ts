import { Column, Entity } from 'typeorm';
import type { OrderDocument } from '../../../../shared/records/document';
import type { DecimalText, Instant, PlainDate } from '../../../../shared/records/fields';
import { DecimalColumn, InstantColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('documents')
export class DocumentEntity extends RecordEntity implements OrderDocument {
  @Column('uuid') orderId!: string;
  @Column('text') kind!: OrderDocument['kind'];
  @Column('text') number!: string;
  @Column('text') template!: OrderDocument['template'];
  @DecimalColumn() total!: DecimalText;
  @Column('text') status!: OrderDocument['status'];
  @Column('text') pdfUrl!: string;
  @InstantColumn() issuedAt!: Instant;
  @Column('date', { nullable: true }) dueDate!: PlainDate | null;
  @DecimalColumn({ nullable: true }) depositPct!: DecimalText | null;
  @Column('integer', { nullable: true }) validDays!: number | null;
  @Column('text', { nullable: true }) terms!: string | null;
  @Column('text', { nullable: true }) photoUrl!: string | null;
  @Column('json', { nullable: true }) content!: OrderDocument['content'];
  @Column('uuid', { nullable: true }) draftId!: string | null;
}
