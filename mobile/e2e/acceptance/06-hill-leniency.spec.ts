import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { openRaceSetup, setGoal, startRace } from '../support/steps';

const TARGET_PACE_SEC_PER_KM = 300;
const TOO_SLOW_PATTERN = /slower than plan/;

test('6. Hill leniency: 20 s/km over target on a 5% grade is not called slow', async ({
  phone,
}) => {
  const { startDistM, endDistM } = DEMO_10K.hardestHill;
  await openRaceSetup(phone);
  await setGoal(phone, '50:00');
  await phone.setControls({ paceSecPerKm: TARGET_PACE_SEC_PER_KM });
  await startRace(phone);
  await phone.advanceToDistance(startDistM);

  await phone.setControls({ paceSecPerKm: TARGET_PACE_SEC_PER_KM + 20 });
  await phone.advanceToDistance(endDistM);
  expect(await phone.getSpokenTexts(TOO_SLOW_PATTERN)).toEqual([]);

  // Control: the same pace is called slow once the hill is over.
  await phone.advanceToDistance(endDistM + 1500);
  expect(await phone.getSpokenTexts(TOO_SLOW_PATTERN)).not.toEqual([]);
});
