import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { COACHES } from '../../../engine/coach/roster';
import { useCoachId } from '../../../hooks/data/useAccount';
import { useRunController } from '../../../hooks/run/useRun';
import type { RootNavigation } from '../../../navigation/routes';
import { sizes } from '../../../theme';
import { CoachAvatar } from '../../coach/CoachAvatar';
import { ShareCard } from '../../live/share/ShareCard';
import { Header, ListRow, Screen, ScreenTitle } from '../../ui';
import { ReadyCheck } from './ReadyCheck';
import { StartButton } from './StartButton';

export function QuickRunSetup(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const runController = useRunController();
  const coachId = useCoachId();
  const coach = COACHES[coachId];

  return (
    <Screen
      header={<Header />}
      footer={
        <StartButton label="Start run" onStart={() => runController.prepareRun({ race: null })} />
      }
    >
      <ScreenTitle title="Quick Run" subtitle="Any route. Put in your headphones and go." />
      <ListRow
        title={coach.name}
        subtitle={coach.description}
        accessibilityLabel={`Change coach, ${coach.name}`}
        leading={<CoachAvatar coachId={coachId} size={sizes.thumbnail} />}
        hasDivider={false}
        onPress={() => navigation.navigate('CoachPicker')}
      />
      <ShareCard />
      <ReadyCheck />
    </Screen>
  );
}
