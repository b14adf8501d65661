import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSaveRaceRoute } from '../../../hooks/data/useRouteImport';
import { showToast } from '../../ui';
import { DraftPreview, type DraftProps } from './DraftPreview';

export function RaceRouteDraft({ draft, upload }: DraftProps): ReactElement {
  const navigation = useNavigation();
  const saving = useSaveRaceRoute(draft.course.raceId);

  function saveRoute(): void {
    saving.mutate(draft.id, {
      onSuccess() {
        showToast('Route saved');
        navigation.goBack();
      },
    });
  }

  return (
    <DraftPreview
      draft={draft}
      upload={upload}
      saveLabel="Use this route"
      saveState={saving}
      onSave={saveRoute}
    />
  );
}
