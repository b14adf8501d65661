import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { User } from '../../api/types.gen';
import { useUpdateAccount } from '../../hooks/data/useAccount';
import { useExportAccount } from '../../hooks/data/useExports';
import type { RootNavigation } from '../../navigation/routes';
import { colors } from '../../theme';
import { describeRequestError } from '../app/requestErrors';
import { ListRow, SectionHeader, showToast, Switch } from '../ui';

export function PrivacySettings({ user }: { user: User }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const updateAccount = useUpdateAccount();
  const { mutate: exportAccount, isPending: isExporting } = useExportAccount();

  function handleExport(): void {
    if (isExporting) return;
    exportAccount(undefined, {
      onError: (error) => showToast(describeRequestError(error), 'error'),
    });
  }

  return (
    <>
      <SectionHeader title="Privacy" />
      <ListRow
        icon="shield-checkmark"
        title="How your data is used"
        subtitle="What is shared, and with whom"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="map"
        title="Improve course accuracy"
        subtitle="Anonymous data from your races helps correct course maps"
        trailing={
          <Switch
            label="Improve course accuracy"
            value={user.contributesCourseData}
            onValueChange={(contributesCourseData) => updateAccount({ contributesCourseData })}
          />
        }
      />
      <ListRow
        icon="ban"
        title="Blocked supporters"
        subtitle="They can’t follow or message you"
        onPress={() => navigation.navigate('BlockedSenders')}
      />
      <ListRow
        icon="download"
        title="Export my data"
        subtitle={isExporting ? 'Preparing your file…' : 'Runs, races and settings in one file'}
        trailing={isExporting ? <ActivityIndicator color={colors.primary} /> : undefined}
        onPress={handleExport}
      />
    </>
  );
}
