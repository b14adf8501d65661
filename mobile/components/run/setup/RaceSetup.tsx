import type { ReactElement } from 'react';
import type { ProfileRace } from '../../../api/types.gen';
import { useRacePlan } from '../../../hooks/run/useRacePlan';
import { useRunController } from '../../../hooks/run/useRun';
import { ShareCard } from '../../live/share/ShareCard';
import { Header, OfflineBanner, Screen } from '../../ui';
import { GoalEditor } from './GoalEditor';
import { PlanOptions } from './PlanOptions';
import { ReadyCheck } from './ReadyCheck';
import { StartButton } from './StartButton';

export function RaceSetup({ profileRace }: { profileRace: ProfileRace }): ReactElement {
  const { race } = profileRace;
  const [plan, updatePlan] = useRacePlan(profileRace);
  const runController = useRunController();

  function enterCorral(): Promise<void> {
    const { goalTimeSec, pacingStrategy, runWalk } = plan;
    return runController.prepareRun({ race, goalTimeSec, pacingStrategy, runWalk });
  }

  return (
    <Screen
      header={<Header title={race.name} />}
      footer={<StartButton label="Go to the corral" onStart={enterCorral} />}
    >
      <OfflineBanner message="You’re offline. Coaching works without a connection." />
      <GoalEditor
        goalTimeSec={plan.goalTimeSec}
        distanceM={race.distanceM}
        onChange={(goalTimeSec) => updatePlan({ goalTimeSec })}
      />
      <PlanOptions plan={plan} onChange={updatePlan} />
      <ShareCard race={race} />
      <ReadyCheck />
    </Screen>
  );
}
