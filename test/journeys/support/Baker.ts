import { expect } from '@playwright/test';
import { API_PATH, INBOX_PATH } from '../../../dev/addresses';
import { sendCommand, trialEndingIn } from '../../../dev/controls';
import { stockDemo } from '../../../dev/demo/stockDemo';
import { ScriptedDevice } from '../../../dev/ScriptedDevice';
import type { SignInReply } from '../../../shared/contract';
import type { Changes, RecordInput, TableName } from '../../../shared/records/tables';
import { laterThan, toInstant } from '../../../shared/time/days';
import { aBusiness } from '../../support/records';
import type { PhoneOptions, Phones } from './Phones';
import { appUrl } from './stack';

const signIn = (email: string) =>
  ScriptedDevice.signIn({ serverUrl: appUrl(API_PATH), inboxUrl: appUrl(INBOX_PATH) }, email);

/** An account on the real server, reached through the real API. */
export class Baker {
  /** Her first phone takes over this sign-in, so that the server sees one device, not two. */
  private unusedSession: SignInReply | null;

  private constructor(
    private readonly device: ScriptedDevice,
    private readonly phones: Phones,
  ) {
    this.unusedSession = device.session;
  }

  /** Makes the account if there is none, and leaves Business Setup undone. */
  static async signIn(email: string, phones: Phones) {
    return new Baker(await signIn(email), phones);
  }

  /** As at sign-in: `email`, `businessId`, `bookingUrl` and so on. */
  get account() {
    return this.device.session.account;
  }

  /** Records must be pushed before the phone opens, or be fetched with `phone.sync()`. */
  seed(changes: Changes) {
    return this.device.push(changes);
  }

  /** Returns the address for a record to hold. */
  seedPhoto(bytes: Uint8Array) {
    return this.device.upload(bytes);
  }

  seedDemoBakery(adapt?: (records: Changes) => Changes) {
    return stockDemo(this.device, adapt);
  }

  async updateBusiness(fields: Partial<RecordInput<'businesses'>>) {
    const [before] = await this.onServer('businesses');
    const updatedAt = laterThan(before?.updatedAt, toInstant(Date.now()));
    await this.seed({ businesses: [aBusiness({ ...before, ...fields, updatedAt })] });
  }

  /** Negative days put the end in the past. A phone that is open hears of it at its next sync. */
  endTrialIn(days: number) {
    return sendCommand(appUrl(), {
      name: 'setPlan',
      email: this.account.email,
      plan: trialEndingIn(days),
    });
  }

  /** The live records of that table. */
  async onServer<Table extends TableName>(table: Table) {
    return (await this.device.pull(table)).filter(record => !record.deletedAt);
  }

  /** Polls the server: `await baker.expectOnServer('orders').toMatchObject([{ status: 'quoted' }])`. */
  expectOnServer(table: TableName) {
    return expect.poll(() => this.onServer(table));
  }

  /** A signed-in phone that has finished its first sync. Call it again for a second device. */
  async openPhone(options: PhoneOptions = {}) {
    const unused = this.unusedSession;
    this.unusedSession = null;
    const handedSession = unused ?? (await signIn(this.account.email)).session;
    const phone = await this.phones.unbox({
      ...options,
      switches: { ...options.switches, handedSession },
    });
    await phone.pullAfter(() => phone.openApp());
    return phone;
  }
}
