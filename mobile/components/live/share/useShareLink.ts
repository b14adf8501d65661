import { useServices } from '../../../hooks/useServices';
import { formatShareCode } from '../../../lib/shareCode';
import type { LocalShare } from '../../../services/resources/shares';
import { showToast } from '../../ui';

/** Returns a function that opens the phone's share sheet, or null until the share has a code. */
export function useShareLink({ code, url }: LocalShare, raceName?: string): (() => void) | null {
  const { sharing } = useServices().platform;
  if (!code || !url) return null;
  const invitation = raceName ? `Follow me live at ${raceName}` : 'Follow my run live';
  const text = `${invitation} and send a cheer that I’ll hear as I run: ${url}\nMilecall code: ${formatShareCode(code)}`;
  return () =>
    void sharing.shareText(text).catch(() => showToast('Couldn’t open the share sheet.', 'error'));
}
