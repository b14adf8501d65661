import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import type { LatLon } from '../../../api/types.gen';
import { MS_PER_MINUTE } from '../../../lib/units';
import { mapStyle } from '../../../theme/map';
import { getBounds } from './geometry';

const PACK_MARGIN_M = 1000;
/** Mapbox batches zoom levels as 6 to 10 and 11 to 14. Closer views scale the vector tiles. */
const ZOOM_RANGE = { minZoom: 6, maxZoom: 14 };
/** The library emits no event for a download that completes without progress. */
const DOWNLOAD_TIMEOUT_MS = 10 * MS_PER_MINUTE;

type ProgressListener = Parameters<typeof offlineManager.subscribe>[1];
type ErrorListener = Parameters<typeof offlineManager.subscribe>[2];
type DownloadStarter = (onProgress: ProgressListener, onError: ErrorListener) => Promise<void>;

export async function listTilePacks(): Promise<string[]> {
  const packs = await offlineManager.getPacks();
  // `status` rejects for a pack whose download never began.
  const statuses = await Promise.all(packs.map((pack) => pack.status().catch(() => null)));
  return statuses.flatMap((status) => (status?.percentage === 100 ? [status.name] : []));
}

export async function downloadTilePack(name: string, coordinates: LatLon[]): Promise<void> {
  const bounds = getBounds(coordinates, PACK_MARGIN_M);
  if (!bounds) return;
  const existingPack = await offlineManager.getPack(name);

  const startDownload: DownloadStarter = async (onProgress, onError) => {
    if (existingPack) {
      await offlineManager.subscribe(name, onProgress, onError);
      await existingPack.resume();
    } else {
      await offlineManager.createPack(
        { name, styleURL: mapStyle.tileStyleUrl, bounds: [bounds.ne, bounds.sw], ...ZOOM_RANGE },
        onProgress,
        onError,
      );
    }
  };
  try {
    await waitForDownload(name, startDownload);
  } catch (error) {
    // An incomplete pack is not listed, so nothing else would delete it.
    await offlineManager.deletePack(name);
    throw error;
  }
}

/** `createPack` and `resume` resolve when a download starts; only the listeners report its end. */
function waitForDownload(name: string, startDownload: DownloadStarter): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const rejectDownload = (cause: string): void =>
      reject(new Error(`The download of tile pack ${name} failed: ${cause}`));
    timer = setTimeout(() => rejectDownload('timeout'), DOWNLOAD_TIMEOUT_MS);
    startDownload(
      (_pack, { state }) => state === OfflinePackDownloadState.Complete && resolve(),
      (_pack, { message }) => rejectDownload(message),
    ).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    offlineManager.unsubscribe(name);
  });
}
