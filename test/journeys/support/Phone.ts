import { expect, type Page } from '@playwright/test';
import { INBOX_PATH } from '../../../dev/addresses';
import { NEW_PHONE, PHONE_KEY, type PhoneState, type Share } from '../../../dev/browser/phoneState';
import type { Notice } from '../../../services/notifications';
import type { PlainDate } from '../../../shared/records/fields';
import { formatDay } from '../../../shared/time/wording';
import { readPdf } from '../../support/readPdf';
import { Area } from './Area';
import { expectSoundScreen } from './soundScreen';
import { appUrl } from './stack';

/** One pretend phone: what is on its screen, how it is set, and what the app asked of it. */
export class Phone extends Area {
  constructor(readonly page: Page) {
    super(page.locator('body'));
  }

  /** The sheet or dialog in front. */
  get dialog() {
    return this.within(this.role('dialog').or(this.role('alertdialog')).last());
  }

  async openApp(path = '/') {
    await this.page.goto(appUrl(path));
    await this.page.locator('#splash').waitFor({ state: 'detached', timeout: 60_000 });
  }

  /** Kills the app without warning. The phone's switches and clock can still be changed. */
  async closeApp() {
    await this.page.goto(appUrl(`${INBOX_PATH}/healthz`));
  }

  /** Among much else: `shares`, `scheduled`, `shown`, `openedLinks` and `clipboard`. */
  async state(): Promise<PhoneState> {
    const saved = await this.page.evaluate(key => localStorage.getItem(key), PHONE_KEY);
    return { ...NEW_PHONE, ...JSON.parse(saved ?? '{}') };
  }

  /** Polls one part of the state: `await phone.expectState('clipboard').toContain('/b/')`. */
  expectState<Key extends keyof PhoneState>(key: Key) {
    return expect.poll(async (): Promise<unknown> => (await this.state())[key]);
  }

  /** Changes switches, then brings the app back to the front, as leaving Settings does. */
  async set(change: Partial<PhoneState>) {
    await this.page.evaluate(
      ([key, change]) => {
        const saved = JSON.parse(localStorage.getItem(key) ?? '{}');
        const foregrounds = (saved.foregrounds ?? 0) + 1;
        localStorage.setItem(key, JSON.stringify({ ...saved, ...change, foregrounds }));
        window.dispatchEvent(new StorageEvent('storage'));
      },
      [PHONE_KEY, change] as const,
    );
  }

  /** The clock runs on from there, online or off, and across restarts. */
  setClock(moment: string) {
    return this.set({ clockOffsetMs: Date.parse(moment) - Date.now() });
  }

  async advanceClock(milliseconds: number) {
    await this.set({ clockOffsetMs: (await this.state()).clockOffsetMs + milliseconds });
  }

  /** Waits for a round of sync, which fetches the server's changes and then sends the phone's. */
  async sync(begin: () => Promise<unknown> = () => this.set({})) {
    await this.pullAfter(begin);
    // Rounds never overlap, so the next one's pull shows that this one has ended.
    await this.pullAfter(() => this.set({}));
  }

  /** Waits only for the first half of a round. */
  async pullAfter(begin: () => Promise<unknown>) {
    const started = new Set<unknown>();
    const note = (request: unknown) => started.add(request);
    this.page.on('request', note);
    const lastPull = this.page.waitForResponse(
      async response =>
        started.has(response.request()) &&
        response.url().includes('/sync/pull?') &&
        !(await response.json()).more,
      { timeout: 60_000 },
    );
    await Promise.all([lastPull, begin()]);
    this.page.off('request', note);
  }

  /** Waits for the newest share of a file with that name. */
  async sharedFile(name: string | RegExp) {
    const isIt = ({ file }: Share) =>
      file && (typeof name === 'string' ? file.name === name : name.test(file.name));
    const find = async () => (await this.state()).shares.findLast(isIt);
    await expect.poll(find, { message: `a shared file named ${name}` }).toBeDefined();
    const share = (await find())!;
    const bytes = await this.page.evaluate(id => window.readSharedFile(id), share.id);
    return { ...share, bytes: Buffer.from(bytes) };
  }

  /** The file as pdf.js reads it: `text`, `links` and `pages`. */
  async sharedPdf(name: string | RegExp) {
    return readPdf((await this.sharedFile(name)).bytes);
  }

  /** With the app closed, the tap is the one that starts it: call `openApp` next. */
  tapNotification({ subject }: Pick<Notice, 'subject'>) {
    return this.set({ tapped: subject });
  }

  /** Taps the control that opens the photo library, and picks these files. */
  async pickPhotos(control: string | RegExp, ...photos: Buffer[]) {
    const [library] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(control)]);
    await library.setFiles(
      photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
  }

  /** In a date picker that is already open. */
  async pickDay(day: PlainDate) {
    await this.role('combobox', 'Year').selectOption(day.slice(0, 4));
    await this.role('combobox', 'Month').selectOption({ index: Number(day.slice(5, 7)) - 1 });
    await this.role('group').getByLabel(formatDay(day, 'long'), { exact: true }).click();
  }

  /** "HH:mm", in a time picker that is already open. */
  pickTime(time: string) {
    return this.fill('Hours and minutes', time);
  }

  expectSoundScreen() {
    return expectSoundScreen(this.page);
  }
}
