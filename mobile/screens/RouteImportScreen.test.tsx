import { fireEvent, screen } from '@testing-library/react-native';
import type * as Api from '../api/types.gen';
import { buildRaceDetail } from '../test/fixtures/api';
import { buildCourse } from '../test/fixtures/courses';
import { renderApp, type RenderedApp } from '../test/renderApp';

const DRAFT_ID = '00000000-0000-4000-8000-00000000000d';
const FILE_TEXT = '<gpx/>';
const detail = buildRaceDetail();
const draft: Api.RouteDraft = {
  id: DRAFT_ID,
  name: 'Club_10K',
  measuredDistanceM: 10_120,
  distanceOptionsM: [10_000, 10_120],
  hasElevation: true,
  course: buildCourse(),
};
const lineQuestion: Api.ImportQuestion = {
  kind: 'line',
  lines: [
    { id: '1', name: 'Long loop', lengthM: 10_120 },
    { id: '2', name: 'Short loop', lengthM: 5000 },
  ],
};

async function openCatalog(race = detail, questions: Api.ImportQuestion[] = []) {
  const app = await renderApp({ data: { races: [race] } });
  const { addRoute } = app.server;
  addRoute<Api.CreateRouteDraftData, Api.RoutePreview>('post', '/route-drafts', () => {
    const question = questions.shift();
    return question ? { question } : { draft };
  });
  addRoute<Api.CreateRaceData, Api.RaceDetail>('post', '/races', () => detail);
  addRoute<Api.SaveRaceRouteData, Api.RaceDetail>('put', '/races/{raceId}/route', () => ({
    ...detail,
    hasOwnRoute: true,
  }));
  addRoute<Api.RemoveRaceRouteData, Api.RaceDetail>(
    'delete',
    '/races/{raceId}/route',
    () => detail,
  );
  addRoute<Api.DeleteRaceData>('delete', '/races/{raceId}', () => undefined);
  fireEvent.press(await screen.findByText('Browse Races'));
  return app;
}

async function chooseFile(app: RenderedApp, sizeBytes = FILE_TEXT.length) {
  await app.setDevice({
    pickedFile: { name: 'club.gpx', sizeBytes, content: new Blob([FILE_TEXT]) },
  });
  fireEvent.press(await screen.findByText('Choose a file'));
}

function getUploads({ server }: RenderedApp) {
  return server.getRequests('POST /route-drafts');
}

describe('importing a new race', () => {
  async function openImport(questions: Api.ImportQuestion[] = []) {
    const app = await openCatalog(detail, questions);
    fireEvent.press(await screen.findByLabelText('Add a race from a route file'));
    return app;
  }

  it('uploads the file, then creates the race and opens it', async () => {
    const app = await openImport();
    await chooseFile(app);
    fireEvent.changeText(await screen.findByLabelText('Race date'), 'Oct 11, 2026');
    fireEvent.press(await screen.findByText('Add this race'));
    await screen.findByText('Course data');
    expect(String(getUploads(app)[0]?.body)).toBe(FILE_TEXT);
    expect(app.server.getRequests('POST /races')[0]?.body).toEqual({
      draftId: DRAFT_ID,
      name: 'Club 10K',
      date: '2026-10-11',
    });
  });

  it('requires a date', async () => {
    await chooseFile(await openImport());
    fireEvent.press(await screen.findByText('Add this race'));
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a date/);
  });

  it('sends the answers to both questions', async () => {
    const app = await openImport([
      lineQuestion,
      { kind: 'elevationUnit', minElevation: 800, maxElevation: 1200 },
    ]);
    await chooseFile(app);
    fireEvent.press(await screen.findByText(/Short loop/));
    fireEvent.press(await screen.findByText('Feet'));
    await screen.findByText('Check the route');
    expect(getUploads(app).at(-1)?.query).toEqual({ lineId: '2', elevationUnit: 'ft' });
  });

  it("shows the server's reason for refusing a file", async () => {
    const app = await openImport();
    app.server.injectFault('POST /route-drafts', { status: 422, message: 'This file is empty.' });
    await chooseFile(app);
    expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
  });

  it('retries a failed upload without a second pick', async () => {
    const app = await openImport();
    app.server.injectFault('POST /route-drafts', { status: 503 }, 1);
    await chooseFile(app);
    fireEvent.press(await screen.findByText('Retry'));
    expect(await screen.findByText('Check the route')).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    const app = await openImport();
    await chooseFile(app, 30_000_000);
    await screen.findByText(/larger than 25 MB/);
    expect(getUploads(app)).toEqual([]);
  });
});

describe('the route of an existing race', () => {
  it('saves the previewed route and returns to the race', async () => {
    const app = await openCatalog();
    fireEvent.press(await screen.findByText('Test Race'));
    fireEvent.press(await screen.findByText(/Import the route file/));
    await chooseFile(app);
    fireEvent.press(await screen.findByText('Use this route'));
    await screen.findByText('Your route file');
    expect(getUploads(app)[0]?.query).toEqual({ raceId: detail.race.id });
  });

  it('removes an imported route after a confirmation', async () => {
    await openCatalog({ ...detail, hasOwnRoute: true });
    fireEvent.press(await screen.findByText('Test Race'));
    fireEvent.press(await screen.findByText(/Your route file/));
    fireEvent.press(await screen.findByText('Remove my route'));
    fireEvent.press(await screen.findByText('Remove route'));
    expect(await screen.findByText('Import the route file')).toBeOnTheScreen();
  });

  it('deletes a private race after a confirmation', async () => {
    const app = await openCatalog(buildRaceDetail(buildCourse(), { origin: 'private' }));
    fireEvent.press(await screen.findByText('Test Race'));
    fireEvent.press(await screen.findByText(/Your route file/));
    fireEvent.press(await screen.findByText('Delete this race'));
    fireEvent.press(await screen.findByText('Delete race'));
    await screen.findByText('Race deleted');
    expect(app.server.getRequests(`DELETE /races/${detail.race.id}`)).toHaveLength(1);
  });
});
