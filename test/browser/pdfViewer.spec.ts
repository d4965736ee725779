import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, type Page} from '@playwright/test';
import {test} from './support/test';

const VIEWER_URL = pathToFileURL(
  path.join(__dirname, '../../bundled-assets/pdf-viewer/index.html'),
).href;

/** Does what the app's web view does, and returns the page's first answer. */
async function showDocument(page: Page, pdf: Buffer) {
  await page.goto(VIEWER_URL);
  return page.evaluate(
    data =>
      new Promise(postMessage => {
        Object.assign(window, {ReactNativeWebView: {postMessage}});
        window.dispatchEvent(new MessageEvent('message', {data}));
      }),
    pdf.toString('base64'),
  );
}

async function fetchBrochure(page: Page, app) {
  const {items} = await app.fetchJson('/models?status=launched');
  const {brochureUrl} = await app.fetchJson(`/models/${items[0].id}`);
  return (await page.request.get(process.env.API_URL + brochureUrl)).body();
}

function countColours(canvas: HTMLCanvasElement) {
  const {data} = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  return new Set(new Uint32Array(data.buffer)).size;
}

test('renders a brochure from a file URL', async ({page, app}) => {
  const status = await showDocument(page, await fetchBrochure(page, app));

  expect(status).toBe('rendered');
  await expect
    .poll(() => page.locator('canvas').first().evaluate(countColours))
    .toBeGreaterThan(1000);
});

test('holds a canvas only for pages near the viewport', async ({page, app}) => {
  await page.setViewportSize({width: 800, height: 300});
  await showDocument(page, await fetchBrochure(page, app));
  const sections = page.locator('section');

  await sections
    .last()
    .evaluate(section => section.scrollIntoView({block: 'end'}));

  await expect(sections.last().locator('canvas')).toBeVisible();
  await expect(sections.first().locator('canvas')).toHaveCount(0);
});

test('reports a file that is not a PDF', async ({page}) => {
  expect(await showDocument(page, Buffer.from('Not a PDF'))).toBe('failed');
});
