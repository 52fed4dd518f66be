import { resolve } from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig, type ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { API_PATH, CONTROLS_PATH, INBOX_PATH } from './addresses';
import { worklets } from './vite/worklets';

/** Declared up front, because Vite reloads the page whenever it meets a new one. */
const PREBUNDLED = [
  '@cantoo/fontkit',
  '@cantoo/pdf-lib',
  '@gorhom/bottom-sheet',
  '@hookform/resolvers/zod',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@tanstack/react-query',
  'clsx',
  'decimal.js',
  'expo-image',
  'fast-deep-equal',
  'idb-keyval',
  'libphonenumber-js',
  'nativewind',
  'papaparse',
  'pdfjs-dist/legacy/build/pdf.mjs',
  'pluralize',
  'react-dom/client',
  'react-hook-form',
  'react-native',
  'react-native-gesture-handler',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-redux',
  'uuid',
  'zod',
];
/** Imported one file at a time, and served as they are. */
const UNBUNDLED = ['date-fns', 'lucide-react-native'];

const forward = (prefix: string, target?: string): Record<string, ProxyOptions> => ({
  [`${prefix}/`]: { target, changeOrigin: true, rewrite: path => path.slice(prefix.length) },
});

const compileWorklets = worklets(resolve('.cache/worklets'));

export default defineConfig({
  root: 'dev/browser',
  // Plugins leave the prebundled libraries alone only if their path says node_modules.
  cacheDir: resolve('.cache/node_modules/vite'),
  logLevel: 'warn',
  plugins: [compileWorklets, rnw({ jsxImportSource: 'nativewind' })],
  css: { postcss: { plugins: [tailwind('dev/tailwind.config.js')] } },
  optimizeDeps: {
    include: PREBUNDLED,
    exclude: UNBUNDLED,
    rolldownOptions: { plugins: [compileWorklets] },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      ...forward(API_PATH, process.env.SERVER_URL),
      ...forward(INBOX_PATH, process.env.INBOX_URL),
      ...forward(CONTROLS_PATH, process.env.CONTROLS_URL),
    },
  },
  // Vite would otherwise compress the whole app again for every phone that opens it.
  preview: { headers: { 'Content-Encoding': 'identity' } },
  build: {
    outDir: resolve('.cache/browser'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // One file, so that code loaded on demand is there when the browser is offline, as on a phone.
    rolldownOptions: { output: { codeSplitting: false } },
  },
});
