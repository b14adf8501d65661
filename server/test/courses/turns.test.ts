import { describe, expect, it } from 'vitest';
import { createMarker, drawTrack, parseRoute, sampleTrack, toGpx } from '../support/route-files.js';

/** Parses "eastM,northM eastM,northM ...". */
async function listDirections(path: string) {
  const corners = path.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);
  const route = await parseRoute(toGpx([drawTrack(corners, undefined, 5)]));
  return route.pois.map((poi) => poi.direction);
}

function createPath(pointCount: number, getOffset: (index: number) => number[]) {
  return Array.from({ length: pointCount }, (_, index) => getOffset(index)).join(' ');
}

const zigzag = createPath(80, (index) => [index % 2 ? 8 : -8, index * 25]);
const bend = createPath(31, (index) => [
  200 * (1 - Math.cos(index / 19)),
  200 * Math.sin(index / 19),
]);

describe('turns', () => {
  it.each([
    ['a left corner', '0,0 0,1000 -1000,1000', ['left']],
    ['a right and a left 80 m apart', '0,0 0,1000 80,1000 80,2000', ['right', 'left']],
    ['two rights around a block', '0,0 0,1000 90,1000 90,0', ['right', 'right']],
    ['one turn in a wide intersection', '0,0 0,1000 17,1030 883,1530', ['right']],
    ['a turnaround', '0,0 0,1000 0,0', ['u-turn']],
    ['two laps of a straight road', '0,0 0,1000 0,0 0,1000 0,0', ['u-turn', 'u-turn', 'u-turn']],
    ['a turnaround across a median', '0,0 0,1000 15,1000 15,0', ['u-turn']],
  ])('finds %s', async (_name, path, expected) => {
    expect(await listDirections(path)).toEqual(expected);
  });

  it.each([
    ['a 30 degree kink', '0,0 0,1000 500,1866'],
    ['a bend with a 200 m radius', `0,-1000 ${bend} 1200,200`],
    ['watch zigzag', zigzag],
    ['a 30 m GPS spike', '0,0 0,1000 30,1005 0,1010 0,2000'],
    ['crossing the street', '0,0 0,1000 20,1000 20,2000'],
  ])('finds none in %s', async (_name, path) => {
    expect(await listDirections(path)).toEqual([]);
  });

  it('takes the street from a turn cue', async () => {
    const cue = createMarker('Turn right onto Water Street', [0, 3000]);
    expect((await parseRoute(toGpx([sampleTrack], [cue]))).pois).toMatchObject([
      { kind: 'turn', street: 'Water Street', title: 'Right turn onto Water Street' },
    ]);
  });
});
