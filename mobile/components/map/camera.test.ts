import { FITTED_CAMERA, MAX_ZOOM, panCamera, zoomCamera } from './camera';

const SIZE = { width: 300, height: 200 };
const FOCUS = { x: 100, y: 80 };
const ZOOMED_CAMERA = zoomCamera(FITTED_CAMERA, { factor: 4, focus: FOCUS }, SIZE);

function applyCamera({ zoom, offset }, { x, y }) {
  return { x: x * zoom + offset.x, y: y * zoom + offset.y };
}

it('keeps the focus at its pixel while zooming', () => {
  expect(applyCamera(ZOOMED_CAMERA, FOCUS)).toEqual(FOCUS);
});

it('moves the focus to the destination', () => {
  const destination = { x: 150, y: 100 };
  const camera = zoomCamera(FITTED_CAMERA, { factor: 4, focus: FOCUS, destination }, SIZE);
  expect(applyCamera(camera, FOCUS)).toEqual(destination);
});

it('limits the zoom to MAX_ZOOM', () => {
  expect(zoomCamera(ZOOMED_CAMERA, { factor: 1000, focus: FOCUS }, SIZE).zoom).toBe(MAX_ZOOM);
});

it('returns to the fitted camera when zoomed out around any focus', () => {
  const focus = { x: 290, y: 10 };
  expect(zoomCamera(ZOOMED_CAMERA, { factor: 0.1, focus }, SIZE)).toEqual(FITTED_CAMERA);
});

it('stops a pan at the edges of the fitted map', () => {
  expect(panCamera(ZOOMED_CAMERA, { x: 5000, y: -5000 }, SIZE).offset).toEqual({ x: 0, y: -600 });
});
