import { getPolarPoint } from './geometry';
import {
  createCirclePath,
  createPolygonPath,
  createPolylinePath,
  joinPaths,
  mirrorPath,
  transformPath,
} from './paths';

// Each template has its origin on the center line and travels toward negative y.
const ARROW_HEAD_PATH = 'M0 -1Q1.6 5 4.4 9.6L0 7.4L-4.4 9.6Q-1.6 5 0 -1Z';
const ARROW_FLETCHING_PATH = mirrorPath(
  'M0 -1.6L3.3 1.4L3.3 -1.2L0 -4.2ZM0 -5.2L3.3 -2.2L3 -5L0 -8.4Z',
);
const SNAKE_HEAD_PATH =
  'M0 5.6C2.4 5.6 4.6 1.2 4.6 -1.4C4.6 -3.8 2.6 -5.2 0 -5.6C-2.6 -5.2 -4.6 -3.8 -4.6 -1.4C-4.6 1.2 -2.4 5.6 0 5.6Z';
const SNAKE_TONGUE_PATH = 'M0 5.6L0 7.6L-1.2 9.2M0 7.6L1.2 9.2';
const SNAKE_EYES_PATH = mirrorPath(createCirclePath({ x: 2.2, y: 0.9 }, 1.3));
const SNAKE_PUPILS_PATH = mirrorPath(createCirclePath({ x: 2.2, y: 1.15 }, 0.75));
const SNAKE_MARKING_PATH = 'M0 -0.8L0.52 0L0 0.8L-0.52 0Z';

const FULL_SIZE_POINT_COUNT = 40;

/** Short jumps get smaller parts, so that the head does not cover the body. */
function getPartScale(points) {
  return 0.8 + 0.2 * Math.min(1, points.length / FULL_SIZE_POINT_COUNT);
}

export function createArrowPaths(points) {
  const scale = getPartScale(points);
  return {
    shaft: createPolylinePath(points.slice(1, -2)),
    head: transformPath(ARROW_HEAD_PATH, { ...points[points.length - 1], scale }),
    fletching: transformPath(ARROW_FLETCHING_PATH, { ...points[0], scale }),
  };
}

/** The body widens behind the neck and tapers to a point at the last index. */
function getSnakeRadius(index, pointCount) {
  const neckFactor = Math.min(1, 0.62 + index * 0.045);
  const tailFactor = 1 - (index / (pointCount - 1)) ** 2.6;
  return 0.55 + 2.55 * neckFactor * tailFactor;
}

export function createSnakePaths(points) {
  const scale = getPartScale(points);
  const sections = points.map((point, index) => ({
    ...point,
    scale: scale * getSnakeRadius(index, points.length),
  }));
  const [leftEdge, rightEdge] = [-90, 90].map((normalAngle) =>
    sections.map((section) => getPolarPoint(section, section.scale, section.angle + normalAngle)),
  );
  const markedSections = sections.slice(3, -3).filter((_, index) => index % 2 === 0);
  const headTransform = { ...points[0], angle: points[1].angle, scale };
  return {
    body: createPolygonPath([...leftEdge, ...rightEdge.reverse()]),
    markings: joinPaths(markedSections, (section) => transformPath(SNAKE_MARKING_PATH, section)),
    head: transformPath(SNAKE_HEAD_PATH, headTransform),
    tongue: transformPath(SNAKE_TONGUE_PATH, headTransform),
    eyes: transformPath(SNAKE_EYES_PATH, headTransform),
    pupils: transformPath(SNAKE_PUPILS_PATH, headTransform),
  };
}
