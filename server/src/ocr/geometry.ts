export interface Point {
  x: number;
  y: number;
}

/** A tilted rectangle. `along` runs from its centre to the last wheel's end, `down` to the digits' feet. */
export interface Box {
  centre: Point;
  along: Point;
  down: Point;
}

export function length(vector: Point): number {
  return Math.hypot(vector.x, vector.y);
}

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function scaled(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** A place in the box's own terms: -1 to 1 from end to end and from top to bottom. */
export function pointIn(box: Box, along: number, down: number): Point {
  return {
    x: box.centre.x + box.along.x * along + box.down.x * down,
    y: box.centre.y + box.along.y * along + box.down.y * down,
  };
}

export function boxBetween(start: Point, end: Point, halfHeight: number): Box {
  const along = { x: (end.x - start.x) / 2, y: (end.y - start.y) / 2 };
  return {
    centre: { x: start.x + along.x, y: start.y + along.y },
    along,
    down: scaled({ x: -along.y, y: along.x }, halfHeight / length(along)),
  };
}

export function stretched(box: Box, wider: number, taller: number): Box {
  return { centre: box.centre, along: scaled(box.along, wider), down: scaled(box.down, taller) };
}

export function shifted(box: Box, along: number, down: number): Box {
  return { ...box, centre: pointIn(box, along, down) };
}

export function upsideDown(box: Box): Box {
  return stretched(box, -1, -1);
}

/** Clockwise from the first wheel's top corner. */
export function corners(box: Box): Point[] {
  return [pointIn(box, -1, -1), pointIn(box, 1, -1), pointIn(box, 1, 1), pointIn(box, -1, 1)];
}

/** Nearly the same rectangle, whichever way up. */
export function coincide(first: Box, second: Box): boolean {
  const tolerance = 0.15 * length(first.along);
  return (
    distance(first.centre, second.centre) < tolerance &&
    Math.min(distance(first.along, second.along), distance(first.along, scaled(second.along, -1))) < tolerance
  );
}

/** Too far from each other to be on the same dial's counter. */
export function apart(first: Box, second: Box): boolean {
  return distance(first.centre, second.centre) > Math.max(length(first.along), length(second.along));
}
