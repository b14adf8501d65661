import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RunProgress } from '../../engine/tracking';
import type { RunController } from '../../services/run/runController';
import type { RunSnapshot } from '../../stores/runStore';
import { useAccountServices } from '../useServices';

/**
 * A value of the current run, or null without one. The component re-renders only when that value
 * changes by shallow comparison, so select rounded or formatted values.
 */
export function useRunValue<T>(selectValue: (run: RunSnapshot) => T): T | null {
  return useStore(
    useAccountServices().visibleRunStore,
    useShallow(({ run }) => run && selectValue(run)),
  );
}

export function useRunPhase(): RunProgress['state'] | null {
  return useRunValue(({ progress }) => progress.state);
}

export function useRunController(): RunController {
  return useAccountServices().runController;
}
