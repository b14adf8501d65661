import { DEMO_MARATHON } from '../../support/demoRaces';
import {
  enterCorral,
  holdToFinish,
  openRaceSetup,
  runToFinishLine,
  setGoal,
  shareRace,
  startQuickRun,
  startRace,
} from '../../support/steps';
import {
  advanceSeconds,
  advanceToDistance,
  fillSheetField,
  openTab,
  pressButtons,
  runCrowdActions,
  runSteps,
  scrollToText,
  setConditions,
  setControls,
  waitForText,
} from '../actions';
import type { Scenario } from '../scenario';

const sendSupporterMessages = runCrowdActions(
  'addSupporter',
  'addSupporter',
  'sendSupporterMessage',
  'sendSupporterMessage',
  'sendSupporterMessage',
  'sendSupporterCheer',
);

export const RUN_SCENARIOS: Scenario[] = [
  {
    name: 'shared marathon',
    steps: {
      'race-setup-empty': (phone) => openRaceSetup(phone, DEMO_MARATHON.name),
      'race-setup-goal-sheet': runSteps(
        pressButtons('Set a goal'),
        fillSheetField('Finish time', '3:45'),
      ),
      'race-setup-bib-sheet': runSteps(
        pressButtons('Set goal', 'Add bib'),
        fillSheetField('Bib number', '18204'),
      ),
      'race-setup-run-walk-sheet': pressButtons('Save bib', 'Run/walk'),
      'race-setup-squad-sheet': runSteps(pressButtons('Close'), (phone) =>
        phone.getByRole('switch').click(),
      ),
      'race-setup': runSteps(pressButtons('Yes, join Squad'), scrollToText('Goal finish time')),
      'race-setup-followers-sheet': pressButtons(/^Who can see you/),
      corral: runSteps(pressButtons('Close'), enterCorral),
      'active-run': runSteps(
        setControls({ gait: 'run', paceSecPerKm: 319, heartRateBpm: 158 }),
        advanceToDistance(28_500),
      ),
      'squad-empty': runSteps(pressButtons('Run options', /^Squad/), waitForText(/first one here/)),
      squad: runSteps(
        runCrowdActions('addSquadRunner', 'addSquadRunner', 'addSquadRunner'),
        advanceSeconds(20),
        waitForText('3 runners with you'),
        waitForText(/mi behind/),
      ),
      'active-run-messages': runSteps(
        pressButtons('Back to your run'),
        sendSupporterMessages,
        advanceSeconds(5),
      ),
      'active-run-options-sheet': pressButtons('Run options'),
      'active-run-block-sheet': pressButtons('Block a sender'),
      summary: runSteps(
        pressButtons('Block Run club', 'Block'),
        runCrowdActions('removeCrowd'),
        (phone) => runToFinishLine(phone, DEMO_MARATHON.distanceM),
      ),
      'summary-splits': scrollToText('Splits'),
      'summary-messages': scrollToText('From your crew'),
      blocked: runSteps(
        pressButtons('Save run'),
        openTab('You'),
        pressButtons(/^Blocked supporters/),
      ),
    },
  },
  {
    name: 'race with interruptions',
    accountFields: { units: 'km' },
    steps: {
      'active-run-behind': runSteps(
        (phone) => openRaceSetup(phone),
        (phone) => setGoal(phone, '44:00'),
        startRace,
        advanceToDistance(1550),
      ),
      'active-run-paused': pressButtons('Pause'),
      'active-run-signal-lost': runSteps(
        pressButtons('Resume'),
        setControls({ gps: 'lost' }),
        advanceSeconds(60),
      ),
      'active-run-location-off': runSteps(
        setConditions({ locationPermission: 'disabled' }),
        waitForText(/^Location is off/),
      ),
      'active-run-goal-offer': runSteps(
        setConditions({ locationPermission: 'always' }),
        setControls({ gps: 'good' }),
        advanceSeconds(120),
        waitForText('New goal?'),
      ),
      'active-run-off-course': runSteps(
        advanceToDistance(6800),
        setControls({ isOffCourse: true }),
        advanceSeconds(240),
        waitForText(/^Off course/),
      ),
      'squad-invitation': pressButtons('Run options', /^Squad/),
      'squad-offline': runSteps(
        setConditions({ isOnline: false }),
        pressButtons('Share my run and join'),
      ),
      'summary-ended-early-offline': runSteps(pressButtons('Back to your run'), holdToFinish),
      'you-unsynced-sheet': runSteps(
        pressButtons('Save run'),
        openTab('You'),
        pressButtons(/^Sign out/),
      ),
    },
  },
  {
    name: 'race without a route',
    steps: {
      'corral-outline': runSteps(
        (phone) => openRaceSetup(phone, 'Boston Marathon'),
        (phone) => shareRace(phone),
        enterCorral,
      ),
      'active-run-outline': runSteps(pressButtons('Start'), advanceToDistance(3250)),
      'active-run-outline-messages': runSteps(sendSupporterMessages, advanceSeconds(5)),
    },
  },
  {
    name: 'denied permissions',
    steps: {
      'quick-run-setup-denied': runSteps(
        setConditions({
          locationPermission: 'denied',
          microphonePermission: 'denied',
          heartRatePermission: 'denied',
          hasHeadphones: false,
          batteryLevel: 0.15,
        }),
        pressButtons('Quick Run'),
        scrollToText('Headphones'),
      ),
      'quick-run-microphone-denied': runSteps(
        pressButtons('Back'),
        setConditions({ locationPermission: 'always' }),
        startQuickRun,
      ),
      'summary-no-distance': holdToFinish,
    },
  },
  {
    name: 'Quick Run without speech recognition',
    steps: {
      'quick-run-setup': runSteps(
        setConditions({ recognitionSupport: 'unsupported' }),
        pressButtons('Quick Run'),
      ),
      'quick-run': runSteps(
        pressButtons('Start run'),
        waitForText('Ask Blaze'),
        advanceToDistance(1700),
      ),
      'quick-run-question-sheet': pressButtons('Ask Blaze'),
      'quick-run-locked': pressButtons('Close', 'Lock the screen'),
    },
  },
];
