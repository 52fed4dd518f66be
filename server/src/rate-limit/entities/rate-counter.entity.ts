import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('rate_counters')
export class RateCounterEntity {
  @PrimaryColumn('text') keyHash!: string;
  @Column('integer') hits!: number;
  @Column('timestamptz') resetsAt!: Date;
}
