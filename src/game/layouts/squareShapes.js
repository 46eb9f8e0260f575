import { getPolarPoint, interpolatePoint, mapRange, translatePoint } from './geometry';
import { createPolygonPath } from './paths';

const CIRCLE_VERTEX_COUNT = 16;

/** `vertexOffsets` lists points relative to the center `x`, `y`, as in '0 -5, 5 5, -5 5'. */
export function createPolygonShape({ x, y }, vertexOffsets, cornerRadius) {
  const outline = vertexOffsets
    .split(', ')
    .map((offset) => translatePoint({ x, y }, offset.split(' ').map(Number)));
  return { x, y, outline, cornerRadius };
}

/** `topSpan` and `bottomSpan` are the `[left, right]` x coordinates of the horizontal edges. */
export function createTrapezoidShape({ bottom, height, topSpan, bottomSpan, cornerRadius }) {
  const outline = [
    ...topSpan.map((x) => ({ x, y: bottom - height })),
    ...bottomSpan.map((x) => ({ x, y: bottom })).reverse(),
  ];
  const centerX = outline.reduce((sum, vertex) => sum + vertex.x, 0) / outline.length;
  return { x: centerX, y: bottom - height / 2, outline, cornerRadius };
}

export function createRectangleShape({ x, y }, width, height, cornerRadius) {
  const span = [x - width / 2, x + width / 2];
  const bottom = y + height / 2;
  return createTrapezoidShape({ bottom, height, topSpan: span, bottomSpan: span, cornerRadius });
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
