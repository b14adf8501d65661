import {
  test as baseTest,
  expect,
  type BrowserContext,
  type ConsoleMessage,
} from '@playwright/test';

import { deleteAccount } from '../../api/sdk.gen';
import type { SignUpRequest } from '../../api/types.gen';
import type { SimulatorDefaults } from '../../dev/simulator/handle';
import { API_URL, createAccount, type Account } from './accounts';
import { Phone } from './phone';

const SIMULATOR_DEFAULTS: SimulatorDefaults = {
  apiUrl: API_URL,
  // The clock moves only when a test advances it, so results do not depend on the machine's speed.
  controls: { timeScale: 0, gps: 'exact', isOverlayVisible: false, isSoundOn: false },
};

interface Fixtures {
  /** Launches a fresh install of the app, signed in to `account` if one is given. */
  createPhone(account?: Account): Promise<Phone>;
  accountFields: Partial<SignUpRequest>;
  /** A new account, which uses kilometers unless `accountFields` says otherwise. */
  account: Account;
  /** Signed in to `account`, on Home. */
  phone: Phone;
}

/** React logs the errors that an error boundary catches. Chromium also logs each HTTP error. */
function isAppError(message: ConsoleMessage): boolean {
  return message.type() === 'error' && !message.text().startsWith('Failed to load resource');
}

export const test = baseTest.extend<Fixtures>({
  async createPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const accounts = new Set<Account>();
    const pageErrors: string[] = [];

    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (isAppError(message)) pageErrors.push(message.text());
      });
      await context.addInitScript((defaults) => {
        globalThis.milecallSimulatorDefaults = defaults;
      }, SIMULATOR_DEFAULTS);

      const phone = new Phone(await context.newPage());
      await phone.launchApp();
      if (account) {
        accounts.add(account);
        await phone.page.evaluate(
          ({ email, password }) => milecallSimulator.signIn(email, password),
          {
            email: account.email,
            password: account.password,
          },
        );
      }
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    // A runner left in a race would appear in the Squad of a later test.
    await Promise.all([...accounts].map(({ apiOptions }) => deleteAccount(apiOptions)));
    expect(pageErrors, 'errors in the page').toEqual([]);
  },

  accountFields: [{}, { option: true }],

  async account({ accountFields }, provide) {
    await provide(await createAccount(accountFields));
  },

  async phone({ createPhone, account }, provide) {
    await provide(await createPhone(account));
  },
});

export { expect };
