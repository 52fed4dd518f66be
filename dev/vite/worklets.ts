import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { dependencies } from '../../package.json';

const MAY_HOLD_A_WORKLET = /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

async function compile(code: string, filename: string): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/**
 * Runs Reanimated's Babel plugin over the app and the bottom sheet, whose backdrop ignores taps
 * without it. Babel is the slowest part of a build, so its output is kept.
 */
export function worklets(cacheFolder: string): Plugin {
  mkdirSync(cacheFolder, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /node_modules\/(?!@gorhom\/bottom-sheet)/ },
        code: MAY_HOLD_A_WORKLET,
      },
      async handler(code, id) {
        const source = [dependencies['react-native-worklets'], id, code].join();
        const cached = join(cacheFolder, createHash('sha256').update(source).digest('hex'));
        if (!existsSync(cached)) writeFileSync(cached, await compile(code, id));
        return { code: readFileSync(cached, 'utf8'), map: null };
      },
    },
  };
}
