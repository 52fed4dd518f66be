import { Column, type ColumnOptions } from 'typeorm';
import type { Instant } from '../../../../shared/records/fields';

/** Text, because `numeric` rewrites digits such as "-0.00", and only the phone does the sums. */
export const DecimalColumn = (options?: ColumnOptions): PropertyDecorator =>
  Column({ type: 'text', ...options });

export const InstantColumn = (options?: ColumnOptions): PropertyDecorator =>
  Column({
    type: 'timestamptz',
    transformer: {
      to: (instant: Instant | null) => instant,
      from: (date: Date | null) => date?.toISOString() ?? null,
    },
    ...options,
  });
