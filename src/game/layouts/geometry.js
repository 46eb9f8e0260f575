/** Width of every layout, in layout units. The y axis points down, as in SVG. */
export const BOARD_WIDTH = 360;
export const CENTER_X = BOARD_WIDTH / 2;
export const ORIGIN = { x: 0, y: 0 };

export function mapRange(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Evaluates `getPoint(progress)` at `segmentCount` + 1 evenly spaced values from 0 to 1. */
export function sampleCurve(segmentCount, getPoint) {
  return mapRange(segmentCount + 1, (index) => getPoint(index / segmentCount));
}

export function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start, end, progress) {
  return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
}

export function translatePoint(point, [offsetX, offsetY]) {
  return { x: point.x + offsetX, y: point.y + offsetY };
}

/** All angles are in degrees, clockwise from the upward direction. */
export function getPolarPoint(center, radius, angle) {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

export function getAngle(start, end) {
  return (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
}

function getDistanceToSegment(point, start, end) {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const progress = Math.min(1, Math.max(0, dotProduct / getDistance(start, end) ** 2));
  return getDistance(point, interpolatePoint(start, end, progress));
}

/** Returns the distance from `point` to the polygon `vertices`, or 0 if the polygon contains it. */
export function getDistanceToPolygon(point, vertices) {
  const edges = vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length]]);
  const rayCrossings = edges.filter(
    ([start, end]) =>
      start.y > point.y !== end.y > point.y &&
      point.x < interpolatePoint(start, end, (point.y - start.y) / (end.y - start.y)).x,
  );
  if (rayCrossings.length % 2 === 1) {
    return 0;
  }
  return Math.min(...edges.map(([start, end]) => getDistanceToSegment(point, start, end)));
}
