import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { PHONE_KEY, type PhoneState } from '../../../dev/browser/phoneState';
import { Phone } from './Phone';
import { appUrl } from './stack';

export interface PhoneOptions extends BrowserContextOptions {
  switches?: Partial<PhoneState>;
}

/** Chromium logs every refused or lost request, however well the app handles it. */
const HANDLED_BY_THE_APP = /^Failed to load resource: (net::ERR_|.* status of 4\d\d)/;

/** The phones of one journey, each with storage of its own, and the errors that they logged. */
export class Phones {
  private readonly contexts: BrowserContext[] = [];
  private readonly logged: string[] = [];
  private readonly allowed = [HANDLED_BY_THE_APP];

  constructor(private readonly browser: Browser) {}

  /** A phone on which the app has not been opened yet. */
  async unbox({ switches, ...options }: PhoneOptions = {}) {
    const state = { name: PHONE_KEY, value: JSON.stringify({ handleHidden: true, ...switches }) };
    const storageState = { cookies: [], origins: [{ origin: appUrl(), localStorage: [state] }] };
    const context = await this.browser.newContext({ ...options, storageState });
    this.contexts.push(context);
    context.on('weberror', thrown =>
      this.logged.push(thrown.error().stack || thrown.error().message),
    );
    context.on(
      'console',
      message => message.type() === 'error' && this.logged.push(message.text()),
    );
    return new Phone(await context.newPage());
  }

  /** A phone showing the app, with nobody signed in. */
  async open(options?: PhoneOptions) {
    const phone = await this.unbox(options);
    await phone.openApp();
    return phone;
  }

  allowError(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  get errors() {
    return this.logged.filter(error => !this.allowed.some(pattern => pattern.test(error)));
  }

  async close() {
    await Promise.all(this.contexts.map(context => context.close()));
  }
}
