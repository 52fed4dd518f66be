import { Column, Entity } from 'typeorm';
import type { Business } from '../../../../shared/records/business';
import type { DecimalText } from '../../../../shared/records/fields';
import { DecimalColumn } from './columns';
import { RecordEntity } from './record.entity';

@Entity('businesses')
export class BusinessEntity extends RecordEntity implements Business {
  @Column('text') name!: string;
  @Column('text') currency!: string;
  @DecimalColumn() hourlyRate!: DecimalText;
  @DecimalColumn() defaultMarginPct!: DecimalText;
  @Column('text', { nullable: true }) logoUrl!: string | null;
  @Column('text') address!: string;
  @Column('text', { nullable: true }) contactEmail!: string | null;
  @Column('text', { nullable: true }) contactPhone!: string | null;
  @Column('text', { nullable: true }) phoneCountry!: string | null;
  @Column('text') timeZone!: string;
  @Column('text') bankDetails!: string;
  @Column('text', { nullable: true }) paymentLink!: string | null;
  @Column('text', { nullable: true }) paypalLink!: string | null;
  @Column('text') terms!: string;
  @DecimalColumn() depositPct!: DecimalText;
  @Column('integer') quoteValidDays!: number;
  @Column('boolean') bookingEnabled!: boolean;
  @Column('text', { array: true }) bookingFields!: Business['bookingFields'];
  @Column('text', { nullable: true }) quoteMessage!: string | null;
  @Column('text', { nullable: true }) invoiceMessage!: string | null;
  @Column('text', { nullable: true }) birthdayMessage!: string | null;
  @Column('text', { nullable: true }) anniversaryMessage!: string | null;
}
