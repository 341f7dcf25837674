import { test, type Page } from '@playwright/test';

import type { DeviceMetadata } from './playwright.config';
import { AppPage } from '../../e2e/AppPage';
import { openScreenState, SCREEN_STATES } from '../../e2e/screenStates';
import { colors } from '../../src/theme/colors';
import { MAX_SCALED_FONT_SIZE, PINNED_MAX_FONT_SCALE } from '../../src/theme/typography';

/** Approximates the system text size, with the limits that the app sets on a phone. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    (limits) => {
      const elements = document.querySelectorAll<HTMLElement>('div[dir], h1, span, input');
      const updates = [...elements]
        .filter((element) => !element.closest('[data-testid="unscaled-text"]'))
        .map((element) => {
          const style = getComputedStyle(element);
          const fontSize = parseFloat(style.fontSize);
          const isPinned = element.closest('[data-testid="pinned-region"]') !== null;
          const scale = Math.min(
            isPinned ? limits.pinnedScale : limits.fontScale,
            limits.maxFontSize / fontSize,
          );
          return {
            element,
            fontSize: `${fontSize * scale}px`,
            lineHeight: `${parseFloat(style.lineHeight) * scale}px`,
          };
        });
      for (const { element, ...style } of updates) Object.assign(element.style, style);
    },
    { fontScale, pinnedScale: PINNED_MAX_FONT_SCALE, maxFontSize: MAX_SCALED_FONT_SIZE },
  );
  await page.waitForTimeout(200);
}

/** Approximates an open keyboard, including the scroll that reveals the focused input. */
async function shortenViewport(page: Page, keyboardHeight: number): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width, height: height - keyboardHeight });
  await page.waitForTimeout(300);
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'nearest' }));
}

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page, context }, { project }) => {
    const { insets, fontScale, keyboardHeight } = project.metadata as DeviceMetadata;
    const client = await context.newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.setSystemTime(new Date('2027-01-08T21:41:00-08:00'));

    await openScreenState(new AppPage(page), state);
    // A browser ignores the selectionColor prop.
    await page.addStyleTag({ content: `::selection { background: ${colors.accentHairline}; }` });
    if (keyboardHeight) await shortenViewport(page, keyboardHeight);
    if (fontScale) await scaleText(page, fontScale);
    await page.screenshot({
      path: `output/screenshots/${project.name}/${state.name}.png`,
      caret: 'initial',
    });
  });
}
