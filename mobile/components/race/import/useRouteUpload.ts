import { useState } from 'react';
import type { RoutePreview } from '../../../api/types.gen';
import { usePreviewRoute, type RouteUpload } from '../../../hooks/data/useRouteImport';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../ui';

/** The server's limit. Checking it here saves a long upload that would be refused. */
const MAX_FILE_MB = 25;
const BYTES_PER_MB = 1024 * 1024;

export interface RouteUploadState {
  /** The latest answer for the chosen file, with the request that it answers. */
  result: (RouteUpload & { preview: RoutePreview }) | undefined;
  fileName: string | undefined;
  isPending: boolean;
  error: Error | null;
  chooseFile: () => Promise<void>;
  applyOptions: (options: RouteUpload['query']) => void;
  retryUpload: () => void;
}

export function useRouteUpload(raceId: string | undefined): RouteUploadState {
  const { filePicker } = useServices().platform;
  const { mutate, variables, isPending, error } = usePreviewRoute();
  const [result, setResult] = useState<RouteUploadState['result']>();

  function sendUpload(upload: RouteUpload): void {
    mutate(upload, { onSuccess: (preview) => setResult({ ...upload, preview }) });
  }

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickFile().catch(() => {
      showToast('Couldn’t open that file. Save it to your phone and try again.', 'error');
    });
    if (!file) return;
    if (file.sizeBytes > MAX_FILE_MB * BYTES_PER_MB) {
      showToast(`That file is larger than ${MAX_FILE_MB} MB, the limit for a route.`, 'error');
      return;
    }
    setResult(undefined);
    sendUpload({ file, query: { raceId } });
  }

  return {
    result,
    fileName: variables?.file.name,
    isPending,
    error,
    chooseFile,
    applyOptions: (options) =>
      result && sendUpload({ file: result.file, query: { ...result.query, ...options } }),
    retryUpload: () => variables && sendUpload(variables),
  };
}
