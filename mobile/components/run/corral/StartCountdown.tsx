import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfileRace } from '../../../hooks/data/useProfileRaces';
import { useNow } from '../../../hooks/useNow';
import { formatDuration, formatTimeOfDay } from '../../../lib/format';
import { applyWaveTime } from '../../../lib/races';
import { getDurationSec, MS_PER_SEC, SEC_PER_HOUR } from '../../../lib/units';
import { Text } from '../../ui';

/** A start further away than this is on another day, and the runner is rehearsing. */
const MAX_COUNTDOWN_SEC = 6 * SEC_PER_HOUR;

export function StartCountdown({ raceId }: { raceId: string | null }): ReactElement {
  const nowMs = useNow(MS_PER_SEC);
  const profileRace = useProfileRace(raceId);
  const startsAt = profileRace && applyWaveTime(profileRace).startsAt;
  const remainingSec = startsAt ? getDurationSec(nowMs, Date.parse(startsAt)) : 0;
  const isCounting = startsAt && remainingSec > 0 && remainingSec <= MAX_COUNTDOWN_SEC;

  return (
    <View accessible role="timer">
      <Text variant="label" align="center">
        {isCounting
          ? `Starts at ${formatTimeOfDay(startsAt, profileRace.race.timeZone)}`
          : 'In the corral'}
      </Text>
      <Text variant="display" align="center" isTabular={Boolean(isCounting)}>
        {isCounting ? formatDuration(remainingSec) : 'Ready'}
      </Text>
    </View>
  );
}
