// Builds the page that shows brochures. It is one classic script, because web views
// block modules and workers on file:// pages.
import path from 'node:path';
import {buildSync} from 'esbuild';

buildSync({
  absWorkingDir: path.join(__dirname, 'page'),
  entryPoints: ['index.html', 'viewer.ts'],
  outdir: path.join(__dirname, '../../bundled-assets/pdf-viewer'),
  loader: {'.html': 'copy'},
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['chrome90', 'safari15'],
  // pdf.js reads `import.meta` only under Node.js.
  logOverride: {'empty-import-meta': 'silent'},
});
