import type {Page} from '@playwright/test';
import {join} from 'node:path';
import {PreviewDriver} from '../PreviewDriver';
import {findControlFaults} from './findControlFaults';

export type Scenario = (session: ScreenshotSession) => Promise<void>;

const TRANSITION_DURATION_MS = 400;

export class ScreenshotSession extends PreviewDriver {
  constructor(
    page: Page,
    private readonly previewUrl: string,
    private readonly outputDirectory: string,
  ) {
    super(page);
  }

  async openFirstLaunch(): Promise<void> {
    await this.page.goto(this.previewUrl);
    await this.getControl('Start').waitFor();
  }

  async openEmptyLibrary(): Promise<void> {
    await this.openFirstLaunch();
    await this.pressControl('Start');
    await this.waitForText('No works yet');
  }

  async openSampleLibrary(): Promise<void> {
    await this.page.goto(`${this.previewUrl}&library=sample`);
    await this.waitForText('Harbor at Dusk');
  }

  async openWithFailingDatabase(): Promise<void> {
    await this.page.goto(`${this.previewUrl}&database=failing`);
    await this.getControl('Try again').waitFor();
  }

  /** Saves the `loading` and `error` states of the screen that `openScreen` opens, and then loads it. */
  async saveLoadStates(
    screenName: string,
    openScreen: () => Promise<void>,
  ): Promise<void> {
    const databaseReads = this.controls.getByLabel('Database reads');
    await databaseReads.selectOption('stalled');
    await openScreen();
    await this.saveScreenshot(screenName, 'loading');
    await databaseReads.selectOption('failing');
    await this.getControl('Try again').waitFor();
    await this.saveScreenshot(screenName, 'error');
    await databaseReads.selectOption('normal');
    await this.pressControl('Try again');
  }

  async openSampleWork(title = 'Harbor at Dusk'): Promise<void> {
    await this.openSampleLibrary();
    await this.pressControl(new RegExp(`^${title}`));
    await this.waitForText('Stages');
  }

  /** Writes `<screenName>-<stateName>-light.png` and its dark counterpart. */
  async saveScreenshot(
    screenName: string,
    stateName: string,
    onThemeChange?: () => Promise<void>,
  ): Promise<void> {
    const name = `${screenName}-${stateName}`;
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({colorScheme});
      await onThemeChange?.();
      await this.page.locator('#phone').screenshot({
        path: join(this.outputDirectory, `${name}-${colorScheme}.png`),
      });
    }
    for (const fault of await findControlFaults(this.screen)) {
      console.warn(`${name}: ${fault}`);
    }
  }
}
