import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanRow } from '../../../engine/pacing/planRows';
import {
  formatDistanceValue,
  formatDuration,
  formatElevation,
  formatPaceValue,
  UNIT_NAMES,
  UNKNOWN_VALUE,
} from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '../../../theme';
import { Text } from '../../ui';
import { getGroupPaceSecPerKm, type FinisherGroup } from './pastRunners';

interface Column {
  title: string;
  /** The column's share of the row's width. */
  flex: number;
  color: string;
  formatCell: (row: PlanRow) => string;
}

function formatElevationChange(changeM: number | null, units: Units): string {
  if (changeM === null) return UNKNOWN_VALUE;
  const magnitude = formatElevation(Math.abs(changeM), units);
  if (magnitude === formatElevation(0, units)) return magnitude;
  return `${changeM > 0 ? '+' : '−'}${magnitude}`;
}

function getColumns(group: FinisherGroup | undefined, units: Units): Column[] {
  const pastColumn: Column | undefined = group && {
    title: 'Past',
    flex: 4,
    color: colors.text,
    formatCell: ({ endDistM, distanceM }) =>
      formatPaceValue(getGroupPaceSecPerKm(group, endDistM - distanceM, endDistM), units),
  };
  return [
    {
      title: UNIT_NAMES[units].singular,
      flex: 3,
      color: colors.text,
      formatCell: (row) => String(Number(formatDistanceValue(row.endDistM, units))),
    },
    {
      title: 'Elev',
      flex: 4,
      color: colors.textSecondary,
      formatCell: (row) => formatElevationChange(row.elevationChangeM, units),
    },
    {
      title: 'Plan',
      flex: 4,
      color: colors.primary,
      formatCell: (row) => formatPaceValue(row.paceSecPerKm, units),
    },
    ...(pastColumn ? [pastColumn] : []),
    {
      title: 'Clock',
      flex: 5,
      color: colors.textSecondary,
      formatCell: (row) => formatDuration(row.elapsedSec),
    },
  ];
}

interface PacePlanTableProps {
  rows: PlanRow[];
  group: FinisherGroup | undefined;
  units: Units;
}

export function PacePlanTable({ rows, group, units }: PacePlanTableProps): ReactElement {
  const columns = getColumns(group, units);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {columns.map(({ title, flex }, index) => (
          <Text key={title} variant="label" align={index === 0 ? 'left' : 'right'} style={{ flex }}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.index}
          accessible
          aria-label={columns
            .map(({ title, formatCell }) => `${title} ${formatCell(row)}`)
            .join(', ')}
          style={styles.row}
        >
          {columns.map(({ title, flex, color, formatCell }, index) => (
            <Text
              key={title}
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              align={index === 0 ? 'left' : 'right'}
              style={{ flex }}
            >
              {formatCell(row)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
