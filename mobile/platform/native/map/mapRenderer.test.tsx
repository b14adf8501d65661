import { offlineManager, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMapRenderer } from './mapRenderer';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  OfflinePackDownloadState: { Complete: 'complete' },
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
  offlineManager: {
    createPack: jest.fn(),
    deletePack: jest.fn(),
    getPack: jest.fn(),
    getPacks: jest.fn(async () => []),
    subscribe: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));

const TOKEN = 'pk.test';
const ROUTE = [
  { lat: 42.2, lon: -71.5 },
  { lat: 42.3, lon: -71.1 },
];

async function renderMap(props = {}) {
  const { MapView } = createMapRenderer(TOKEN);
  render(
    <MapView
      lines={[{ id: 'route', coordinates: ROUTE }]}
      markers={[{ id: 'runner', coordinate: { lat: 40, lon: -70 }, label: 'You' }]}
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      onLoadError={jest.fn()}
      {...props}
    />,
  );
  await advanceTime(0);
  return screen.UNSAFE_getByType('MapView');
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('initialization', () => {
  it('never calls Mapbox without a token', async () => {
    const renderer = createMapRenderer(null);

    await renderer.downloadTilePack('race@1', ROUTE);

    expect(renderer.MapView).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
    expect(offlineManager.createPack).not.toHaveBeenCalled();
  });

  it('does not call Mapbox at launch', () => {
    createMapRenderer(TOKEN);

    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('disables telemetry on first use', async () => {
    await createMapRenderer(TOKEN).listTilePacks();

    expect(setAccessToken).toHaveBeenCalledWith(TOKEN);
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('MapView', () => {
  it('draws lines and markers as longitude and latitude', async () => {
    await renderMap();

    const sources = screen.UNSAFE_getAllByType('ShapeSource');
    expect(sources.flatMap(({ props }) => props.shape.features)).toMatchObject([
      {
        geometry: {
          coordinates: [
            [-71.5, 42.2],
            [-71.1, 42.3],
          ],
        },
      },
      { geometry: { coordinates: [-70, 40] }, properties: { label: 'You' } },
    ]);
  });

  it.each([
    ['the lines', {}, [-71.5, 42.2]],
    ['the markers when there is no line', { lines: [] }, [-70, 40]],
  ])('fits the camera to %s', async (_target, props, expectedSouthWest) => {
    await renderMap(props);

    const { sw } = screen.UNSAFE_getByType('Camera').props.bounds;
    expect(sw).toEqual(expectedSouthWest.map((degrees) => expect.closeTo(degrees)));
  });

  it('reports the coordinate of a press', async () => {
    const onPressCoordinate = jest.fn();
    const map = await renderMap({ onPressCoordinate });

    fireEvent.press(map, { geometry: { coordinates: [-71.2, 42.25] } });

    expect(onPressCoordinate).toHaveBeenCalledWith({ lat: 42.25, lon: -71.2 });
  });

  it('reports a load error when no style has loaded after 5 s', async () => {
    const onLoadError = jest.fn();
    await renderMap({ onLoadError });

    await advanceTime(5000);

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('reports no load error once the style has loaded', async () => {
    const onLoadError = jest.fn();
    fireEvent(await renderMap({ onLoadError }), 'didFinishLoadingStyle');

    await advanceTime(60_000);

    expect(onLoadError).not.toHaveBeenCalled();
  });
});

describe('tile packs', () => {
  const downloadPack = () => createMapRenderer(TOKEN).downloadTilePack('race@1', ROUTE);

  it('lists only complete packs', async () => {
    offlineManager.getPacks.mockResolvedValueOnce([
      { status: async () => ({ name: 'complete', percentage: 100 }) },
      { status: async () => ({ name: 'partial', percentage: 40 }) },
      { status: () => Promise.reject(new Error('No such region')) },
    ]);

    expect(await createMapRenderer(TOKEN).listTilePacks()).toEqual(['complete']);
  });

  it('requests a box around the route, northeast corner first', async () => {
    void downloadPack();
    await advanceTime(0);

    const [{ bounds }] = offlineManager.createPack.mock.lastCall;
    expect(bounds.flat().map((degrees) => degrees.toFixed(2))).toEqual([
      '-71.09',
      '42.31',
      '-71.51',
      '42.19',
    ]);
  });

  it('resolves only when the download is complete', async () => {
    const onResolve = jest.fn();
    void downloadPack().then(onResolve);
    await advanceTime(0);
    const [, emitProgress] = offlineManager.createPack.mock.lastCall;

    await act(async () => emitProgress({}, { state: 'active' }));
    expect(onResolve).not.toHaveBeenCalled();

    await act(async () => emitProgress({}, { state: 'complete' }));
    expect(onResolve).toHaveBeenCalled();
  });

  it('resumes an incomplete pack of the same name', async () => {
    const pack = { resume: jest.fn() };
    offlineManager.getPack.mockResolvedValueOnce(pack);

    void downloadPack();
    await advanceTime(0);

    expect(pack.resume).toHaveBeenCalled();
    expect(offlineManager.createPack).not.toHaveBeenCalled();
  });

  it('deletes a pack whose download fails', async () => {
    offlineManager.createPack.mockImplementationOnce(async (_options, _emitProgress, emitError) =>
      emitError({}, { message: 'No connection' }),
    );

    await expect(downloadPack()).rejects.toThrow('No connection');
    expect(offlineManager.deletePack).toHaveBeenCalledWith('race@1');
  });

  it('rejects a download that never reports its end', async () => {
    const rejection = expect(downloadPack()).rejects.toThrow('timeout');

    await advanceTime(600_000);

    await rejection;
  });
});
