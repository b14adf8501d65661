import { loadCatalog } from '../catalog/entries.js';
import type { CatalogLandmark } from '../catalog/schemas.js';
import type { Bounds } from './bounds.js';
import { GridIndex } from './grid-index.js';
import { NOTABILITY_BY_TYPE, UNDATED_LISTING_FACT, type Landmark } from './landmark-file.js';

/** Above every register listing, because a written landmark has a fact of its own. */
const WRITTEN_LANDMARK_NOTABILITY = 5;

let landmarkIndex: GridIndex<Landmark> | undefined;

function convertLayer(items: CatalogLandmark[] | undefined, notability: number): Landmark[] {
  return (items ?? []).map(({ title, fact = UNDATED_LISTING_FACT, lat, lon }) => ({
    id: `catalog:${lat},${lon}`,
    title,
    fact,
    lat,
    lon,
    notability,
  }));
}

export async function listCatalogLandmarks(bounds: Bounds): Promise<Landmark[]> {
  landmarkIndex ??= new GridIndex(
    (await loadCatalog()).flatMap((entry) => [
      ...convertLayer(entry.landmarks?.items, WRITTEN_LANDMARK_NOTABILITY),
      ...convertLayer(entry.registerLandmarks?.items, NOTABILITY_BY_TYPE.public),
    ]),
  );
  return landmarkIndex.listPlaces(bounds);
}
