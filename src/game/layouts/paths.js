import { getDistance, getPolarPoint, interpolatePoint, mapRange } from './geometry';

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

export function formatPoint({ x, y }) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function joinPaths(items, createPath) {
  return items.map((item, index) => createPath(item, index)).join('');
}

export function repeatPath(count, createPath) {
  return mapRange(count, createPath).join('');
}

export function createPolylinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Each corner is rounded over `cornerRadius` units, limited to half of the adjacent edge. */
export function createPolygonPath(vertices, cornerRadius = 0) {
  if (cornerRadius === 0) {
    return `${createPolylinePath(vertices)}Z`;
  }
  const corners = vertices.map((vertex, index) => {
    const [entry, exit] = [vertices.length - 1, 1].map((step) => {
      const neighbor = vertices[(index + step) % vertices.length];
      const progress = Math.min(0.5, cornerRadius / getDistance(vertex, neighbor));
      return formatPoint(interpolatePoint(vertex, neighbor, progress));
    });
    return `${entry}Q${formatPoint(vertex)} ${exit}`;
  });
  return `M${corners.join('L')}Z`;
}

export function createRectanglePath(x, y, width, height, cornerRadius = 0) {
  const vertices = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return createPolygonPath(vertices, cornerRadius);
}

/**
 * Scales and rotates `path` about the origin, then translates it to `x`, `y`.
 * `path` may contain only absolute M, L, Q, C and Z commands with space-separated coordinates.
 */
export function transformPath(path, { x = 0, y = 0, angle = 0, scale = 1, scaleX = scale }) {
  return path.replace(COORDINATE_PAIR_PATTERN, (_, localX, localY) => {
    const axisPoint = getPolarPoint({ x, y }, -localY * scale, angle);
    return formatPoint(getPolarPoint(axisPoint, localX * scaleX, angle + 90));
  });
}

const UNIT_CIRCLE_PATH =
  'M0 -1C0.552 -1 1 -0.552 1 0C1 0.552 0.552 1 0 1C-0.552 1 -1 0.552 -1 0C-1 -0.552 -0.552 -1 0 -1Z';

export function createCirclePath({ x, y }, radius) {
  return transformPath(UNIT_CIRCLE_PATH, { x, y, scale: radius });
}

/** Returns one copy of `path` for each entry of `transforms`; see `transformPath`. */
export function copyPath(path, transforms) {
  return joinPaths(transforms, (transform) => transformPath(path, transform));
}

/** Returns `count` copies of `path` at equal angles around `x`, `y`, starting at `angle`. */
export function repeatPathRadially(path, count, { angle = 0, ...transform } = {}) {
  return repeatPath(count, (index) =>
    transformPath(path, { ...transform, angle: angle + (index * 360) / count }),
  );
}

/** Returns `path` followed by its reflection across the vertical line at `axisX`. */
export function mirrorPath(path, axisX = 0) {
  return path + transformPath(path, { x: 2 * axisX, scaleX: -1 });
}

export function createSmoothPath(controlPoints) {
  const [first, ...rest] = controlPoints;
  const segments = rest.slice(0, -1).map((point, index) => {
    const isLast = index === rest.length - 2;
    const end = interpolatePoint(point, rest[index + 1], isLast ? 1 : 0.5);
    return `Q${formatPoint(point)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(first)}${segments.join('')}`;
}

export function createConcentricCirclesPath(center, radii) {
  return joinPaths(radii, (radius) => createCirclePath(center, radius));
}

/** Vertices alternate between `outerRadius` and `innerRadius`, starting at the top. */
export function createStarPath(center, pointCount, outerRadius, innerRadius) {
  const vertices = mapRange(pointCount * 2, (index) =>
    getPolarPoint(center, index % 2 === 0 ? outerRadius : innerRadius, (index * 180) / pointCount),
  );
  return createPolygonPath(vertices);
}
