import { DEMO_10K } from '../../support/demoRaces';
import { openRaceSetup, runToFinishLine, setGoal, startRace } from '../../support/steps';
import {
  failRequests,
  fillSheetField,
  openTab,
  pressButtons,
  runSteps,
  scrollToText,
  setConditions,
  stallRequests,
} from '../actions';
import { LONG_RACE_NAME, uploadTrainingRuns } from '../sampleData';
import type { Scenario, Step } from '../scenario';

/** Slower on the demo 10K's two climbs and faster on its descent. */
const RACE_SEGMENTS = [
  { endDistM: 3000, paceSecPerKm: 300, heartRateBpm: 152 },
  { endDistM: 3800, paceSecPerKm: 342, heartRateBpm: 171 },
  { endDistM: 5400, paceSecPerKm: 280, heartRateBpm: 156 },
  { endDistM: 8200, paceSecPerKm: 292, heartRateBpm: 162 },
  { endDistM: 8650, paceSecPerKm: 320, heartRateBpm: 172 },
  { endDistM: 9900, paceSecPerKm: 275, heartRateBpm: 176 },
];

const completeRace: Step = async (phone) => {
  await phone.pressButton(new RegExp(DEMO_10K.name));
  await phone.pressButton('Set up race');
  await startRace(phone);
  for (const { endDistM, ...controls } of RACE_SEGMENTS) {
    await phone.setControls(controls);
    await phone.advanceToDistance(endDistM);
  }
  await runToFinishLine(phone);
};

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: 'account with runs',
    steps: {
      home: runSteps(
        (_phone, { account }) => uploadTrainingRuns(account),
        (phone) => phone.launchApp(),
        (phone) => openRaceSetup(phone),
        (phone) => setGoal(phone, '50:00'),
        pressButtons('Back', 'Back'),
        openTab('Home'),
      ),
      'summary-10k': completeRace,
      'summary-charts': scrollToText('Splits'),
      'summary-debrief': scrollToText(/debrief$/),
      'summary-transcript': scrollToText('What your coach said'),
      history: pressButtons('Save run'),
      badges: pressButtons('Badges'),
      'badges-sheet': pressButtons(/^First race/),
      you: runSteps(pressButtons('Close', 'Back'), openTab('You')),
      'you-coaching': scrollToText('Units'),
      'coach-memory': pressButtons(/^Coach memory/),
      'coach-memory-reset-sheet': pressButtons('Reset memory'),
      'summary-menu-sheet': runSteps(
        pressButtons('Close', 'Back'),
        openTab('History'),
        pressButtons(new RegExp(`^${DEMO_10K.name}`), 'Run options'),
      ),
      'summary-rename-sheet': runSteps(
        pressButtons('Rename'),
        fillSheetField('Run name', LONG_RACE_NAME),
      ),
      'summary-long-name': pressButtons('Save name'),
      'summary-delete-sheet': pressButtons('Run options', 'Delete'),
      'summary-error': runSteps(
        failRequests(/^\/runs\/[\w-]{36}/),
        pressButtons('Close', 'Back'),
        (phone) => phone.getByText('Easy run').first().click(),
      ),
      'summary-loading': runSteps(stallRequests(/^\/runs\/[\w-]{36}/), pressButtons('Retry')),
      'history-offline-long-name': runSteps(
        pressButtons('Back'),
        setConditions({ isOnline: false }),
      ),
    },
  },
];
