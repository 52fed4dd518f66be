import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

function* filesIn(path: string): Generator<string> {
  if (statSync(path).isDirectory()) {
    for (const name of readdirSync(path).sort()) yield* filesIn(join(path, name));
  } else if (!/\.(test|spec)\.tsx?$/.test(path)) {
    yield path;
  }
}

/** Changes whenever a source file under one of these paths does. */
export function fingerprint(paths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) {
    for (const file of filesIn(path)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export const fileHolds = (file: string, text: string): boolean =>
  existsSync(file) && readFileSync(file, 'utf8') === text;
