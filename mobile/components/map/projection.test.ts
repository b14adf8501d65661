import { getDistanceM, offsetPosition } from '../../lib/geo';
import { COURSE_ORIGIN } from '../../test/fixtures/courses';
import { applyCamera, createUniformPadding, fitProjection } from './projection';

const viewport = { width: 300, height: 200, padding: createUniformPadding(20) };
const northEast = offsetPosition(COURSE_ORIGIN, { x: 1000, y: 1000 });

it('centers a route with north up and one scale on both axes', () => {
  const pixel = fitProjection([COURSE_ORIGIN, northEast], viewport)?.toPixel(northEast);

  expect(pixel).toEqual({ x: expect.closeTo(230), y: expect.closeTo(20) });
});

it('converts a pixel back to its coordinate', () => {
  const projection = fitProjection([COURSE_ORIGIN, northEast], viewport)!;

  expect(getDistanceM(projection.toCoordinate({ x: 230, y: 20 }), northEast)).toBeLessThan(0.1);
});

it('converts a pixel of a zoomed map back to its coordinate', () => {
  const camera = { zoom: 4, offset: { x: -700, y: -30 } };
  const projection = applyCamera(fitProjection([COURSE_ORIGIN, northEast], viewport)!, camera);
  expect(getDistanceM(projection.toCoordinate({ x: 220, y: 50 }), northEast)).toBeLessThan(0.1);
});

it('centers a single coordinate', () => {
  expect(fitProjection([northEast], viewport)?.toPixel(northEast)).toEqual({ x: 150, y: 100 });
});

it('returns null without coordinates', () => {
  expect(fitProjection([], viewport)).toBeNull();
});
