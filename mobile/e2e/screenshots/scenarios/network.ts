import { openRace, signIn } from '../../support/steps';
import {
  failRequests,
  openTab,
  pressButtons,
  runSteps,
  setConditions,
  stallRequests,
  waitForText,
} from '../actions';
import type { Scenario, Step } from '../scenario';

const DATA_PATH_PATTERN = /^\/(?!auth\/|account$)/;
const RACE_PATH_PATTERN = /^\/races\/./;

/** Visits each screen that loads data, on a phone that has nothing cached. */
function buildUncachedScenario(
  stateName: string,
  beforeSignIn: Step,
  afterSignIn = runSteps(),
): Scenario {
  return {
    name: `every screen: ${stateName}`,
    isSignedOut: true,
    steps: {
      [`home-${stateName}`]: runSteps(
        beforeSignIn,
        (phone, { account }) => signIn(phone, account),
        waitForText('Quick Run'),
        afterSignIn,
      ),
      [`catalog-${stateName}`]: openTab('Races'),
      [`live-${stateName}`]: openTab('Live'),
      [`history-${stateName}`]: openTab('History'),
      [`badges-${stateName}`]: pressButtons('Badges'),
      [`you-${stateName}`]: runSteps(pressButtons('Back'), openTab('You')),
      [`coach-memory-${stateName}`]: pressButtons(/^Coach memory/),
      [`blocked-${stateName}`]: pressButtons('Back', /^Blocked supporters/),
    },
  };
}

export const NETWORK_SCENARIOS: Scenario[] = [
  buildUncachedScenario('loading', stallRequests(DATA_PATH_PATTERN)),
  buildUncachedScenario('error', failRequests(DATA_PATH_PATTERN)),
  buildUncachedScenario(
    'offline-uncached',
    failRequests(DATA_PATH_PATTERN),
    setConditions({ isOnline: false }),
  ),
  {
    name: 'race detail on a failing network',
    steps: {
      'race-detail-error': runSteps(failRequests(RACE_PATH_PATTERN), (phone) => openRace(phone)),
      'race-detail-not-found': runSteps(
        failRequests(RACE_PATH_PATTERN, 404),
        pressButtons('Retry'),
      ),
      'race-detail-loading': runSteps(
        stallRequests(RACE_PATH_PATTERN),
        pressButtons('Back'),
        (phone) => openRace(phone, 'Boston Marathon'),
      ),
    },
  },
];
