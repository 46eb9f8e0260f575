import { resamplePolyline } from '../curves';
import { CENTER_X, mapRange, sampleCurve } from '../geometry';
import { createPolylinePath } from '../paths';
import { createRegularShape } from '../squareShapes';

const SWEEP_LENGTH = 6;
const EXTREMA = [
  { x: 28, y: 390 },
  { x: 334, y: 340 },
  { x: 34, y: 284 },
  { x: 314, y: 228 },
  { x: 62, y: 174 },
  { x: 282, y: 120 },
  { x: 126, y: 68 },
  { x: CENTER_X, y: 28 },
];

/** Half a cosine period. The sine term on y widens the turns so that adjacent squares fit. */
function sampleHalfPeriod(start, end) {
  return sampleCurve(32, (progress) => ({
    x: start.x + ((end.x - start.x) * (1 - Math.cos(Math.PI * progress))) / 2,
    y: start.y + (end.y - start.y) * (progress + 0.07 * Math.sin(2 * Math.PI * progress)),
  }));
}

/** Squares are equidistant, and the last is on the extremum. Only square 1 is on a sweep's start. */
function getSweepCenters(sweep, sweepIndex) {
  const points = resamplePolyline(sweep, 1);
  return mapRange(SWEEP_LENGTH, (index) => {
    const progress = sweepIndex === 0 ? index / (SWEEP_LENGTH - 1) : (index + 1) / SWEEP_LENGTH;
    return points[Math.round(progress * (points.length - 1))];
  });
}

/** A damped wave of six sweeps that converges on the goal. */
export default function createQuantumLayout(board) {
  const halfPeriods = EXTREMA.slice(1).map((end, index) => sampleHalfPeriod(EXTREMA[index], end));
  const sweeps = [...halfPeriods.slice(0, 5), [...halfPeriods[5], ...halfPeriods[6].slice(1)]];
  const shapes = sweeps
    .flatMap(getSweepCenters)
    .map((center, index) =>
      createRegularShape(center, 6, index + 1 === board.goalSquare ? 18 : 14.4, 2.5),
    );
  return { height: 414, shapes, sweeps, silhouettePath: createPolylinePath(sweeps.flat()) };
}
