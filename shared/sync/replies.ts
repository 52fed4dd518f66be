import { z } from 'zod';
import type { Account, Rejection } from '../contract';
import { UNITS } from '../records/pantry';
import type { AnyRecord, Changes } from '../records/tables';

const hasId = (value: unknown): boolean =>
  typeof value === 'object' && value !== null && 'id' in value;

/** Records were checked when they were made. Checking each again would take most of start-up. */
export const recordListSchema = z.custom<AnyRecord[]>(
  value => Array.isArray(value) && value.every(hasId),
);

export const changesSchema = z.record(z.string(), recordListSchema) as z.ZodType<Changes>;

export const accountSchema: z.ZodType<Account> = z.object({
  businessId: z.string(),
  ownerId: z.string(),
  email: z.string(),
  bookingSlug: z.string(),
  bookingUrl: z.string(),
  trialEndsAt: z.string(),
  subscriptionStatus: z.enum(['trial', 'active', 'expired']),
  deviceLetter: z.string(),
  otherDeviceInUse: z.boolean(),
});

export const rejectionSchema: z.ZodType<Rejection> = z.object({
  table: z.string(),
  id: z.string(),
  reason: z.string(),
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

const standing = { account: accountSchema, serverTime: z.iso.datetime() };

export const signInReplySchema = tokensSchema.extend(standing);

export const pushReplySchema = z.object({
  ...standing,
  epoch: z.string(),
  current: changesSchema,
  rejected: z.array(rejectionSchema),
});

export const pullReplySchema = z.object({
  ...standing,
  epoch: z.string(),
  changes: changesSchema,
  cursor: z.number(),
  more: z.boolean(),
  head: z.number(),
});

export const numberReplySchema = z.object({ number: z.string() });

export const extractedRecipeSchema = z.object({
  lines: z.array(
    z.object({
      name: z.string(),
      qty: z.number().nullable(),
      unit: z.enum(UNITS).nullable(),
      text: z.string().default(''),
    }),
  ),
  title: z.string().optional(),
  yieldServings: z.number().optional(),
  method: z.string().optional(),
});
