import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCreateRace } from '../../../hooks/data/useRouteImport';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../lib/format';
import type { RootNavigation } from '../../../navigation/routes';
import { FormTextField, showToast } from '../../ui';
import { DraftPreview, type DraftProps } from './DraftPreview';
import { createNewRaceSchema, parseRaceDate } from './newRaceForm';

export function NewRaceDraft({ draft, upload }: DraftProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const nowMs = useServices().platform.clock.getTimeMs();
  const creation = useCreateRace();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createNewRaceSchema(nowMs)),
    defaultValues: { name: draft.name.replace(/_/g, ' '), date: '' },
  });
  const date = parseRaceDate(useWatch({ control, name: 'date' }), nowMs);

  const createRace = handleSubmit((values) =>
    creation.mutate(
      { draftId: draft.id, ...values },
      {
        onSuccess({ race }) {
          showToast('Added to your profile');
          navigation.replace('RaceDetail', { raceId: race.id });
        },
      },
    ),
  );

  return (
    <DraftPreview
      draft={draft}
      upload={upload}
      saveLabel="Add this race"
      saveState={creation}
      onSave={createRace}
    >
      <FormTextField
        control={control}
        name="name"
        label="Race name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('date')}
      />
      <FormTextField
        control={control}
        name="date"
        label="Race date"
        placeholder="Month/day/year"
        hint={date && formatDate(date, 'full')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
      />
    </DraftPreview>
  );
}
