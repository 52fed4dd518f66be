import request from 'supertest';
import type { RecordInput } from '../../shared/records/tables';
import { aBusiness } from '../../test/support/records';
import type { Phone } from './phone';

export type Photos = Record<string, Buffer>;

export const ANSWERS = {
  name: 'Łucja Żurek',
  contact: 'lucja@example.com',
  eventDate: '2999-06-15',
  cakeType: 'Birthday cake',
  servings: '24',
  flavours: 'Lemon and elderflower',
  designNotes: 'Daisies 🌼\n\n  “Sto lat!” on top',
  allergies: 'Walnuts',
};

/** A baker's booking form, as her customers reach it. */
export class BookingForm {
  private edits = 0;

  constructor(readonly phone: Phone) {}

  static async open(
    server: { signIn(): Promise<Phone> },
    business: Partial<RecordInput<'businesses'>> = {},
  ) {
    const form = new BookingForm(await server.signIn());
    await form.setUp(business);
    return form;
  }

  get path() {
    return `/b/${this.phone.account.bookingSlug}`;
  }

  setUp(business: Partial<RecordInput<'businesses'>>) {
    const usual = {
      id: this.phone.account.businessId,
      updatedAt: new Date(++this.edits).toISOString(),
      bookingEnabled: true,
      phoneCountry: 'GB',
    };
    return this.phone.push({ businesses: [aBusiness({ ...usual, ...business })] });
  }

  get(below = '') {
    return request(this.phone.server.url).get(this.path + below);
  }

  post() {
    return request(this.phone.server.url).post(this.path);
  }

  /** The photos go first, which is the harder order. */
  send(answers: Partial<typeof ANSWERS> = {}, photos: Photos = {}) {
    const sending = this.post();
    for (const [name, bytes] of Object.entries(photos)) sending.attach('photos', bytes, name);
    return sending.field({ ...ANSWERS, ...answers });
  }

  async orders() {
    return (await this.phone.pullAll()).orders ?? [];
  }

  get mails() {
    return this.phone.server.mailbox.besidesCodesTo(this.phone.account.email);
  }
}
