import type { Locator, Page } from '@playwright/test';

import type { DeviceConditions, DeviceState } from '../../dev/fakes/device';
import type { SimulatorControls } from '../../dev/simulator/controls';
import type { RunSnapshot } from '../../stores/runStore';

type Role = Parameters<Page['getByRole']>[0];
export type Name = string | RegExp;
export type TabName = 'Home' | 'Races' | 'Live' | 'History' | 'You';

/** Inactive tabs stay rendered behind the active one, marked with aria-hidden. */
const ON_SCREEN_SELECTOR = ':visible:not([aria-hidden="true"] *)';

/** The app in one browser context, and the simulated hardware under it. */
export class Phone {
  constructor(readonly page: Page) {}

  getByRole(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(ON_SCREEN_SELECTOR));
  }

  getByLabel(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator(ON_SCREEN_SELECTOR));
  }

  pressButton(name: Name): Promise<void> {
    return this.getByRole('button', name).click();
  }

  /** Keeps the button pressed until `result` is visible. */
  async holdButton(name: Name, result: Locator): Promise<void> {
    await this.getByRole('button', name).hover();
    await this.page.mouse.down();
    await result.waitFor();
    await this.page.mouse.up();
  }

  fillField(name: Name, text: string): Promise<void> {
    return this.getByLabel(name).and(this.page.locator('input, textarea')).fill(text);
  }

  openTab(name: TabName): Promise<void> {
    return this.getByRole('tab', name).click();
  }

  /** Force-quits the app if it is running. A `linkPath` acts as a deep link. */
  async launchApp(linkPath = '/'): Promise<void> {
    await this.page.goto(linkPath);
    await this.page.waitForFunction(() => 'milecallSimulator' in globalThis);
  }

  setControls(controls: Partial<SimulatorControls>): Promise<void> {
    return this.page.evaluate((value) => milecallSimulator.setControls(value), controls);
  }

  setConditions(conditions: Partial<DeviceConditions>): Promise<void> {
    return this.page.evaluate((value) => milecallSimulator.setConditions(value), conditions);
  }

  advanceSeconds(durationSec: number): Promise<void> {
    return this.page.evaluate((value) => milecallSimulator.advanceSeconds(value), durationSec);
  }

  advanceToDistance(distM: number): Promise<void> {
    return this.page.evaluate((value) => milecallSimulator.advanceToDistance(value), distM);
  }

  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => milecallSimulator.getDevice());
  }

  /** The lines that match `pattern` among those spoken since the app was launched. */
  async getSpokenTexts(pattern = /./): Promise<string[]> {
    const { spokenLines } = await this.getDevice();
    return spokenLines.map(({ text }) => text).filter((text) => pattern.test(text));
  }

  getRun(): Promise<Pick<RunSnapshot, 'id' | 'progress'>> {
    return this.page.evaluate(() => {
      const run = milecallSimulator.getRun();
      if (!run) throw new Error('The app has no current run');
      return { id: run.id, progress: run.progress };
    });
  }
}
