import { useState, type ReactElement } from 'react';
import type { BadgeCode } from '../api/types.gen';
import { formatBadgeProgress } from '../components/badges/badgeCatalog';
import { BadgeGrid } from '../components/badges/BadgeGrid';
import { BadgeSheet } from '../components/badges/BadgeSheet';
import { ErrorState, Header, OfflineBanner, Screen, ScreenTitle, Text } from '../components/ui';
import { useUnits } from '../hooks/data/useAccount';
import { useBadges } from '../hooks/data/useBadges';
import type { RootScreenProps } from '../navigation/routes';

export function BadgesScreen({ navigation }: RootScreenProps<'Badges'>): ReactElement {
  const { data: badges, isError, refetch } = useBadges();
  const units = useUnits();
  const [selectedCode, setSelectedCode] = useState<BadgeCode>('first_run');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openBadge(code: BadgeCode): void {
    setSelectedCode(code);
    setIsSheetOpen(true);
  }

  function openRun(runId: string): void {
    setIsSheetOpen(false);
    navigation.push('RunSummary', { runId });
  }

  return (
    <Screen header={<Header />} onRefresh={refetch}>
      <ScreenTitle
        title="Badges"
        trailing={badges && <Text variant="bodyStrong">{formatBadgeProgress(badges)}</Text>}
      />
      {badges && <OfflineBanner />}
      {isError ? (
        <ErrorState title="Couldn’t load your badges" onRetry={refetch} />
      ) : (
        <BadgeGrid badges={badges} units={units} onSelect={openBadge} />
      )}
      <BadgeSheet
        isOpen={isSheetOpen}
        code={selectedCode}
        badges={badges ?? []}
        units={units}
        onOpenRun={openRun}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
