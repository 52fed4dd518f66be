import { z } from 'zod';
import * as field from './fields';

export const SESSION_TYPES = ['bake', 'decorate', 'prep', 'other'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const timeSessionSchema = z.object({
  ...field.stamped,
  orderId: field.id,
  type: z.enum(SESSION_TYPES),
  startedAt: field.instant,
  endedAt: field.optional(field.instant),
  /** Time worked, set when the session ends. */
  minutes: field.count.default(0),
  pausedAt: field.optional(field.instant),
  /** The length of the pauses that have ended. */
  pausedSeconds: field.wholeNumber(0, 2 ** 31 - 1).default(0),
  /** A session over 16 hours counts only once the baker confirms it. */
  confirmed: z.boolean().default(false),
  /** No timer vouches for `startedAt`, so only its day means anything. */
  byHand: z.boolean().default(false),
});
export type TimeSession = z.output<typeof timeSessionSchema>;

export const reminderSchema = z.object({
  ...field.owned,
  orderId: field.optional(field.id),
  customerId: field.optional(field.id),
  kind: z.enum(['prep', 'bake', 'collection', 'birthday', 'anniversary']),
  fireAt: field.instant,
  /** The order's `dueAt`, or the customer's yearly date, that `fireAt` was set for. */
  setFor: field.optional(field.shortText),
  /** The baker chose `fireAt`. Otherwise it is the usual time, which follows the phone's zone. */
  timeChosen: z.boolean().default(false),
  enabled: z.boolean().default(true),
  /** Empty means the app's own wording. */
  message: field.lineOfText.default(''),
});
export type Reminder = z.output<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
