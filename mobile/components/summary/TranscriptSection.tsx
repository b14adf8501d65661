import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunDetail } from '../../api/types.gen';
import type { CalloutKind } from '../../engine/coach/callout';
import { formatCourseMark, formatDuration, joinDetails } from '../../lib/format';
import { getDurationSec, type Units } from '../../lib/units';
import { colors, spacing } from '../../theme';
import { IconDisc, SectionHeader, Text, useExpandableList, type IconName } from '../ui';

const COLLAPSED_CALLOUT_COUNT = 3;
const ICON_DISC_SIZE = 32;

interface CalloutIcon {
  name: IconName;
  color?: string;
}

const DEFAULT_ICON: CalloutIcon = { name: 'chatbubble' };
const HILL_ICON: CalloutIcon = { name: 'trending-up', color: colors.caution };
const LINE_ICON: CalloutIcon = { name: 'flag', color: colors.primary };
const PACE_ICON: CalloutIcon = { name: 'speedometer' };
const LOCATION_ICON: CalloutIcon = { name: 'location' };
const SUPPORTER_ICON: CalloutIcon = { name: 'heart', color: colors.supporter };

/** Keyed by string, because a run recorded by a later release can hold other kinds. */
const CALLOUT_ICONS: Record<string, CalloutIcon> = {
  start: LINE_ICON,
  finish: LINE_ICON,
  safety: { name: 'medkit', color: colors.error },
  answer: { name: 'mic', color: colors.primary },
  turn: { name: 'navigate' },
  aid: { name: 'water', color: colors.water },
  hill: HILL_ICON,
  hill_climb: HILL_ICON,
  hill_crest: HILL_ICON,
  supporter: SUPPORTER_ICON,
  message: SUPPORTER_ICON,
  reaction: SUPPORTER_ICON,
  pace_slow: PACE_ICON,
  pace_fast: PACE_ICON,
  pace_steady: PACE_ICON,
  split: { name: 'stopwatch' },
  neighborhood: LOCATION_ICON,
  landmark: LOCATION_ICON,
} satisfies Partial<Record<CalloutKind, CalloutIcon>>;

export function TranscriptSection({
  run,
  units,
}: {
  run: RunDetail;
  units: Units;
}): ReactElement | null {
  const { visibleItems, toggleAction } = useExpandableList(
    run.callouts,
    COLLAPSED_CALLOUT_COUNT,
    'callouts',
  );
  if (run.callouts.length === 0) return null;
  const startedAtMs = Date.parse(run.startedAt);

  return (
    <>
      <SectionHeader title="What your coach said" action={toggleAction} />
      {visibleItems.map(({ t, kind, text, triggerDistM }, index) => (
        <View key={index} accessible style={styles.row}>
          <IconDisc {...(CALLOUT_ICONS[kind] ?? DEFAULT_ICON)} size={ICON_DISC_SIZE} />
          <View style={styles.text}>
            <Text variant="caption">
              {joinDetails(
                formatDuration(getDurationSec(startedAtMs, Date.parse(t))),
                formatCourseMark(triggerDistM, units),
              )}
            </Text>
            <Text>{text}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.lg },
  text: { flex: 1 },
});
