import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseLayer, CourseSource, PoiKind, RaceDetail } from '../../../api/types.gen';
import { joinDetails } from '../../../lib/format';
import { ListRow, SectionHeader, Sheet } from '../../ui';
import { getPois } from '../courseFacts';
import { RouteImportRow } from './RouteImportRow';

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

function getUnknownLayerNames({ course, landmarkCount, turnCount }: RaceDetail): string[] {
  const lacksPois = (kind: PoiKind): boolean => getPois(course, kind).length === 0;
  return [
    course.geometry === 'outline' && (turnCount > 0 ? 'Exact route' : 'Turns'),
    course.elevation.length === 0 && LAYER_NAMES.elevation,
    course.aidStatus === 'unknown' && LAYER_NAMES.aid,
    lacksPois('toilet') && LAYER_NAMES.toilets,
    lacksPois('neighborhood') && LAYER_NAMES.neighborhoods,
    landmarkCount === 0 && LAYER_NAMES.landmarks,
    lacksPois('crowd') && !course.notes.crowds && LAYER_NAMES.crowds,
    course.historicalSplits.length === 0 && LAYER_NAMES.splits,
  ].filter((name) => name !== false);
}

/** One line for each of the layer's sources. */
function describeSources(sources: CourseSource[], layer: CourseLayer): string {
  return sources
    .filter((source) => source.layer === layer)
    .map(({ source, year }) => joinDetails(source, year === null ? 'undated' : String(year)))
    .join('\n');
}

export function CourseDataSection({ detail }: { detail: RaceDetail }): ReactElement {
  const [areSourcesOpen, setAreSourcesOpen] = useState(false);
  const unknownLayerNames = getUnknownLayerNames(detail);
  const { sources, geometry } = detail.course;
  const layers = [...new Set(sources.map(({ layer }) => layer))];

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
      {geometry === 'route' && <RouteImportRow detail={detail} />}
      {sources.length > 0 && (
        <ListRow
          icon="library"
          title="Sources"
          subtitle="Where each fact comes from"
          onPress={() => setAreSourcesOpen(true)}
        />
      )}
      <Sheet
        isOpen={areSourcesOpen}
        title="Course sources"
        onClose={() => setAreSourcesOpen(false)}
      >
        <View>
          {layers.map((layer) => (
            <ListRow
              key={layer}
              title={LAYER_NAMES[layer]}
              subtitle={describeSources(sources, layer)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
