import path from 'node:path';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const projectRoot = path.resolve(import.meta.dirname, '..');
const apiBaseUrl = process.env.API_URL ?? 'http://127.0.0.1:4000';

export default defineConfig({
  root: import.meta.dirname,
  publicDir: path.join(projectRoot, 'bundled-assets'),
  // The plugin recognizes pre-bundled dependencies by `node_modules/.vite`.
  cacheDir: path.join(projectRoot, '.cache/node_modules/.vite'),
  clearScreen: false,
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiBaseUrl)},
  optimizeDeps: {entries: ['index.html']},
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  },
});
