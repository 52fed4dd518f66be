import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readTemplate = (featureFolder: string, file: string): string =>
  readFileSync(join(featureFolder, 'templates', file), 'utf8');
