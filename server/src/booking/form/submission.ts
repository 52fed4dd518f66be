import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Request } from 'express';
import type { Contact } from '../../../../shared/customers/contact';
import { sha256 } from '../../common/sha256';
import type { Shop } from '../shop';
import { type Answers, checkAnswers, type FieldErrors, isAskedBy, readAnswers } from './answers';
import { readContact } from './contact';
import { type PostedForm, readMultipart } from './multipart';
import { checkPhotos } from './photos';

/** Express has already read a body that is not multipart. */
export type FormRequest = Request<unknown, unknown, object | undefined>;

/** What is needed to give the visitor their form back. */
export interface Attempt {
  answers: Answers;
  errors: FieldErrors;
  hadPhotos: boolean;
}

export interface Booking {
  answers: Answers;
  contact: Contact;
  photos: Buffer[];
  /** The same for two bookings only if every answer and photo is. */
  fingerprint: string;
}

interface Submission {
  attempt: Attempt;
  /** Null if the attempt has errors. */
  booking: Booking | null;
}

async function check(posted: PostedForm, { business, today }: Shop): Promise<Submission> {
  const answers = readAnswers(posted.fields, business);
  const uploads = isAskedBy(business, 'photos') ? posted.uploads : [];
  const { photos, refusal } = await checkPhotos(uploads);
  const errors = { ...checkAnswers(answers, today), ...(refusal && { photos: refusal }) };
  const attempt = { answers, errors, hadPhotos: uploads.length > 0 };
  if (Object.keys(errors).length > 0) return { attempt, booking: null };

  const contact = readContact(answers.contact);
  const fingerprint = sha256(JSON.stringify([answers, photos.map(sha256)]));
  return { attempt, booking: { answers, contact, photos, fingerprint } };
}

export async function readSubmission(request: FormRequest, shop: Shop): Promise<Submission> {
  if (!request.is('multipart')) return check({ fields: request.body ?? {}, uploads: [] }, shop);

  const folder = await mkdtemp(join(tmpdir(), 'crumbcoat-booking-'));
  try {
    return await check(await readMultipart(request, folder), shop);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
