import { fireEvent, screen } from '@testing-library/react-native';
import { startApiStandIn } from '../test/apiStandIn';
import { buildRaceDetail } from '../test/fixtures/api';
import { buildOutlineCourse } from '../test/fixtures/courses';
import { mockHardwareBack } from '../test/hardwareBack';
import { renderApp } from '../test/renderApp';

const races = [
  { name: 'Harbor Half', state: 'OR', date: '2026-06-07', distanceM: 21_097.5 },
  { name: 'Boston Marathon', state: 'MA', date: '2026-05-03', distanceM: 42_195 },
  { name: 'Prairie 10K', state: 'KS', date: '2026-05-10', distanceM: 10_000, isDateExpected: true },
].map((fields) => buildRaceDetail(buildOutlineCourse({ raceId: fields.state }), fields));

async function renderCatalog(options = {}) {
  await renderApp({ data: { races }, ...options });
  fireEvent.press(screen.getByText('Browse Races'));
}

async function renderLoadedCatalog() {
  await renderCatalog();
  await screen.findByText('Harbor Half');
}

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

const getRaceNames = () => getTexts(/^(Harbor|Boston|Prairie) /);

describe('RaceCatalogScreen', () => {
  it('lists races by date under their months', async () => {
    await renderLoadedCatalog();

    expect(getTexts(/2026$|^(Harbor|Boston|Prairie) /)).toEqual([
      'May 2026',
      'Boston Marathon',
      'Prairie 10K',
      'June 2026',
      'Harbor Half',
    ]);
  });

  it('marks a date that is derived from an earlier year', async () => {
    await renderLoadedCatalog();

    expect(screen.getByText('Expected May 10 · Norton, KS')).toBeOnTheScreen();
  });

  it('finds a race despite a typing error', async () => {
    await renderLoadedCatalog();

    fireEvent.changeText(screen.getByLabelText('Search by race or city'), 'bostn');

    expect(getRaceNames()).toEqual(['Boston Marathon']);
  });

  it('filters by distance', async () => {
    await renderLoadedCatalog();

    fireEvent.press(screen.getByText('Half'));

    expect(getRaceNames()).toEqual(['Harbor Half']);
  });

  it('filters by state', async () => {
    await renderLoadedCatalog();

    fireEvent.press(screen.getByLabelText('State'));
    fireEvent(await screen.findByLabelText('Show races in'), 'valueChange', 'KS');
    fireEvent.press(screen.getByText('Done'));

    expect(getRaceNames()).toEqual(['Prairie 10K']);
  });

  it("closes the state sheet on Android's back button", async () => {
    const pressBack = mockHardwareBack();
    await renderLoadedCatalog();
    fireEvent.press(screen.getByLabelText('State'));
    await screen.findByText('Filter by state');

    pressBack();

    expect(screen.queryByText('Filter by state')).toBeNull();
  });

  it('clears a search that matches nothing', async () => {
    await renderLoadedCatalog();
    fireEvent.changeText(screen.getByLabelText('Search by race or city'), 'zzzz');

    fireEvent.press(await screen.findByText('Show all races'));

    expect(getRaceNames()).toHaveLength(3);
  });

  it('loads the catalog on Retry after a failure', async () => {
    const server = await startApiStandIn({ races });
    server.injectFault('GET /races', { status: 500 }, 1);
    await renderCatalog({ server });

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByText('Harbor Half')).toBeOnTheScreen();
  });
});
