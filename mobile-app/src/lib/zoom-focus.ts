import type { Photo } from '@core/api/readings';

/** Where on a photo the digits were found. */
export type FoundWindow = Pick<Photo, 'ocrWindow' | 'width' | 'height'>;

type Size = { width: number; height: number };

/** How much of the view the window takes, so that some of the dial shows around it. */
const FILL = 0.62;

/** The zoom and shift that put the window in the middle of a view in which the whole photo fits. */
export function zoomOnto(
  { ocrWindow, ...photo }: FoundWindow,
  view: Size,
  maxScale: number,
): { scale: number; x: number; y: number } | null {
  if (!ocrWindow || view.width === 0) return null;
  const fit = Math.min(view.width / photo.width, view.height / photo.height);
  const span = (places: number[], side: number): { size: number; middle: number } => ({
    size: (Math.max(...places) - Math.min(...places)) * side * fit,
    middle: ((Math.max(...places) + Math.min(...places)) / 2 - 0.5) * side * fit,
  });
  const across = span(
    ocrWindow.map(({ x }) => x),
    photo.width,
  );
  const down = span(
    ocrWindow.map(({ y }) => y),
    photo.height,
  );
  const wanted = FILL * Math.min(view.width / across.size, view.height / down.size);
  const scale = Math.min(maxScale, Math.max(1, wanted));
  return { scale, x: -across.middle * scale, y: -down.middle * scale };
}
