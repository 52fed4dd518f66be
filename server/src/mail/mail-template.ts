import Handlebars from 'handlebars';
import { readTemplate } from '../common/read-template';
import type { MailBody } from './mail';

const handlebars = Handlebars.create();
handlebars.registerPartial('layout', readTemplate(__dirname, 'layout.html.hbs'));

/** Compiles a feature's `templates/<name>.html.hbs` and `templates/<name>.text.hbs`. */
export function mailTemplate<Values>(
  featureFolder: string,
  name: string,
): (values: Values) => MailBody {
  const html = handlebars.compile<Values>(readTemplate(featureFolder, `${name}.html.hbs`), {
    preventIndent: true,
  });
  const text = handlebars.compile<Values>(readTemplate(featureFolder, `${name}.text.hbs`), {
    noEscape: true,
  });
  return values => ({ html: html(values), text: text(values) });
}
