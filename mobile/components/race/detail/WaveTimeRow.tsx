import { useState, type ReactElement } from 'react';

import type { ProfileRace, Race } from '../../../api/types.gen';
import { useSaveProfileRace } from '../../../hooks/data/useProfileRaces';
import { formatDate, formatTimeOfDay } from '../../../lib/format';
import { getZonedDate } from '../../../lib/timeZone';
import { Button, ListRow, Sheet } from '../../ui';
import { WaveTimeForm } from './WaveTimeForm';

function describeStart(
  race: Race,
  waveStartsAt: string | null,
): { title: string; subtitle: string } {
  if (waveStartsAt) {
    const date = formatDate(getZonedDate(Date.parse(waveStartsAt), race.timeZone));
    return {
      title: `Your wave starts at ${formatTimeOfDay(waveStartsAt, race.timeZone)}`,
      subtitle: `${date}, local time`,
    };
  }
  return {
    title: race.startsAt
      ? `Starts at ${formatTimeOfDay(race.startsAt, race.timeZone)}`
      : 'Start time unknown',
    subtitle: race.isDateExpected
      ? 'The date is expected from an earlier year. Check it with the organizer.'
      : `${formatDate(race.date)}, local time`,
  };
}

/** The race's start. Once the race is on the profile, the runner can set their own wave time. */
export function WaveTimeRow({
  race,
  profileRace,
}: {
  race: Race;
  profileRace: ProfileRace | undefined;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const saveProfileRace = useSaveProfileRace();
  const waveStartsAt = profileRace?.waveStartsAt ?? null;

  function saveWaveTime(startsAt: string | null): void {
    saveProfileRace(race, { waveStartsAt: startsAt });
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon="calendar"
        {...describeStart(race, waveStartsAt)}
        trailing={
          profileRace && (
            <Button
              variant="link"
              label={waveStartsAt ? 'Edit wave' : 'Set wave'}
              onPress={() => setIsEditing(true)}
            />
          )
        }
      />
      <Sheet
        isOpen={isEditing}
        title="Your wave time"
        isContentDraggable={false}
        onClose={() => setIsEditing(false)}
      >
        <WaveTimeForm race={race} startsAt={waveStartsAt ?? race.startsAt} onSave={saveWaveTime} />
        {waveStartsAt && (
          <Button variant="link" label="Clear my wave time" onPress={() => saveWaveTime(null)} />
        )}
      </Sheet>
    </>
  );
}
