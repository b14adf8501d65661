import { describe, expect, it } from 'vitest';
import { findHills } from '../../src/modules/courses/hills.js';
import { importRoute } from '../../src/modules/courses/import-route.js';
import { listDistances } from '../../src/modules/courses/series.js';
import {
  createProfile,
  drawTrack,
  getPosition,
  parseRoute,
  toGpx,
} from '../support/route-files.js';

function createGpx(getElevation?: (distM: number) => number) {
  return toGpx([
    drawTrack(
      [
        [0, 0],
        [0, 10_000],
      ],
      getElevation,
    ),
  ]);
}

async function listHills(getElevation: (distM: number) => number) {
  return (await parseRoute(createGpx(getElevation))).hills;
}

function getNoiseM(distM: number) {
  return 6 * Math.sin(distM * distM);
}

describe('hills', () => {
  it('measures a climb from its base to its crest', async () => {
    expect(await listHills(createProfile([3000, 100], [4000, 150]))).toEqual([
      {
        startDistM: 3000,
        endDistM: 4000,
        gainM: expect.closeTo(50, -1),
        avgGradePct: expect.closeTo(5, 0),
        isHardest: true,
      },
    ]);
  });

  it('marks a long climb as harder than a short, steeper one', async () => {
    const hills = await listHills(
      createProfile([1000, 100], [1200, 116], [5000, 116], [6500, 166]),
    );
    expect(hills.map((hill) => hill.isHardest)).toEqual([false, true]);
  });

  it('keeps a climb whole across a short flat', async () => {
    expect(
      await listHills(createProfile([1000, 100], [1500, 125], [1700, 125], [2200, 150])),
    ).toHaveLength(1);
  });

  it('finds a climb that ends at the finish', async () => {
    expect(await listHills(createProfile([9500, 100], [10_000, 125]))).toMatchObject([
      { endDistM: 10_000 },
    ]);
  });

  it('finds a gentle climb of 25 m', async () => {
    expect(await listHills(createProfile([3000, 100], [4400, 125]))).toMatchObject([
      { avgGradePct: 1.8 },
    ]);
  });

  it('joins a short hill to the long, gentle climb that continues it', async () => {
    expect(await listHills(createProfile([3000, 100], [3300, 112], [6300, 148]))).toMatchObject([
      { startDistM: expect.closeTo(3000, -2.5), gainM: expect.closeTo(48, -1) },
    ]);
  });

  it('finds no hill where a rise is no larger than the noise around it', async () => {
    const getElevation = createProfile([4400, 100], [4800, 114]);
    const distances = listDistances(10_000, 25);
    const elevation = distances.map((distM) => ({ distM, eleM: getElevation(distM) }));
    const noise = distances.map((distM) => ({ distM, eleM: 2 * getNoiseM(distM) }));
    expect(findHills(elevation)).toHaveLength(1);
    expect(findHills(elevation, noise)).toEqual([]);
  });

  it('finds one climb in a noisy profile', async () => {
    const getTrueElevation = createProfile([3000, 100], [4000, 150]);
    expect(await listHills((distM) => getTrueElevation(distM) + getNoiseM(distM))).toHaveLength(1);
  });

  it.each([
    ['a 1% slope', createProfile([0, 100], [10_000, 200])],
    ['noise on flat ground', (distM: number) => 100 + getNoiseM(distM)],
    ['the ravine under a bridge', createProfile([4000, 100], [4120, 70], [4240, 100])],
    [
      'the river under a long bridge',
      createProfile([4000, 100], [4080, 60], [5500, 60], [5580, 100]),
    ],
    ['an altimeter that settles', createProfile([100, 50], [140, 100])],
    [
      'missing values saved as 0',
      (distM: number) => (distM > 2000 && distM < 6000 ? 0 : 100 + distM / 1000),
    ],
    [
      'missing values saved as -9999',
      (distM: number) => (distM > 9000 ? -9999 : 100 + distM / 1000),
    ],
  ])('finds no hill in %s', async (_name, getElevation) => {
    expect(await listHills(getElevation)).toEqual([]);
  });
});

describe('the profile', () => {
  it.each([
    ['absent', undefined],
    ['constant', () => 12],
  ])('is empty when the elevation is %s', async (_name, getElevation) => {
    expect((await parseRoute(createGpx(getElevation))).elevation).toEqual([]);
  });

  it('removes barometer drift from a loop', async () => {
    const loop = drawTrack(
      [
        [0, 0],
        [0, 2000],
        [1000, 1000],
        [0, 0],
      ],
      (distM) => 100 + distM / 200,
    );
    const { elevation } = await parseRoute(toGpx([loop]));
    expect(elevation.at(-1)?.eleM).toBe(100);
  });
});

describe('a drawn line with dense points in its first kilometer', () => {
  const getElevation = createProfile([2000, 100], [3000, 150], [4000, 100]);
  const distances = [
    ...listDistances(980, 20),
    ...listDistances(9000, 180).map((distM) => 1000 + distM),
  ];
  const getEvenDistM = (index: number) => (index * 10_000) / (distances.length - 1);

  async function getFirstCrestM(getSampleDistM: (distM: number, index: number) => number) {
    const getNorthM = (distM: number) => Math.min(distM, 10_000 - distM);
    const outAndBack = distances.map((distM, index) => ({
      ...getPosition([0, getNorthM(distM)]),
      ele: getElevation(getNorthM(getSampleDistM(distM, index))),
    }));
    return (await parseRoute(toGpx([outAndBack]))).hills[0]?.endDistM;
  }

  it('keeps elevations that belong to their points', async () => {
    expect(await getFirstCrestM((distM) => distM)).toBeCloseTo(3000, -2.5);
  });

  it('realigns elevations that were sampled at even distances', async () => {
    expect(await getFirstCrestM((_, index) => getEvenDistM(index))).toBeCloseTo(3000, -2.5);
  });
});

describe('elevation in feet', () => {
  const gpx = createGpx(createProfile([2000, 800], [4000, 1200]));

  it('asks for the unit when meters would be too steep for a road', async () => {
    expect(await importRoute(Buffer.from(gpx))).toEqual({
      question: { kind: 'elevationUnit', minElevation: 800, maxElevation: 1200 },
    });
  });

  it.each([
    ['ft', 243.8],
    ['m', 800],
  ] as const)('applies elevationUnit %s', async (elevationUnit, expectedM) => {
    expect((await parseRoute(gpx, { elevationUnit })).elevation[0]?.eleM).toBe(expectedM);
  });
});
