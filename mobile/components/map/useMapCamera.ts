import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Size } from '../../hooks/useLayout';
import type { Vector } from '../../lib/geo';
import { FITTED_CAMERA, getCenter, panCamera, zoomCamera, type Camera } from './camera';

/** The zoom factor of a button press or a double tap. */
const ZOOM_STEP = 2;

interface MapCameraOptions {
  size: Size;
  isInteractive: boolean;
  /** Replaces the double tap, which would delay every single tap. */
  onTap?: (pixel: Vector) => void;
}

interface MapCamera {
  camera: Camera;
  gesture: ComposedGesture;
  /** Centers the map on `focus`, a pixel of the current view. */
  zoomIn: (focus?: Vector) => void;
  zoomOut: () => void;
  resetZoom: () => void;
}

/** The camera is React state, so that lines and labels are redrawn at their own size. */
export function useMapCamera({ size, isInteractive, onTap }: MapCameraOptions): MapCamera {
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const center = getCenter(size);

  function changeZoom(factor: number, focus: Vector, destination?: Vector): void {
    setCamera((current) => zoomCamera(current, { factor, focus, destination }, size));
  }

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      changeZoom(scaleChange, { x: focalX, y: focalY }),
    );
  // A fitted map has nowhere to move, so it leaves drags to a scrolling parent.
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(camera.zoom > 1)
    .averageTouches(true)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => panCamera(current, { x: changeX, y: changeY }, size)),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(isInteractive || onTap !== undefined)
    .numberOfTaps(onTap ? 1 : 2)
    .runOnJS(true)
    .onStart(({ x, y }) => (onTap ? onTap({ x, y }) : changeZoom(ZOOM_STEP, { x, y })));

  return {
    camera,
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    zoomIn: (focus = center) => changeZoom(ZOOM_STEP, focus, center),
    zoomOut: () => changeZoom(1 / ZOOM_STEP, center),
    resetZoom: () => setCamera(FITTED_CAMERA),
  };
}
