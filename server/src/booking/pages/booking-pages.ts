import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import Handlebars from 'handlebars';
import type { ErrorReply } from '../../../../shared/contract';
import { initialsOf } from '../../../../shared/text';
import { readTemplate } from '../../common/read-template';
import { sha256 } from '../../common/sha256';
import { SETTINGS, type Settings } from '../../settings/settings';
import type { Attempt } from '../form/submission';
import type { Shop } from '../shop';
import { ASSETS_VERSION } from './assets';
import { closedNotice, failureNotice } from './notices';
import { sectionsOf } from './questions';

/** A longer name is set in smaller type. */
const SHORT_NAME_LENGTH = 28;

const read = (name: string): string => readTemplate(join(__dirname, '..'), `${name}.hbs`);

const handlebars = Handlebars.create();
for (const name of ['page', 'icons', 'icon', 'question']) {
  handlebars.registerPartial(name, read(name));
}

// Indenting a partial would also indent the lines that a visitor typed.
const compile = (name: string): Handlebars.TemplateDelegate<object> =>
  handlebars.compile(read(name), { preventIndent: true });

const formPage = compile('form');
const thanksPage = compile('thanks');
const noticePage = compile('notice');

@Injectable()
export class BookingPages {
  private readonly root: URL;

  constructor(@Inject(SETTINGS) { PUBLIC_URL }: Settings) {
    this.root = new URL(`${PUBLIC_URL}/b`);
  }

  pathOf({ slug }: Shop): string {
    return `${this.root.pathname}/${slug}`;
  }

  /** `failure` is what stopped an attempt that had no errors of its own. */
  form(shop: Shop, attempt?: Attempt, failure?: ErrorReply): string {
    const sections = sectionsOf(shop, attempt);
    return formPage({
      ...this.frame(shop),
      sections,
      mistakes: sections.flatMap(({ questions }) => questions.filter(({ error }) => error)),
      failure: failure && failureNotice(failure),
      wasRefused: attempt !== undefined,
      hadPhotos: attempt?.hadPhotos,
    });
  }

  thanks(shop: Shop): string {
    return thanksPage(this.frame(shop));
  }

  closed(shop: Shop, { wasPosted = false } = {}): string {
    return noticePage({ ...this.frame(shop), ...closedNotice(wasPosted) });
  }

  failure(reply: ErrorReply): string {
    return noticePage({ ...this.frame(), ...failureNotice(reply) });
  }

  /** What templates/page.hbs needs. The name and logo are all that a business shows in public. */
  private frame(shop?: Shop): object {
    const { origin, pathname } = this.root;
    const site = { origin, assets: `${pathname}/assets`, version: ASSETS_VERSION };
    const name = shop?.business.name.trim();
    if (!shop || !name) return site;

    const path = this.pathOf(shop);
    const logo = shop.logoId && `${path}/logo?v=${sha256(shop.logoId).slice(0, 8)}`;
    const hasLongName = name.length > SHORT_NAME_LENGTH;
    return { ...site, shop: { name, hasLongName, initials: initialsOf(name), path, logo } };
  }
}
