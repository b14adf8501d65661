import { useState, type ReactElement } from 'react';
import { useDeleteAccount, useSignOut } from '../../hooks/data/useAuth';
import { useHasUnsyncedChanges, useUnsyncedRunIds } from '../../hooks/data/useSyncStatus';
import { formatCount } from '../../lib/format';
import { colors } from '../../theme';
import { describeRequestError } from '../app/requestErrors';
import { ConfirmSheet, ListRow, SectionHeader } from '../ui';

interface SignOutPrompt {
  title: string;
  message: string;
  confirmLabel: string;
}

function getSignOutPrompt(hasUnsyncedChanges: boolean, unsyncedRunCount: number): SignOutPrompt {
  if (!hasUnsyncedChanges) {
    return {
      title: 'Sign out?',
      message:
        'Your runs and saved courses are removed from this phone. They stay in your account for when you sign back in.',
      confirmLabel: 'Sign out of this phone',
    };
  }
  const subject = unsyncedRunCount > 0 ? formatCount(unsyncedRunCount, 'run') : 'Changes';
  return {
    title: `${subject} not synced yet`,
    message:
      'Signing out clears this phone, and anything that hasn’t synced is lost for good. Connect to the internet and let Milecall finish first.',
    confirmLabel: 'Sign out anyway',
  };
}

export function AccountSettings({ email }: { email: string | null | undefined }): ReactElement {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const hasUnsyncedChanges = useHasUnsyncedChanges();
  const unsyncedRunCount = useUnsyncedRunIds().length;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openDeleteSheet(): void {
    deleteAccount.reset();
    setOpenSheet('delete');
  }

  return (
    <>
      <SectionHeader title="Account" />
      <ListRow
        icon="log-out"
        title="Sign out"
        subtitle={email ?? undefined}
        trailing={null}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="trash"
        iconColor={colors.error}
        title="Delete account"
        titleColor={colors.error}
        trailing={null}
        hasDivider={false}
        onPress={openDeleteSheet}
      />
      <ConfirmSheet
        {...getSignOutPrompt(hasUnsyncedChanges, unsyncedRunCount)}
        isOpen={openSheet === 'signOut'}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsyncedChanges}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete your account?"
        message="Every run, GPS track, race, badge and message is erased, along with what your coach remembers. This can’t be undone, so export your data first if you want a copy."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isLoading={deleteAccount.isPending}
        errorMessage={deleteAccount.error ? describeRequestError(deleteAccount.error) : undefined}
        onConfirm={() => deleteAccount.mutate()}
        onClose={closeSheet}
      />
    </>
  );
}
