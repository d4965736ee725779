import path from 'node:path';
import {chromium, type ViewportSize} from '@playwright/test';
import {getLaunchOptions} from '../../dev/automation/getLaunchOptions';
import type {RunningServer} from '../../dev/runner/RunningServer';
import {startApiServer} from '../../dev/runner/startApiServer';
import {startScratchPreview} from '../../dev/runner/startScratchPreview';
import {createI18n} from '../../src/localization/createI18n';
import {captureScene, type CaptureSession} from './captureScene';
import {loadAreas, type Area} from './loadAreas';
import {parseOptions} from './parseOptions';
import {writeContactSheets} from './writeContactSheets';

const outputDirectory = path.resolve(__dirname, '../../screenshots');
const ACTION_TIMEOUT_MS = 15_000;

async function captureScreenshots(): Promise<void> {
  const options = parseOptions();
  const areas = loadAreas(options.filters);
  const browser = await chromium.launch(getLaunchOptions());
  const startedServers: RunningServer[] = [];
  const trackServer = (server: RunningServer) => {
    startedServers.push(server);
    return server.url;
  };

  try {
    const apiUrl =
      options.apiUrl ?? trackServer(await startApiServer({isScratch: true}));
    const previewUrl =
      options.previewUrl ?? trackServer(await startScratchPreview(apiUrl));
    const {t} = createI18n(options.language);

    for (const size of options.sizes) {
      const browserContext = await browser.newContext({
        baseURL: previewUrl,
        viewport: size,
        deviceScaleFactor: options.scale,
        locale: `${options.language}-IN`,
        timezoneId: 'Asia/Kolkata',
      });
      browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const session = {browserContext, apiUrl, previewUrl, t};
      const sizeDirectory = path.join(
        outputDirectory,
        `${options.language}-${size.width}x${size.height}`,
      );
      for (const area of areas) {
        const areaDirectory = path.join(sizeDirectory, area.name);
        await captureArea(session, area, size, areaDirectory);
      }
      await browserContext.close();
    }
  } finally {
    await browser.close();
    await Promise.all(startedServers.map(server => server.stop()));
  }
}

async function captureArea(
  session: CaptureSession,
  area: Area,
  size: ViewportSize,
  areaDirectory: string,
): Promise<void> {
  const imagePaths: string[] = [];
  for (const [sceneName, scene] of area.scenes) {
    const imagePath = path.join(areaDirectory, `${sceneName}.png`);
    const errors = await captureScene(session, scene, imagePath);
    imagePaths.push(imagePath);
    for (const error of new Set(errors)) {
      console.error(`Error in ${area.name}/${sceneName}: ${error}`);
      process.exitCode = 1;
    }
  }
  const sheetPaths = await writeContactSheets(imagePaths, size, areaDirectory);
  console.log(sheetPaths.join('\n'));
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
