import { expect, type Locator, type Page } from '@playwright/test';

/** Drives the app as a user does, and counts the taps. */
export class AppPage {
  tapCount = 0;

  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds an element that is announced as one phrase, such as "Total pot $50.00". */
  getGroup(name: string | RegExp): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  getToast(): Locator {
    return this.page.getByTestId('toast').last();
  }

  async tapElement(locator: Locator): Promise<void> {
    this.tapCount += 1;
    await this.waitUntilInteractive();
    await locator.tap();
  }

  async waitUntilInteractive(): Promise<void> {
    await this.page.waitForFunction(() => !document.querySelector('[data-testid="touch-blocker"]'));
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(name).first());
  }

  /** Taps a button that closes the open sheet, and waits until the sheet is gone. */
  async submitSheet(name: string): Promise<void> {
    await this.tapButton(name);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async selectView(name: string): Promise<void> {
    await this.tapElement(this.page.getByRole('tab', { name }));
  }

  /** Types without a tap, so the field must already have focus. */
  async typeText(fieldName: string, text: string): Promise<void> {
    await expect(this.getField(fieldName)).toBeFocused();
    await this.page.keyboard.type(text);
  }

  async startSession(): Promise<void> {
    await this.tapButton('New session');
    await this.tapElement(this.page.getByRole('radio', { name: '$50' }));
    await this.tapButton('Start session');
  }

  async addPlayers(names: readonly string[]): Promise<void> {
    await this.tapButton('Add player');
    for (const name of names) {
      await this.typeText('Name', `${name}\n`);
      await expect(this.getField('Name')).toBeEmpty();
    }
    await this.submitSheet('Done');
  }

  async saveRebuy(name: string, amountText: string): Promise<void> {
    await this.tapButton(`Rebuy ${name}`);
    await this.typeText('Amount', amountText);
    await this.submitSheet('Save rebuy');
  }

  async typeFinalStacks(textByPlayerName: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textByPlayerName)) {
      await this.typeText(`Final count for ${name}`, `${text}\n`);
    }
  }

  /** Drags one finger from the center of locator by deltaX and deltaY. */
  async swipeElement(locator: Locator, deltaX: number, deltaY: number): Promise<void> {
    await locator.tap({ trial: true });
    const box = await locator.evaluate(
      (element) => element.getBoundingClientRect().toJSON() as DOMRect,
    );
    const client = await this.page.context().newCDPSession(this.page);
    const stepCount = 10;
    for (let step = 0; step <= stepCount; step++) {
      const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
      const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
      await client.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    // Releasing while in motion starts a fling, during which Chromium discards the next tap.
    await this.page.waitForTimeout(200);
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Scrolls the topmost visible scroll view by deltaY. */
  async scrollContent(deltaY: number): Promise<void> {
    await this.page.evaluate((top) => {
      const scrollViews = [...document.querySelectorAll('div')].filter(
        (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
      );
      const scrollView = scrollViews.at(-1);
      if (scrollView) scrollView.scrollTop += top;
    }, deltaY);
  }
}
