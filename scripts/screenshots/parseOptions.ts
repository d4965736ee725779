import {parseArgs} from 'node:util';
import type {ViewportSize} from '@playwright/test';

export interface ScreenshotOptions {
  /** A scene is captured when its `area/name` contains one of these. */
  filters: string[];
  sizes: ViewportSize[];
  scale: number;
  textScale: number;
  language: 'en' | 'hi';
  apiUrl?: string;
  previewUrl?: string;
}

export function parseOptions(): ScreenshotOptions {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      sizes: {type: 'string', default: '390x844,360x740,1280x800,600x960'},
      scale: {type: 'string', default: '1'},
      'text-scale': {type: 'string', default: '1'},
      language: {type: 'string', default: 'en'},
      'api-url': {type: 'string'},
      'preview-url': {type: 'string'},
    },
  });
  const {language, 'api-url': apiUrl, 'preview-url': previewUrl} = values;
  if (language !== 'en' && language !== 'hi') {
    throw new Error(`--language must be en or hi, got "${language}".`);
  }
  if (previewUrl && !apiUrl) {
    throw new Error('--preview-url requires the --api-url that it calls.');
  }
  return {
    filters: positionals,
    sizes: values.sizes.split(',').map(parseSize),
    scale: Number(values.scale),
    textScale: Number(values['text-scale']),
    language,
    apiUrl: apiUrl && new URL(apiUrl).origin,
    previewUrl: previewUrl && new URL(previewUrl).origin,
  };
}

function parseSize(size: string): ViewportSize {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (!match) {
    throw new Error(`--sizes takes values such as 390x844, got "${size}".`);
  }
  return {width: Number(match[1]), height: Number(match[2])};
}
