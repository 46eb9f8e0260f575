import { getPolarPoint, mapRange } from '../geometry';
import { createSmoothPath } from '../paths';
import { createCircleShape } from '../squareShapes';

const RINGS = [
  { x: 100, y: 358, radius: 33 },
  { x: 264, y: 330, radius: 53 },
  { x: 88, y: 240, radius: 53 },
  { x: 272, y: 196, radius: 47 },
  { x: 94, y: 122, radius: 29 },
  { x: 262, y: 82, radius: 34 },
  { x: 150, y: 54, radius: 27 },
];
const THREAD_START = { x: 160, y: 388 };

/** Left rings run clockwise and right rings anticlockwise, so each opens toward the next. */
function getBeadCenters(stage, ringIndex) {
  const ring = RINGS[ringIndex];
  const beadCount = stage.lastSquare - stage.firstSquare + 1;
  const direction = ringIndex % 2 === 0 ? 1 : -1;
  return mapRange(beadCount, (index) => {
    const angle = direction * (90 + ((index + 0.5) * 360) / beadCount);
    return { ...getPolarPoint(ring, ring.radius, angle), tangentAngle: angle + direction * 90 };
  });
}

/** Seven rings of beads, one per stage, on one thread. */
export default function createSufiLayout(board) {
  const centers = board.stages.flatMap(getBeadCenters);
  const controlPoints = centers.flatMap((center) =>
    [-15, 15].map((distance) => getPolarPoint(center, distance, center.tangentAngle)),
  );
  return {
    height: 414,
    shapes: centers.map((center, index) =>
      createCircleShape(center, index + 1 === board.goalSquare ? 17 : 14.2),
    ),
    rings: RINGS,
    threadStart: THREAD_START,
    silhouettePath: createSmoothPath([THREAD_START, { x: 148, y: 368 }, ...controlPoints]),
  };
}
