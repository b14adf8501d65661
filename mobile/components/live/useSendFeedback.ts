import { useServices } from '../../hooks/useServices';
import { showToast } from '../ui';

/** Returns a function that tells the sender whether the outbox took a message or a cheer. */
export function useSendFeedback(): (isQueued: boolean) => void {
  const { haptics } = useServices().platform;
  return (isQueued) => {
    haptics.playPattern(isQueued ? 'success' : 'warning');
    if (!isQueued) showToast('Too many messages are waiting to send. Try again soon.', 'caution');
  };
}
