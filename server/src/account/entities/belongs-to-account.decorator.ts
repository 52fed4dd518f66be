import { ForeignKey } from 'typeorm';
import { AccountEntity } from './account.entity';

/** The row goes when its account does. */
export const BelongsToAccount = (): PropertyDecorator =>
  ForeignKey(() => AccountEntity, { onDelete: 'CASCADE' });
