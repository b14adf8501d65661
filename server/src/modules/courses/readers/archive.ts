import { unzipSync, type UnzipFileInfo } from 'fflate';
import { MAX_ROUTE_FILE_BYTES, RouteFileError } from '../route-file-error.js';

/** Excludes dotfiles, which macOS adds to an archive beside each real file. */
export function isRouteFileName(path: string): boolean {
  return /(^|\/)[^./][^/]*\.(gpx|kml|kmz|geojson|tcx|fit)$/i.test(path);
}

/** Returns the route files in a KMZ or ZIP archive. Sizes are checked before inflating. */
export function extractRouteFiles(bytes: Uint8Array): Uint8Array[] {
  let expandedBytes = 0;
  const filter = (file: UnzipFileInfo): boolean => {
    expandedBytes += file.originalSize;
    if (expandedBytes > MAX_ROUTE_FILE_BYTES) {
      throw new RouteFileError('This archive expands past 25 MB, the limit for a route file.');
    }
    return isRouteFileName(file.name) && !/\.kmz$/i.test(file.name);
  };
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch (error) {
    if (error instanceof RouteFileError) throw error;
    throw new RouteFileError('This archive is truncated or damaged. Download it again.', {
      cause: error,
    });
  }
}
