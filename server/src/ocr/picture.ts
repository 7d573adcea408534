import { length, pointIn, type Box } from './geometry';

/** RGB, three bytes a pixel, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A picture and its successive halvings, so that any part can be shrunk without aliasing. */
export type Pyramid = [Picture, ...Picture[]];

const SMALLEST_SIDE = 32;

function halved({ pixels, width, height }: Picture): Picture {
  const half = { width: width >> 1, height: height >> 1 };
  const result = new Uint8Array(half.width * half.height * 3);
  const row = width * 3;
  let target = 0;
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      const first = 2 * y * row + 6 * x;
      for (let at = first; at < first + 3; at++) {
        result[target++] =
          (pixels[at]! + pixels[at + 3]! + pixels[at + row]! + pixels[at + row + 3]! + 2) >> 2;
      }
    }
  }
  return { pixels: result, ...half };
}

export function pyramidOf(picture: Picture): Pyramid {
  const pyramid: Pyramid = [picture];
  let level = picture;
  while (Math.min(level.width, level.height) >= 2 * SMALLEST_SIDE) {
    level = halved(level);
    pyramid.push(level);
  }
  return pyramid;
}

/** Adds a quarter of the interpolated colour at (x, y) to one pixel of three colour planes. */
function addSample(source: Picture, x: number, y: number, planes: Float32Array, at: number): void {
  const { pixels, width, height } = source;
  const column = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const right = column - (column | 0);
  const below = row - (row | 0);
  const planeSize = planes.length / 3;
  let upper = ((row | 0) * width + (column | 0)) * 3;
  for (let target = at; target < planes.length; target += planeSize, upper++) {
    const lower = upper + width * 3;
    const top = pixels[upper]! + (pixels[upper + 3]! - pixels[upper]!) * right;
    const bottom = pixels[lower]! + (pixels[lower + 3]! - pixels[lower]!) * right;
    planes[target]! += (top + (bottom - top) * below) / 4;
  }
}

/** The box, straightened and scaled, as red, green and blue planes. The photo's edge repeats beyond it. */
export function cut(pyramid: Pyramid, box: Box, width: number, height: number): Float32Array {
  const reduction = 2 * Math.min(length(box.along) / width, length(box.down) / height);
  const level = Math.min(pyramid.length - 1, Math.floor(Math.log2(Math.max(1, reduction))));
  const source = pyramid[level]!;
  const shrink = 2 ** level;
  const corner = pointIn(box, -1, -1);
  const planes = new Float32Array(3 * width * height);
  // Two samples each way in every output pixel.
  for (let row = 0; row < 2 * height; row++) {
    const down = (row + 0.5) / height;
    for (let column = 0; column < 2 * width; column++) {
      const along = (column + 0.5) / width;
      const x = (corner.x + box.along.x * along + box.down.x * down) / shrink;
      const y = (corner.y + box.along.y * along + box.down.y * down) / shrink;
      addSample(source, x, y, planes, (row >> 1) * width + (column >> 1));
    }
  }
  return planes;
}
