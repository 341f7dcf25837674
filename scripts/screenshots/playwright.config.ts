import { defineConfig, type Project } from '@playwright/test';

import { BROWSER_OPTIONS } from '../chromium';
import { DEMO_SERVER } from '../servers';

const FORM_STATES = / form-/;
const MAIN_STATES =
  / (home|players-demo|standings-demo|activity-demo|form-rebuy|form-end|tally-balanced)$/;

export interface DeviceMetadata {
  readonly insets: { top: number; bottom: number };
  readonly fontScale?: number;
  readonly keyboardHeight?: number;
}

function defineDevice(
  name: string,
  width: number,
  height: number,
  metadata: DeviceMetadata,
  grep?: RegExp,
): Project {
  return { name, metadata, grep, use: { viewport: { width, height } } };
}

export default defineConfig({
  outputDir: '../../output/screenshot-results',
  fullyParallel: true,
  workers: '100%',
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, baseURL: DEMO_SERVER.url, deviceScaleFactor: 2 },
  webServer: { ...DEMO_SERVER, cwd: '../..' },
  projects: [
    defineDevice('320', 320, 568, { insets: { top: 20, bottom: 0 } }),
    defineDevice('390', 390, 844, { insets: { top: 47, bottom: 34 } }),
    defineDevice('430', 430, 932, { insets: { top: 59, bottom: 34 } }),
    defineDevice('tablet', 820, 1180, { insets: { top: 24, bottom: 20 } }, MAIN_STATES),
    defineDevice(
      '320-keyboard',
      320,
      568,
      { insets: { top: 20, bottom: 0 }, keyboardHeight: 300 },
      FORM_STATES,
    ),
    defineDevice(
      '390-keyboard',
      390,
      844,
      { insets: { top: 47, bottom: 0 }, keyboardHeight: 300 },
      FORM_STATES,
    ),
    defineDevice(
      '320-large-text',
      320,
      568,
      { insets: { top: 20, bottom: 0 }, fontScale: 2 },
      MAIN_STATES,
    ),
    defineDevice('390-large-text', 390, 844, { insets: { top: 47, bottom: 34 }, fontScale: 2 }),
  ],
});
