import { MS_PER_MINUTE } from '../../../lib/units';
import { getDistanceM } from '../../../lib/geo';
import { findCurrentCue, findOpenCue } from '../cues/openCues';
import { markPlaceAnnounced } from '../nearby';
import { getSpokenCount, type Candidate, type Situation } from '../situation';
import { joinSentences } from '../speech/sentences';
import type { CoachState } from '../state';

const NEARBY_LANDMARK_RADIUS_M = 150;
/** A historic downtown has a listed building on every block. */
const NEARBY_LANDMARK_INTERVAL_MS = 3 * MS_PER_MINUTE;
const PLACES_PER_REMARK = 2;

function composePlace(
  kind: 'neighborhood' | 'landmark',
  introduction: string,
  place: { title: string; fact?: string },
  coach: CoachState,
): Candidate {
  return {
    kind,
    fact: joinSentences(`${introduction} ${place.title}`, place.fact),
    // A place with a story, which may be a memorial, is not followed by a joke.
    remarkKey:
      !place.fact && getSpokenCount(coach, kind) % PLACES_PER_REMARK === 0 ? kind : undefined,
  };
}

export function proposeNeighborhood(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.neighborhoods, 'neighborhood', situation);
  if (!cue) return null;
  const isReturn = situation.cues.neighborhoods.some(
    ({ distM, subject }) => distM < cue.distM && subject.title === cue.subject.title,
  );
  const candidate = isReturn
    ? { kind: 'neighborhood' as const, fact: `Back in ${cue.subject.title}.` }
    : composePlace('neighborhood', 'This is', cue.subject, situation.coach);
  return { ...candidate, announcedDistM: cue.distM };
}

export function proposeLandmark(situation: Situation): Candidate | null {
  const cue = findOpenCue(situation.cues.landmarks, 'landmark', situation);
  if (!cue) return null;
  const area = findCurrentCue(situation.cues.neighborhoods, situation)?.subject;
  const introduction = area?.title === cue.subject.title ? 'More about' : 'Coming up,';
  const candidate = composePlace('landmark', introduction, cue.subject, situation.coach);
  return { ...candidate, announcedDistM: cue.distM };
}

export function proposeNearbyNeighborhood({ coach }: Situation): Candidate | null {
  const { announcedIds, neighborhood } = coach.nearby;
  if (!neighborhood || announcedIds.includes(neighborhood.id)) return null;
  return {
    ...composePlace('neighborhood', 'This is', neighborhood, coach),
    stateUpdate: { nearby: markPlaceAnnounced(coach.nearby, neighborhood.id) },
  };
}

export function proposeNearbyLandmark({ coach, progress }: Situation): Candidate | null {
  const { position } = progress;
  const landmark = coach.nearby.landmarks.find(
    (place) => position && getDistanceM(position, place) <= NEARBY_LANDMARK_RADIUS_M,
  );
  if (!landmark) return null;
  return {
    ...composePlace('landmark', "You're near", landmark, coach),
    cooldownMs: NEARBY_LANDMARK_INTERVAL_MS,
    stateUpdate: { nearby: markPlaceAnnounced(coach.nearby, landmark.id) },
  };
}
