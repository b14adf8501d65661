import type { SignUpRequest } from '../../api/types.gen';
import type { Account } from '../support/accounts';
import type { Phone } from '../support/phone';

interface StepContext {
  account: Account;
  /** A second phone with an account of its own, launched on first use and never captured. */
  getOtherPhone(): Promise<Phone>;
}

export type Step = (phone: Phone, context: StepContext) => Promise<unknown>;

export interface Scenario {
  name: string;
  accountFields?: Partial<SignUpRequest>;
  otherAccountFields?: Partial<SignUpRequest>;
  isSignedOut?: boolean;
  /** Skips the scenario unless GEODATA_DIRECTORY is set. */
  needsGeodata?: boolean;
  /** Run in order on one phone. After each step, the screen is saved under the step's key. */
  steps: Record<string, Step>;
}
