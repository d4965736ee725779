import {readFileSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const projectRoot = path.resolve(import.meta.dirname, '..');
const apiBaseUrl = process.env.API_URL ?? 'http://127.0.0.1:4000';

const WORKLET_PATTERN =
  /['"]worklet['"]|useAnimated\w+\(|react-native-(reanimated|gesture-handler)/;

/**
 * The plugin's default pattern, except for the bottom sheet (also when it is
 * pre-bundled). Without the worklets plugin, which Metro always runs, its
 * reactions subscribe only to their dependency arrays and miss a window resize.
 */
const UNTRANSFORMED_PATTERN =
  /\/node_modules\/(?!@?react-native|(\.vite\/deps\/)?@gorhom.bottom-sheet)/;

/** Babel is the slowest step, so it runs only on modules that can hold a worklet. */
function selectBabelOptions(moduleId: string): {plugins: string[]} {
  const source = readFileSync(moduleId.replace(/\?.*/, ''), 'utf8');
  return {
    plugins: WORKLET_PATTERN.test(source)
      ? ['react-native-worklets/plugin']
      : [],
  };
}

export default defineConfig({
  root: import.meta.dirname,
  publicDir: path.join(projectRoot, 'bundled-assets'),
  // The plugin recognizes pre-bundled dependencies by `node_modules/.vite`.
  cacheDir: path.join(projectRoot, '.cache/node_modules/.vite'),
  clearScreen: false,
  plugins: [rnw({exclude: UNTRANSFORMED_PATTERN, babel: selectBabelOptions})],
  define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiBaseUrl)},
  optimizeDeps: {entries: ['index.html']},
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  },
});
