import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from './chromium';
import { BRAND_MARK_PATHS } from '../src/theme/brandMark';
import { colors } from '../src/theme/colors';

interface ImageSpec {
  readonly fileName: string;
  readonly size: number;
  /** The mark's diameter as a fraction of size. */
  readonly markScale: number;
  readonly background?: string;
  readonly isMonochrome?: boolean;
}

// An adaptive icon's safe zone is the central 61% of its size.
const IMAGE_SPECS: readonly ImageSpec[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    markScale: 0.78,
    background: `radial-gradient(circle at 50% 35%, ${colors.surfaceRaised}, ${colors.background})`,
  },
  { fileName: 'android-icon-foreground.png', size: 1024, markScale: 0.56 },
  { fileName: 'android-icon-monochrome.png', size: 1024, markScale: 0.5, isMonochrome: true },
  { fileName: 'splash.png', size: 512, markScale: 1 },
  { fileName: 'favicon.png', size: 48, markScale: 1 },
];

function formatMarkSvg({ isMonochrome = false }): string {
  const paths = BRAND_MARK_PATHS.map(({ d, fill, stroke, strokeWidth, strokeLinecap = 'butt' }) => {
    const paint = isMonochrome
      ? 'fill="none" stroke="#FFFFFF"'
      : `fill="${fill}" stroke="${stroke}"`;
    return `  <path d="${d}" ${paint} stroke-width="${strokeWidth}" stroke-linecap="${strokeLinecap}"/>\n`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">\n${paths.join('')}</svg>\n`;
}

async function generateBrandAssets(): Promise<void> {
  await writeFile('assets/mark.svg', formatMarkSvg({}));
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const spec of IMAGE_SPECS) {
    const page = await browser.newPage({ viewport: { width: spec.size, height: spec.size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${spec.background ?? 'none'}; }
        svg { width: ${spec.markScale * spec.size}px; }
      </style>
      ${formatMarkSvg(spec)}`);
    await page.screenshot({ path: `assets/${spec.fileName}`, omitBackground: !spec.background });
  }
  await browser.close();
}

void generateBrandAssets();
