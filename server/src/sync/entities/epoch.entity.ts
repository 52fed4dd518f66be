import { Entity, PrimaryColumn } from 'typeorm';

/** One row, replaced after a restore so that phones know to send everything again. */
@Entity('sync_epoch')
export class EpochEntity {
  @PrimaryColumn('uuid') epoch!: string;
}
