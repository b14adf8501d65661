import type { ReactElement } from 'react';
import type { RaceDetail } from '../api/types.gen';
import { ImportIntro } from '../components/race/import/ImportIntro';
import { ImportQuestionList } from '../components/race/import/ImportQuestionList';
import { NewRaceDraft } from '../components/race/import/NewRaceDraft';
import { RaceRouteDraft } from '../components/race/import/RaceRouteDraft';
import { UploadStatus } from '../components/race/import/UploadStatus';
import { useRouteUpload } from '../components/race/import/useRouteUpload';
import { RaceLoader } from '../components/race/RaceLoader';
import { Button, Header, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/routes';
import { isRejection } from '../services/api/errors';

/** Imports a route for the race in the params, or else as a new private race. */
export function RouteImportScreen({ route }: RootScreenProps<'RouteImport'>): ReactElement {
  const raceId = route.params?.raceId;
  if (raceId === undefined) return <ImportSteps />;
  return <RaceLoader raceId={raceId}>{(detail) => <ImportSteps detail={detail} />}</RaceLoader>;
}

function ImportSteps({ detail }: { detail?: RaceDetail }): ReactElement {
  const upload = useRouteUpload(detail?.race.id);
  const preview = upload.result?.preview;

  if (upload.fileName === undefined)
    return <ImportIntro detail={detail} onChooseFile={upload.chooseFile} />;
  if (preview && 'draft' in preview) {
    const Draft = detail ? RaceRouteDraft : NewRaceDraft;
    return <Draft draft={preview.draft} upload={upload} />;
  }
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label="Choose another file"
          variant={upload.error && isRejection(upload.error) ? 'primary' : 'secondary'}
          onPress={upload.chooseFile}
        />
      }
    >
      {preview && !upload.isPending && !upload.error ? (
        <ImportQuestionList question={preview.question} onAnswer={upload.applyOptions} />
      ) : (
        <UploadStatus upload={upload} />
      )}
    </Screen>
  );
}
