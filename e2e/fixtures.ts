import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

export const EIGHT_NAMES = ['Ana', 'Ben', 'Chloe', 'Dev', 'Elif', 'Farid', 'Grace', 'Hugo'];

/** Provides the production export on a fresh install, and fails the test on any console error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.goto('/');
    await expect(page.getByText('No games yet')).toBeVisible();
    await runTest(new AppPage(page));
    expect(errors).toEqual([]);
  },
});
