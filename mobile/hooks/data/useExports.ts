import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { exportAccount } from '../../api/sdk.gen';
import type { Run } from '../../api/types.gen';
import { formatGpx } from '../../engine/summary';
import { removeAccents } from '../../lib/text';
import type { Operation } from '../../services/api/apiClient';
import { useAccountServices, useServices } from '../useServices';
import { useLoadRunSamples } from './useRuns';

const ACCOUNT_EXPORT_TIMEOUT_MS = 300_000;

/** Rejects a captive portal's page without parsing the export, which can be tens of megabytes. */
const jsonObjectTextSchema = z.string().startsWith('{');

const fetchAccountExport: Operation<string> = async (options) => {
  const { data } = await exportAccount({ ...options, parseAs: 'text' });
  return { data: jsonObjectTextSchema.parse(data) };
};

export class EmptyTrackError extends Error {
  constructor(runId: string) {
    super(`Run ${runId} has 0 samples; the minimum for a GPX file is 1`);
  }
}

/** "milecall-2026-04-20-boston-marathon.gpx": only characters that every file system accepts. */
function buildFileName(instant: string | number, title: string, extension: string): string {
  const date = formatISO(instant, { representation: 'date' });
  const words =
    removeAccents(title)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${['milecall', date, ...words].join('-')}.${extension}`;
}

/** Opens the share sheet with a run's track as GPX. */
export function useExportRun(): UseMutationResult<void, Error, Run> {
  const { sharing } = useServices().platform;
  const loadSamples = useLoadRunSamples();
  return useMutation({
    async mutationFn(run) {
      const samples = await loadSamples(run);
      if (samples.length === 0) throw new EmptyTrackError(run.id);
      await sharing.shareFile({
        name: buildFileName(run.startedAt, run.title, 'gpx'),
        mimeType: 'application/gpx+xml',
        content: formatGpx(run.title, samples),
      });
    },
  });
}

/** Opens the share sheet with the account's data as JSON. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { clock, sharing } = useServices().platform;
  const { api, syncQueue } = useAccountServices();
  return useMutation({
    async mutationFn() {
      await syncQueue.flushQueue();
      const content = await api.sendRequest(fetchAccountExport, {
        timeoutMs: ACCOUNT_EXPORT_TIMEOUT_MS,
      });
      const name = buildFileName(clock.getTimeMs(), 'my data', 'json');
      await sharing.shareFile({ name, mimeType: 'application/json', content });
    },
  });
}
