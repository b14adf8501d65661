import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { openRaceSetup, startRace } from '../support/steps';

const AID_CALLOUT_PATTERN = /^Water /;

test('5. Aid callout: one is spoken between 450 m and 390 m before water', async ({ phone }) => {
  await openRaceSetup(phone);
  await startRace(phone);

  await phone.advanceToDistance(DEMO_10K.firstWaterDistM - 450);
  expect(await phone.getSpokenTexts(AID_CALLOUT_PATTERN)).toEqual([]);

  await phone.advanceToDistance(DEMO_10K.firstWaterDistM - 390);
  expect(await phone.getSpokenTexts(AID_CALLOUT_PATTERN)).toEqual([
    expect.stringContaining('Water in four hundred meters.'),
  ]);

  await phone.advanceToDistance(DEMO_10K.firstWaterDistM);
  expect(await phone.getSpokenTexts(AID_CALLOUT_PATTERN)).toHaveLength(1);
});
