import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RaceDetail } from '../../../api/types.gen';
import { colors, spacing } from '../../../theme';
import {
  Button,
  Card,
  Header,
  IconDisc,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenTitle,
  Text,
} from '../../ui';
import { RemoveRouteAction } from './RemoveRouteAction';

interface ImportIntroProps {
  detail: RaceDetail | undefined;
  onChooseFile: () => void;
}

export function ImportIntro({ detail, onChooseFile }: ImportIntroProps): ReactElement {
  const footer = (
    <>
      <OfflineBanner message="You’re offline. Reconnect to import a route." />
      <Button
        label={detail?.hasOwnRoute ? 'Replace the file' : 'Choose a file'}
        icon="folder-open"
        onPress={onChooseFile}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <ScreenTitle
        title={detail?.hasOwnRoute ? 'Your route' : 'Import a route'}
        subtitle={detail?.race.name ?? 'Add any race from its course file.'}
      />
      <Card style={styles.formats}>
        <IconDisc name="document-attach" size={56} color={colors.primary} />
        <Text variant="headline" align="center">
          GPX, KML, KMZ, GeoJSON, TCX, FIT
        </Text>
        <Text variant="caption" align="center">
          Download it from the course page of the race, or export it from Strava, Garmin Connect or
          Google My Maps.
        </Text>
      </Card>
      <ListRow
        icon="navigate"
        iconColor={colors.primary}
        title="Every turn"
        subtitle="Called before you reach it."
      />
      <ListRow
        icon="trending-up"
        iconColor={colors.caution}
        title="Hills and water"
        subtitle="Read from the file, where it has them."
      />
      <ListRow
        icon="lock-closed"
        title="Private"
        subtitle="Only your account has this route."
        hasDivider={false}
      />
      {detail && <RemoveRouteAction detail={detail} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  formats: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
});
