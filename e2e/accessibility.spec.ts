import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { AppPage } from './AppPage';
import { openScreenState, SCREEN_STATES } from './screenStates';
import { DEMO_SERVER } from '../scripts/servers';

test.use({ baseURL: DEMO_SERVER.url, contextOptions: { reducedMotion: 'reduce' } });

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTouchTargets(page: Page) {
  return page
    .locator('button, [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel }) => `touch target below 44 points: ${ariaLabel}`),
    );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await openScreenState(new AppPage(page), state);
    expect([
      ...(await listSeriousViolations(page)),
      ...(await listSmallTouchTargets(page)),
    ]).toEqual([]);
  });
}
