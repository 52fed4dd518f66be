import { Entity, PrimaryColumn } from 'typeorm';

/** All that is left of an account, so that its other devices can be told to erase themselves. */
@Entity('deleted_accounts')
export class DeletedAccountEntity {
  @PrimaryColumn('text') idHash!: string;
}
