import { addDays } from 'date-fns/addDays';
import { minutesInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Race } from '../../../api/types.gen';
import { formatDate } from '../../../lib/format';
import { getZonedDate, getZonedMinuteOfDay, getZonedTimestampMs } from '../../../lib/timeZone';
import { toIsoString } from '../../../services/isoTime';
import { colors, spacing } from '../../../theme';
import { Button, PickerField, Text } from '../../ui';

const DEFAULT_MINUTE_OF_DAY = 7 * minutesInHour;
const MAX_DATE_SHIFT_DAYS = 28;

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`,
}));

const MINUTE_OPTIONS = Array.from({ length: minutesInHour }, (_, minute) => ({
  value: String(minute),
  label: String(minute).padStart(2, '0'),
}));

function getDateOptions(raceDate: string): { value: string; label: string }[] {
  return Array.from({ length: 2 * MAX_DATE_SHIFT_DAYS + 1 }, (_, index) => {
    const value = formatISO(addDays(parseISO(raceDate), index - MAX_DATE_SHIFT_DAYS), {
      representation: 'date',
    });
    return { value, label: formatDate(value) };
  });
}

interface WaveTimeFormProps {
  race: Race;
  startsAt: string | null;
  onSave: (startsAt: string) => void;
}

export function WaveTimeForm({ race, startsAt, onSave }: WaveTimeFormProps): ReactElement {
  const { timeZone } = race;
  const dateOptions = getDateOptions(race.date);
  const startMs = startsAt
    ? Date.parse(startsAt)
    : getZonedTimestampMs(race.date, DEFAULT_MINUTE_OF_DAY, timeZone);
  const startDate = getZonedDate(startMs, timeZone);
  const startMinuteOfDay = getZonedMinuteOfDay(startMs, timeZone);

  // A wave time from last year's edition is outside the options.
  const [date, setDate] = useState(
    dateOptions.some(({ value }) => value === startDate) ? startDate : race.date,
  );
  const [hour, setHour] = useState(String(Math.floor(startMinuteOfDay / minutesInHour)));
  const [minute, setMinute] = useState(String(startMinuteOfDay % minutesInHour));

  function submitForm(): void {
    const minuteOfDay = Number(hour) * minutesInHour + Number(minute);
    onSave(toIsoString(getZonedTimestampMs(date, minuteOfDay, timeZone)));
  }

  return (
    <>
      <Text color={colors.textSecondary}>In local time at the race.</Text>
      <PickerField label="Day" options={dateOptions} value={date} onChange={setDate} />
      <View style={styles.time}>
        <PickerField
          label="Hour"
          options={HOUR_OPTIONS}
          value={hour}
          onChange={setHour}
          style={styles.field}
        />
        <PickerField
          label="Minute"
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={setMinute}
          style={styles.field}
        />
      </View>
      <Button label="Save wave time" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  field: { flex: 1 },
});
