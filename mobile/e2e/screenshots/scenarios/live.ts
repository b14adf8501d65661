import {
  followRunner,
  openRaceSetup,
  runToFinishLine,
  setGoal,
  shareRace,
  startRace,
} from '../../support/steps';
import {
  advanceSeconds,
  advanceToDistance,
  fillField,
  pressButtons,
  runSteps,
  scrollToText,
  setConditions,
  waitForText,
} from '../actions';
import { LONG_MESSAGE, LONG_NAME } from '../sampleData';
import type { Scenario, Step } from '../scenario';

function actAsRunner(...steps: Step[]): Step {
  return async (_phone, context) => runSteps(...steps)(await context.getOtherPhone(), context);
}

const followSharedRace: Step = async (phone, { getOtherPhone }) => {
  const runnerPhone = await getOtherPhone();
  await openRaceSetup(runnerPhone);
  await setGoal(runnerPhone, '53:20');
  await followRunner(phone, await shareRace(runnerPhone));
  await phone.getByText('Not started').waitFor();
};

const followQuickRun: Step = async (phone, { getOtherPhone }) => {
  const runnerPhone = await getOtherPhone();
  await runnerPhone.pressButton('Quick Run');
  await runnerPhone.getByRole('switch', 'Share live tracking').click();
  await followRunner(phone, await runnerPhone.getByText(/^\w{5}-\w{5}$/).innerText());
  await phone.getByText('Not started').waitFor();
};

export const LIVE_SCENARIOS: Scenario[] = [
  {
    name: 'spectator',
    otherAccountFields: { displayName: 'Test Runner' },
    steps: {
      'spectator-not-started': followSharedRace,
      'spectator-spot-sheet': runSteps(
        actAsRunner(startRace, advanceToDistance(4200)),
        waitForText(/^2\.6\d$/),
        pressButtons(/^Pick your spot/),
      ),
      spectator: pressButtons('Save my spot'),
      'spectator-pin-sheet': runSteps(
        pressButtons(/^Pin a message/),
        fillField('Message to pin', 'You trained for this!'),
      ),
      'spectator-long-message': runSteps(
        pressButtons(/^Pin to/),
        fillField('Message', LONG_MESSAGE),
      ),
      'spectator-sent-messages': runSteps(pressButtons('Send message'), scrollToText('Splits')),
      'spectator-map-sheet': pressButtons('Expand map', 'Zoom in'),
      'spectator-unfollow-sheet': pressButtons('Close', 'Unfollow this runner'),
      live: pressButtons('Cancel', 'Back'),
      'spectator-finished': runSteps(
        pressButtons(/^Test Runner/),
        actAsRunner((phone) => runToFinishLine(phone)),
        waitForText('Finished'),
      ),
    },
  },
  {
    name: 'spectator of a Quick Run',
    steps: {
      'spectator-quick-run': runSteps(
        followQuickRun,
        actAsRunner(
          pressButtons('Start run'),
          waitForText('Hold to ask Blaze'),
          advanceToDistance(890),
        ),
        waitForText(/^0\.5\d$/),
      ),
    },
  },
  {
    name: 'spectator of a runner with a long name',
    otherAccountFields: { displayName: LONG_NAME },
    steps: {
      'spectator-long-name': runSteps(
        followSharedRace,
        actAsRunner(startRace, advanceToDistance(890)),
        waitForText(/^0\.5\d$/),
      ),
      'spectator-offline': runSteps(setConditions({ isOnline: false }), advanceSeconds(600)),
      'live-offline-long-name': pressButtons('Back'),
      'spectator-sharing-ended': runSteps(
        setConditions({ isOnline: true }),
        pressButtons(new RegExp(`^${LONG_NAME}`)),
        actAsRunner(pressButtons('Run options', /^Stop sharing/)),
        waitForText('Sharing has ended'),
      ),
      'spectator-unknown-link': runSteps(
        (phone) => phone.launchApp('/live/7KQ4MX92TD'),
        waitForText('Couldn’t open this link'),
      ),
    },
  },
];
