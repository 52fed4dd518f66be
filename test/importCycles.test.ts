import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const NOT_OURS = /^(\.|(node_modules|dist|ios|android|vendor)$)/;
const EXTENSION = /\.[jt]sx?$/;
const RELATIVE_IMPORT = /(?<=(?:from |import[ (])')\.[^']+/g;

const sourcesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) return NOT_OURS.test(entry.name) ? [] : sourcesIn(path);
    return EXTENSION.test(path) ? [path] : [];
  });

const importsOf = (file: string) =>
  (readFileSync(file, 'utf8').match(RELATIVE_IMPORT) ?? []).map(path => join(dirname(file), path));

function cyclesIn(imports: Record<string, string[]>) {
  const cycles: string[] = [];
  const seen = new Set<string>();
  function follow(file: string, trail: string[]) {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' > '));
    if (seen.has(file)) return;
    seen.add(file);
    imports[file]?.forEach(next => follow(next, [...trail, file]));
  }
  Object.keys(imports).forEach(file => follow(file, []));
  return cycles;
}

test('no file imports itself by way of others, even for a type', () => {
  const imports = Object.fromEntries(
    sourcesIn('.').map(file => [file.replace(EXTENSION, ''), importsOf(file)]),
  );
  expect(cyclesIn(imports)).toEqual([]);
  expect(cyclesIn({ ...imports, [join('shared', 'limits')]: ['App'] })).not.toEqual([]);
});
