import { getPolarPoint, interpolatePoint, mapRange, translatePoint } from './geometry';
import { createPolygonPath } from './paths';

const CIRCLE_VERTEX_COUNT = 16;

/** `vertexOffsets` are `[x, y]` pairs relative to the center `x`, `y`. */
export function createPolygonShape({ x, y }, vertexOffsets, cornerRadius) {
  const outline = vertexOffsets.map((offset) => translatePoint({ x, y }, offset));
  return { x, y, outline, cornerRadius };
}

export function createRectangleShape(center, width, height, cornerRadius) {
  const [right, bottom] = [width / 2, height / 2];
  const vertexOffsets = [
    [-right, -bottom],
    [right, -bottom],
    [right, bottom],
    [-right, bottom],
  ];
  return createPolygonShape(center, vertexOffsets, cornerRadius);
}

export function createRegularShape({ x, y }, vertexCount, radius, cornerRadius) {
  const outline = mapRange(vertexCount, (index) =>
    getPolarPoint({ x, y }, radius, (index * 360) / vertexCount),
  );
  return { x, y, outline, cornerRadius };
}

/** A circle is a fully rounded polygon, so that all shapes share one hit test. */
export function createCircleShape(center, radius) {
  return createRegularShape(center, CIRCLE_VERTEX_COUNT, radius, radius);
}

/** Moves the number of `shape` from its center by `offset`, which leaves room for jump ends. */
export function offsetLabel(shape, offset) {
  return { ...shape, label: translatePoint(shape, offset) };
}

export function createSquarePath(square, scale = 1) {
  const vertices = square.outline.map((vertex) => interpolatePoint(square, vertex, scale));
  return createPolygonPath(vertices, square.cornerRadius * scale);
}
