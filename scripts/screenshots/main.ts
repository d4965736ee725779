import path from 'node:path';
import {chromium, type ViewportSize} from '@playwright/test';
import {getLaunchOptions} from '../../dev/automation/getLaunchOptions';
import type {RunningServer} from '../../dev/runner/RunningServer';
import {startApiServer} from '../../dev/runner/startApiServer';
import {startScratchPreview} from '../../dev/runner/startScratchPreview';
import {createI18n} from '../../src/localization/createI18n';
import {sizes} from '../../src/theme/metrics';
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
      options.previewUrl ??
      trackServer(await startScratchPreview(apiUrl, 'production'));
    const {language, textScale} = options;

    for (const viewports of groupByLayout(options.sizes)) {
      const browserContext = await browser.newContext({
        baseURL: previewUrl,
        viewport: viewports[0],
        deviceScaleFactor: options.scale,
        locale: `${language}-IN`,
        timezoneId: 'Asia/Kolkata',
        reducedMotion: 'reduce',
      });
      browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const session = {
        browserContext,
        apiUrl,
        previewUrl,
        textScale,
        t: createI18n(language).t,
      };
      for (const area of areas) {
        await captureArea(session, area, viewports, language);
      }
      await browserContext.close();
    }
  } finally {
    await browser.close();
    await Promise.all(startedServers.map(server => server.stop()));
  }
}

/** A scene plays once for all phones and once for all tablets; the window is then resized. */
function groupByLayout(viewports: ViewportSize[]): ViewportSize[][] {
  const phones = viewports.filter(({width}) => width < sizes.twoPaneMinWidth);
  const tablets = viewports.filter(viewport => !phones.includes(viewport));
  return [phones, tablets].filter(group => group.length > 0);
}

async function captureArea(
  session: CaptureSession,
  area: Area,
  viewports: ViewportSize[],
  language: string,
): Promise<void> {
  const getDirectory = ({width, height}: ViewportSize) =>
    path.join(outputDirectory, `${language}-${width}x${height}`, area.name);
  const getImagePath = (viewport: ViewportSize, sceneName: string) =>
    path.join(getDirectory(viewport), `${sceneName}.png`);

  for (const [sceneName, scene] of area.scenes) {
    const captures = viewports.map(viewport => ({
      viewport,
      imagePath: getImagePath(viewport, sceneName),
    }));
    for (const error of new Set(await captureScene(session, scene, captures))) {
      console.error(`Error in ${area.name}/${sceneName}: ${error}`);
      process.exitCode = 1;
    }
  }
  for (const viewport of viewports) {
    const imagePaths = area.scenes.map(([sceneName]) =>
      getImagePath(viewport, sceneName),
    );
    const sheetPaths = await writeContactSheets(
      imagePaths,
      viewport,
      getDirectory(viewport),
    );
    console.log(sheetPaths.join('\n'));
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
