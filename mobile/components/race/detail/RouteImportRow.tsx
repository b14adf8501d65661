import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RaceDetail } from '../../../api/types.gen';
import type { RootNavigation } from '../../../navigation/routes';
import { colors } from '../../../theme';
import { ListRow } from '../../ui';

function describeRouteImport({ race, hasOwnRoute }: RaceDetail): {
  title: string;
  subtitle: string;
} {
  if (hasOwnRoute || race.origin === 'private') {
    return { title: 'Your route file', subtitle: 'Only you see it. Replace or remove it.' };
  }
  return {
    title: 'Import the route file',
    subtitle: race.hasRoute
      ? 'Course changed? Use the latest file.'
      : 'The organizer’s file adds the exact line and every turn.',
  };
}

export function RouteImportRow({ detail }: { detail: RaceDetail }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { race, course } = detail;
  return (
    <ListRow
      icon="document-attach"
      iconColor={course.geometry === 'outline' ? colors.primary : undefined}
      {...describeRouteImport(detail)}
      onPress={() => navigation.navigate('RouteImport', { raceId: race.id })}
    />
  );
}
