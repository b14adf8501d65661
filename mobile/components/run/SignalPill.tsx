import type { ReactElement } from 'react';
import type { SignalQuality } from '../../engine/tracking';
import { useRunValue } from '../../hooks/run/useRun';
import { colors } from '../../theme';
import { StatusPill } from '../ui';

const SIGNAL_STYLES: Record<SignalQuality, { label: string; color: string }> = {
  searching: { label: 'Finding GPS', color: colors.textSecondary },
  good: { label: 'GPS good', color: colors.success },
  weak: { label: 'GPS weak', color: colors.caution },
  lost: { label: 'No GPS', color: colors.error },
};

export function SignalPill(): ReactElement {
  const signal = useRunValue(({ progress }) => progress.signal);
  return <StatusPill {...SIGNAL_STYLES[signal ?? 'searching']} />;
}
