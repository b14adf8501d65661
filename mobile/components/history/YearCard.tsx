import { subMonths } from 'date-fns/subMonths';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthTotal } from '../../api/types.gen';
import { useNow } from '../../hooks/useNow';
import { formatCount, formatDate, formatDistanceValue } from '../../lib/format';
import { getSum } from '../../lib/math';
import { getMonthKey, getMonthTotal, type MonthTotals } from '../../lib/monthTotals';
import { MS_PER_HOUR, type Units } from '../../lib/units';
import { colors, spacing } from '../../theme';
import { Card, Stat, Text } from '../ui';
import { formatTotalTime } from './formatTotalTime';

const MONTH_COUNT = 12;
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const BAR_COLORS = [colors.primary, colors.primaryDeep] as const;
const EMPTY_BAR_COLORS = [colors.border, colors.border] as const;

/** The totals of the last twelve months, with a bar for each month's distance. */
export function YearCard({ totals, units }: { totals: MonthTotals; units: Units }): ReactElement {
  const nowMs = useNow(MS_PER_HOUR);
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    getMonthTotal(totals, getMonthKey(subMonths(nowMs, MONTH_COUNT - 1 - index))),
  );
  const sumField = (field: Exclude<keyof MonthTotal, 'month'>): number =>
    getSum(months.map((total) => total[field]));
  const maxDistanceM = Math.max(1, ...months.map(({ distanceM }) => distanceM));

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Stat
          label={`Last ${MONTH_COUNT} months`}
          labelColor={colors.primary}
          size="large"
          value={formatDistanceValue(sumField('distanceM'), units)}
          unit={units}
        />
        <View>
          <Text variant="bodyStrong" align="right">
            {formatCount(sumField('runCount'), 'run')}
          </Text>
          <Text variant="caption" align="right">
            {formatTotalTime(sumField('movingTimeSec'))}
          </Text>
        </View>
      </View>
      <View aria-hidden style={styles.bars}>
        {months.map(({ month, runCount, distanceM }, index) => (
          <View key={month} style={styles.column}>
            <LinearGradient
              colors={runCount > 0 ? BAR_COLORS : EMPTY_BAR_COLORS}
              style={[styles.bar, { height: (distanceM / maxDistanceM) * MAX_BAR_HEIGHT }]}
            />
            <Text
              variant="micro"
              align="center"
              color={index === MONTH_COUNT - 1 ? colors.text : undefined}
            >
              {formatDate(month, 'month').charAt(0)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: 6 },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.xs },
});
