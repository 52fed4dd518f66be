import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text') emailHash!: string;
  @Column('text') codeHash!: string;
  @Column('integer') triesLeft!: number;
  @Column('timestamptz') expiresAt!: Date;
}
