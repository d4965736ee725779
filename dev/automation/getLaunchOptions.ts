import type {LaunchOptions} from '@playwright/test';
import which from 'which';

/** Launches the installed Chromium, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', {nothrow: true});
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
    );
  }
  // Otherwise each page also starts a renderer for the address bar's popup.
  return {
    executablePath,
    args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
  };
}
