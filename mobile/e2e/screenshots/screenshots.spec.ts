import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page, Request } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { isStalled } from './actions';
import type { Scenario } from './scenario';
import { ACCOUNT_SCENARIOS } from './scenarios/account';
import { CATALOG_RACE_SCENARIOS } from './scenarios/catalogRaces';
import { HISTORY_SCENARIOS } from './scenarios/history';
import { LIVE_SCENARIOS } from './scenarios/live';
import { NETWORK_SCENARIOS } from './scenarios/network';
import { RACE_SCENARIOS } from './scenarios/races';
import { RUN_SCENARIOS } from './scenarios/runs';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const STABILITY_INTERVAL_MS = 250;

const DEVICES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

type Device = (typeof DEVICES)[number];

const SCENARIOS = [
  ...ACCOUNT_SCENARIOS,
  ...RACE_SCENARIOS,
  ...CATALOG_RACE_SCENARIOS,
  ...RUN_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...LIVE_SCENARIOS,
  ...NETWORK_SCENARIOS,
];

/** The app reads the insets at launch. */
async function applySafeAreaInsets(phone: Phone, insets: Device['insets']): Promise<void> {
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await phone.launchApp();
}

function trackPendingRequests(page: Page): () => Request[] {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return () => [...requests].filter((request) => !isStalled(request));
}

/** Returns the screen once no request or toast remains and two consecutive captures are equal. */
async function captureStableScreen(
  page: Page,
  getPendingRequests: () => Request[],
): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  async function isStable(): Promise<boolean> {
    const previousImage = image;
    if (getPendingRequests().length > 0) return false;
    if (await page.getByTestId('toast').isVisible()) return false;
    image = await page.screenshot({ animations: 'disabled' });
    return image.equals(previousImage);
  }
  await expect.poll(isStable, { intervals: [STABILITY_INTERVAL_MS] }).toBe(true);
  return image;
}

function defineScenarioTest({ viewport, insets }: Device, scenario: Scenario): void {
  const deviceName = `${viewport.width}x${viewport.height}`;
  test.skip(
    Boolean(scenario.needsGeodata) && !process.env.GEODATA_DIRECTORY,
    'GEODATA_DIRECTORY is not set',
  );
  test.use({ viewport, accountFields: { units: 'mi', ...scenario.accountFields } });

  test(`${deviceName} ${scenario.name}`, async ({ account, createPhone }) => {
    const directory = path.join(OUTPUT_DIRECTORY, deviceName);
    await mkdir(directory, { recursive: true });
    const phone = await createPhone(scenario.isSignedOut ? undefined : account);
    const getPendingRequests = trackPendingRequests(phone.page);
    await applySafeAreaInsets(phone, insets);

    let otherPhone: Phone | undefined;
    async function getOtherPhone(): Promise<Phone> {
      otherPhone ??= await createPhone(await createAccount(scenario.otherAccountFields));
      return otherPhone;
    }

    for (const [imageName, runStep] of Object.entries(scenario.steps)) {
      await test.step(imageName, async () => {
        await runStep(phone, { account, getOtherPhone });
        // A phone has no hover state.
        await phone.page.mouse.move(0, 0);
        const image = await captureStableScreen(phone.page, getPendingRequests);
        await writeFile(path.join(directory, `${imageName}.png`), image);
      });
    }
  });
}

for (const device of DEVICES) {
  for (const scenario of SCENARIOS) test.describe(() => defineScenarioTest(device, scenario));
}
