import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useReadyCheck } from '../../../hooks/run/useReadyCheck';
import { Banner, Button } from '../../ui';

interface StartButtonProps {
  label: string;
  /** Rejects if location updates cannot start. */
  onStart: () => Promise<void>;
}

/** Location is the only requirement for a start; while it is missing, the button asks for it. */
export function StartButton({ label, onStart }: StartButtonProps): ReactElement {
  const { readiness, canStart, fixItem } = useReadyCheck();
  const start = useMutation({ mutationFn: onStart, networkMode: 'always' });

  if (readiness && !canStart) {
    return (
      <Button
        label="Allow location to start"
        icon="location"
        onPress={() => void fixItem('location')}
      />
    );
  }
  return (
    <>
      {start.isError && (
        <Banner
          tone="error"
          message="GPS didn’t start. Check that location is on, and try again."
        />
      )}
      <Button
        label={label}
        isDisabled={!readiness}
        isLoading={start.isPending}
        onPress={() => start.mutate()}
      />
    </>
  );
}
