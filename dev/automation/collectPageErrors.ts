import type {Page} from '@playwright/test';

/** Returns an array that receives each uncaught exception and console error. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    // Chromium logs every failed request, including the ones that the app handles.
    const isFailedRequest = message
      .text()
      .startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) {
      errors.push(message.text());
    }
  });
  return errors;
}
