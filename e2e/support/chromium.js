import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's own.
const DISABLED_FEATURES = [
  // Each browser context would start a renderer for the address bar.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These contact other hosts.
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // This ignores input just after a navigation.
  'PaintHolding',
];

export const REGIONAL_OPTIONS = {
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export const createLaunchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES}`,
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
});
