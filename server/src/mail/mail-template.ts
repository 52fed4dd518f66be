import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Handlebars from 'handlebars';
import type { MailBody } from './mail';

const read = (featureFolder: string, file: string): string =>
  readFileSync(join(featureFolder, 'templates', file), 'utf8');

const handlebars = Handlebars.create();
handlebars.registerPartial('layout', read(__dirname, 'layout.html.hbs'));

/** Compiles a feature's `templates/<name>.html.hbs` and `templates/<name>.text.hbs`. */
export function mailTemplate<Values>(
  featureFolder: string,
  name: string,
): (values: Values) => MailBody {
  const html = handlebars.compile<Values>(read(featureFolder, `${name}.html.hbs`), {
    preventIndent: true,
  });
  const text = handlebars.compile<Values>(read(featureFolder, `${name}.text.hbs`), {
    noEscape: true,
  });
  return values => ({ html: html(values), text: text(values) });
}
