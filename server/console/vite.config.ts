import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/console/',
  cacheDir: '../.cache/console',
  plugins: [react()],
  build: {
    // The content security policy allows no inline fonts.
    assetsInlineLimit: 0,
    // Only editors load react-admin and the rich text editor.
    chunkSizeWarningLimit: 2_000,
  },
  server: {
    port: Number(process.env.CONSOLE_PORT ?? 5174),
    strictPort: true,
    proxy: {
      '^/(?!console|$)': process.env.API_URL ?? 'http://127.0.0.1:4000',
    },
  },
});
