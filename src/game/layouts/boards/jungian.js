import { BOARD_WIDTH, CENTER_X, getPolarPoint, mapRange, sampleCurve } from '../geometry';
import { createCirclePath } from '../paths';
import { createCircleShape } from '../squareShapes';

const CENTER = { x: CENTER_X, y: CENTER_X };
const RING_LENGTHS = [13, 11, 9, 6];
const OUTER_RING_RADIUS = 147;
const RING_SPACING = 34.5;
const HALF_RING_WIDTH = 15.2;
const HALF_GAP = 1.5;

function createSector(radius, angle, sweepAngle) {
  const sampleArc = (arcRadius, direction) => {
    const arcAngle = sweepAngle - (2 * HALF_GAP * 180) / (Math.PI * arcRadius);
    return sampleCurve(6, (progress) =>
      getPolarPoint(CENTER, arcRadius, angle + direction * (progress - 0.5) * arcAngle),
    );
  };
  return {
    ...getPolarPoint(CENTER, radius, angle),
    outline: [
      ...sampleArc(radius + HALF_RING_WIDTH, 1),
      ...sampleArc(radius - HALF_RING_WIDTH, -1),
    ],
    cornerRadius: 6,
  };
}

/** Four concentric rings of sectors. Each ring starts at the angle where the previous one ends. */
export default function createJungianLayout() {
  let startAngle = 180;
  const sectors = RING_LENGTHS.flatMap((length, ringIndex) => {
    const sweepAngle = 360 / length;
    const radius = OUTER_RING_RADIUS - ringIndex * RING_SPACING;
    const ring = mapRange(length, (index) =>
      createSector(radius, startAngle + index * sweepAngle, sweepAngle),
    );
    startAngle -= sweepAngle;
    return ring;
  });
  return {
    height: BOARD_WIDTH,
    shapes: [...sectors, createCircleShape(CENTER, 24)],
    isTiled: true,
    silhouettePath: createCirclePath(CENTER, 174),
  };
}
