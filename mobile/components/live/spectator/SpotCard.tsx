import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Course, LiveSnapshot } from '../../../api/types.gen';
import { createRunContext, type RunContext } from '../../../engine/tracking';
import { useUnits } from '../../../hooks/data/useAccount';
import { useLiveClient } from '../../../hooks/live/useLiveClient';
import { formatCourseMark, joinDetails } from '../../../lib/format';
import { colors, radii } from '../../../theme';
import { Button, Sheet, Text } from '../../ui';
import { ActionCard } from './ActionCard';
import { findNearestDistM, getDefaultMarkM, snapToCourseMark } from './courseMark';
import { CourseMarkPicker } from './CourseMarkPicker';
import { RunnerMap } from './RunnerMap';
import { describeSpotArrival } from './spotArrival';

const MAP_TO_WINDOW_RATIO = 0.26;

interface SpotCardProps {
  snapshot: LiveSnapshot;
  course: Course;
}

interface SpotFormProps extends SpotCardProps {
  context: RunContext;
  onSave: (distM: number | null) => void;
}

function SpotForm({ snapshot, course, context, onSave }: SpotFormProps): ReactElement {
  const { position, spotDistM } = snapshot;
  const units = useUnits();
  const mapHeight = useWindowDimensions().height * MAP_TO_WINDOW_RATIO;
  const [distM, setDistM] = useState(
    spotDistM ?? getDefaultMarkM(position?.distanceM ?? 0, course, units),
  );
  const { title, detail } = describeSpotArrival(context, snapshot, distM);

  return (
    <>
      <Text variant="caption">
        {course.geometry === 'route' ? 'Tap the map or drag the chart.' : 'Drag along the chart.'}
      </Text>
      {course.geometry === 'route' && (
        <RunnerMap
          snapshot={snapshot}
          course={course}
          spotDistM={distM}
          isInteractive
          hasZoomButtons={false}
          onPressCoordinate={(coordinate) =>
            setDistM(snapToCourseMark(findNearestDistM(course, coordinate), course, units))
          }
          style={[styles.map, { height: mapHeight }]}
        />
      )}
      <CourseMarkPicker course={course} distM={distM} onChange={setDistM} />
      <View>
        <Text variant="headline" align="center" color={colors.supporter}>
          {title}
        </Text>
        <Text variant="caption" align="center">
          {detail}
        </Text>
      </View>
      <Button label="Save my spot" onPress={() => onSave(Math.round(distM))} />
      {spotDistM !== null && (
        <Button label="Remove my spot" variant="link" onPress={() => onSave(null)} />
      )}
    </>
  );
}

export function SpotCard({ snapshot, course }: SpotCardProps): ReactElement {
  const { code, spotDistM } = snapshot;
  const { spectator } = useLiveClient();
  const units = useUnits();
  const context = useMemo(() => createRunContext(course), [course]);
  const [isOpen, setIsOpen] = useState(false);

  function describeSpot(): { title: string; subtitle: string } {
    if (spotDistM === null)
      return { title: 'Pick your spot', subtitle: 'They’ll hear where to look for you' };
    const { title, detail } = describeSpotArrival(context, snapshot, spotDistM);
    return { title, subtitle: joinDetails(formatCourseMark(spotDistM, units), detail) };
  }

  function saveSpot(distM: number | null): void {
    spectator.saveSpot(code, distM);
    setIsOpen(false);
  }

  return (
    <>
      <ActionCard icon="location" {...describeSpot()} onPress={() => setIsOpen(true)} />
      <Sheet
        title="Where will you stand?"
        isOpen={isOpen}
        isContentDraggable={false}
        onClose={() => setIsOpen(false)}
      >
        <SpotForm snapshot={snapshot} course={course} context={context} onSave={saveSpot} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
});
