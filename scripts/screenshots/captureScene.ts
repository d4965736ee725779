import type {BrowserContext, ViewportSize} from '@playwright/test';
import type {TFunction} from 'i18next';
import {collectPageErrors} from '../../dev/automation/collectPageErrors';
import {createAppDriver} from '../../dev/automation/createAppDriver';
import {enlargeText} from './enlargeText';
import type {Scene} from './Scene';
import {trackNetworkActivity} from './trackNetworkActivity';

export interface CaptureSession {
  /** Shared by the scenes, so that Chromium caches the app's modules. */
  browserContext: BrowserContext;
  apiUrl: string;
  previewUrl: string;
  textScale: number;
  t: TFunction;
}

const SAFE_AREA_INSETS = {top: 44, bottom: 20};

/** Writes the images even when `scene` fails, and returns the errors. */
export async function captureScene(
  {browserContext, apiUrl, previewUrl, textScale, t}: CaptureSession,
  scene: Scene,
  captures: {viewport: ViewportSize; imagePath: string}[],
): Promise<string[]> {
  const page = await browserContext.newPage();
  const errors = collectPageErrors(page);
  const networkActivity = trackNetworkActivity(page);

  const devTools = await browserContext.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await devTools.send('Storage.clearDataForOrigin', {
    origin: previewUrl,
    storageTypes: 'local_storage,indexeddb,cache_storage',
  });
  await browserContext.clearPermissions();

  await scene({page, app: createAppDriver(page, apiUrl), t}).catch(
    (error: Error) => errors.push(error.message),
  );
  for (const {viewport, imagePath} of captures) {
    await page.setViewportSize(viewport);
    await networkActivity.waitUntilIdle();
    if (textScale !== 1) {
      await page.evaluate(enlargeText, textScale);
      await networkActivity.waitUntilIdle();
    }
    await page.screenshot({path: imagePath});
  }
  await page.close();
  return errors;
}
