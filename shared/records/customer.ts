import { z } from 'zod';
import * as field from './fields';

export const customerSchema = z.object({
  ...field.owned,
  name: field.name,
  phone: field.optional(field.shortText),
  email: field.optional(field.lineOfText),
  birthday: field.optional(field.plainDate),
  anniversary: field.optional(field.plainDate),
  notes: field.longText.default(''),
  createdAt: field.instant,
});
export type Customer = z.output<typeof customerSchema>;
