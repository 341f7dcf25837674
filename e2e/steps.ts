import type { AppPage } from './AppPage';

export type Step = (app: AppPage) => Promise<unknown>;

export const tapButton =
  (name: string | RegExp): Step =>
  (app) =>
    app.tapButton(name);

export const submitSheet =
  (name: string): Step =>
  (app) =>
    app.submitSheet(name);

export const selectView =
  (name: string): Step =>
  (app) =>
    app.selectView(name);

export const fillField =
  (name: string, text: string): Step =>
  (app) =>
    app.getField(name).fill(text);

export const scrollContent =
  (deltaY: number): Step =>
  async (app) => {
    await waitForAnimations(app);
    await app.scrollContent(deltaY);
  };

/** Longer than any transition, including a toast's entrance. */
export async function waitForAnimations(app: AppPage): Promise<void> {
  await app.page.waitForTimeout(600);
}
