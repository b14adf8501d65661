import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, LatLon, LiveSnapshot } from '../../../api/types.gen';
import { colors } from '../../../theme';
import { MapSheet } from '../../map/MapSheet';
import { IconButton, ListRow, Sheet } from '../../ui';
import { UnfollowSheet } from '../UnfollowSheet';
import { RunnerMap } from './RunnerMap';

interface SpectatorMenuProps {
  snapshot: LiveSnapshot;
  course: Course | undefined;
  trail: LatLon[] | undefined;
}

export function SpectatorMenu({ snapshot, course, trail }: SpectatorMenuProps): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'map' | 'unfollow' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="overlay"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet title={snapshot.runnerName} isOpen={openSheet === 'menu'} onClose={closeSheet}>
        <View>
          <ListRow title="Open the large map" icon="expand" onPress={() => setOpenSheet('map')} />
          <ListRow
            title="Unfollow"
            titleColor={colors.error}
            icon="person-remove"
            iconColor={colors.error}
            hasDivider={false}
            onPress={() => setOpenSheet('unfollow')}
          />
        </View>
      </Sheet>
      <MapSheet title={snapshot.runnerName} isOpen={openSheet === 'map'} onClose={closeSheet}>
        <RunnerMap
          snapshot={snapshot}
          course={course}
          route={trail}
          isInteractive
          style={StyleSheet.absoluteFill}
        />
      </MapSheet>
      <UnfollowSheet
        snapshot={snapshot}
        isOpen={openSheet === 'unfollow'}
        onClose={closeSheet}
        onUnfollowed={navigation.goBack}
      />
    </>
  );
}
