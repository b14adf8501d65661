import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';

import { getRace, listRaces, saveRun } from '../../api/sdk.gen';
import type { Account } from '../support/accounts';
import { DEMO_10K } from '../support/demoRaces';

/** 40 characters, the maximum. */
export const LONG_NAME = 'The Alder Bay Saturday Morning Run Club!';
export const LONG_RACE_NAME =
  'The Twenty-Fifth Annual Alder Bay Harbor Lights and Lighthouse Charity 10K';
/** 140 characters, the maximum. */
export const LONG_MESSAGE =
  'We are all on the left after the bridge with the big purple sign, the dog and a box of oranges. You look so strong. Keep going, nearly home!';

const TRAINING_RUN_COUNT = 40;
const DAYS_BETWEEN_RUNS = 3;
const WORKOUTS = [
  { title: 'Easy run', distanceM: 8200, elapsedTimeSec: 2870 },
  { title: 'Tempo run', distanceM: 11_400, elapsedTimeSec: 3479 },
  { title: 'Long run', distanceM: 21_300, elapsedTimeSec: 7412 },
];

/** The route of the demo 10K as a GPX file with one track, named `trackName`. */
export async function buildGpxFile({ apiOptions }: Account, trackName: string): Promise<string> {
  const { data } = await getRace({ ...apiOptions, path: { raceId: DEMO_10K.id } });
  const trackPoints = data.course.points.map(
    ({ lat, lon, eleM }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${eleM}</ele></trkpt>`,
  );
  return `<gpx><trk><name>${trackName}</name><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}

/** Repeats the workouts back from today. Each borrows the shape of a demo course. */
export async function uploadTrainingRuns({ apiOptions }: Account): Promise<void> {
  const demoRaces = (await listRaces(apiOptions)).data.filter(({ origin }) => origin === 'demo');
  for (let index = 0; index < TRAINING_RUN_COUNT; index++) {
    const workout = WORKOUTS[index % WORKOUTS.length]!;
    const startDate = subDays(Date.now(), (index + 1) * DAYS_BETWEEN_RUNS);
    const endedAt = addSeconds(startDate, workout.elapsedTimeSec).toISOString();
    await saveRun({
      ...apiOptions,
      body: {
        ...workout,
        id: crypto.randomUUID(),
        raceId: null,
        mode: 'quick',
        state: 'finished',
        isComplete: true,
        startedAt: startDate.toISOString(),
        endedAt,
        updatedAt: endedAt,
        movingTimeSec: workout.elapsedTimeSec,
        thumbnail: demoRaces[index % demoRaces.length]!.thumbnail,
      },
    });
  }
}
