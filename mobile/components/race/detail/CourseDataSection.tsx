import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseLayer, CourseSource, PoiKind, RaceDetail } from '../../../api/types.gen';
import { joinDetails } from '../../../lib/format';
import { ListRow, SectionHeader, Sheet } from '../../ui';
import { getPois } from '../courseFacts';

const LAYER_NAMES: Record<CourseLayer, string> = {
  date: 'Date',
  route: 'Route',
  elevation: 'Elevation',
  hills: 'Hills',
  aid: 'Water and aid',
  toilets: 'Toilets',
  neighborhoods: 'Neighborhoods',
  landmarks: 'Landmarks',
  crowds: 'Crowds',
  surface: 'Surface',
  shade: 'Shade',
  wind: 'Wind',
  splits: 'Past splits',
};

function getUnknownLayerNames({ course, landmarkCount }: RaceDetail): string[] {
  const lacksPois = (kind: PoiKind): boolean => getPois(course, kind).length === 0;
  return [
    course.geometry === 'outline' && 'Turns',
    course.elevation.length === 0 && LAYER_NAMES.elevation,
    course.aidStatus === 'unknown' && LAYER_NAMES.aid,
    lacksPois('toilet') && LAYER_NAMES.toilets,
    lacksPois('neighborhood') && LAYER_NAMES.neighborhoods,
    landmarkCount === 0 && LAYER_NAMES.landmarks,
    lacksPois('crowd') && !course.notes.crowds && LAYER_NAMES.crowds,
    course.historicalSplits.length === 0 && LAYER_NAMES.splits,
  ].filter((name) => name !== false);
}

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

function describeSource({ source, year }: CourseSource): string {
  return joinDetails(source, year === null ? 'undated' : String(year));
}

interface CourseDataSectionProps {
  detail: RaceDetail;
  onImportRoute: () => void;
}

export function CourseDataSection({ detail, onImportRoute }: CourseDataSectionProps): ReactElement {
  const [areSourcesOpen, setAreSourcesOpen] = useState(false);
  const unknownLayerNames = getUnknownLayerNames(detail);
  const { sources } = detail.course;

  return (
    <>
      <SectionHeader title="Course data" />
      {unknownLayerNames.length > 0 && (
        <ListRow
          icon="help"
          title="Not known for this course"
          subtitle={joinDetails(...unknownLayerNames)}
        />
      )}
      <ListRow icon="document-attach" {...describeRouteImport(detail)} onPress={onImportRoute} />
      {sources.length > 0 && (
        <ListRow
          icon="library"
          title="Sources"
          subtitle="Where each fact comes from, and its year."
          onPress={() => setAreSourcesOpen(true)}
        />
      )}
      <Sheet
        isOpen={areSourcesOpen}
        title="Course sources"
        onClose={() => setAreSourcesOpen(false)}
      >
        <View>
          {sources.map((source) => (
            <ListRow
              key={`${source.layer} ${source.source}`}
              title={LAYER_NAMES[source.layer]}
              subtitle={describeSource(source)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
