// The gesture handlers call these functions on the UI thread, so each one is a worklet.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
/** A scale around the viewport's center, followed by a translation in points. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 8;
const MIN_SWIPE_OFFSET = 0.3;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the translation so that no edge of the image moves inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the image fixed at `focus` in the viewport. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

/** Returns the page on which a swipe ends; `offset` is its length in pages, positive forward. */
export function getSwipeIndex(index: number, offset: number, pageCount: number): number {
  'worklet';
  const step = Math.abs(offset) < MIN_SWIPE_OFFSET ? 0 : Math.sign(offset);
  return clampValue(index + step, 0, pageCount - 1);
}
