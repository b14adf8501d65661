import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Race } from '../../api/types.gen';
import { formatDistance, formatDistanceValue, joinDetails } from '../../lib/format';
import { formatRaceDate, formatRaceLocation, getRaceCategory } from '../../lib/races';
import type { Units } from '../../lib/units';
import type { RootNavigation } from '../../navigation/routes';
import { colors } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { ListRow, StatusPill } from '../ui';

const CATEGORY_COLORS = {
  '10K': colors.success,
  Half: colors.water,
  Marathon: colors.primary,
} as const;

export const RaceRow = memo(function RaceRow({
  race,
  units,
}: {
  race: Race;
  units: Units;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const category = getRaceCategory(race);
  const subtitle = joinDetails(
    formatRaceDate(race, 'short'),
    formatRaceLocation(race),
    race.origin === 'private' && 'Private',
  );
  return (
    <ListRow
      title={race.name}
      subtitle={subtitle}
      accessibilityLabel={`${race.name}, ${subtitle}, ${formatDistance(race.distanceM, units)}`}
      leading={<RouteThumbnail coordinates={race.thumbnail} isOutline={!race.hasRoute} />}
      trailing={
        <StatusPill
          label={category === '10K' ? category : formatDistanceValue(race.distanceM, units)}
          color={category && CATEGORY_COLORS[category]}
        />
      }
      onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
    />
  );
});
