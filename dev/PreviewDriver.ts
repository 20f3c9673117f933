import type {Locator, Page} from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'radio',
  'checkbox',
  'switch',
  'link',
] as const;

/** Operates the browser preview as a user does. Browser tests and screenshots share it. */
export class PreviewDriver {
  /** The screen in front. */
  readonly screen: Locator;
  /** The stand-ins' controls beside the phone frame. */
  readonly controls: Locator;

  constructor(readonly page: Page) {
    this.screen = page.locator('.screen:not([inert])');
    this.controls = page.locator('#controls');
  }

  /** A string must equal the control's accessible name. */
  getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map(role =>
      this.screen.getByRole(role, {name, exact: true}),
    ).reduce((union, locator) => union.or(locator));
  }

  async pressControl(name: string | RegExp): Promise<void> {
    await this.getControl(name).first().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.screen
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea'))
      .last()
      .fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.screen.getByText(text).first().waitFor();
  }

  async pressBackButton(): Promise<void> {
    await this.controls.getByText('Android back button').click();
  }

  async openSection(name: string): Promise<void> {
    await this.pressControl('Open menu');
    await this.pressControl(name);
  }

  /** Presses the control that opens a picker, and chooses `paths` in it. */
  async pickFiles(
    controlName: string | RegExp,
    paths: string[],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(controlName),
    ]);
    await fileChooser.setFiles(paths);
  }
}
