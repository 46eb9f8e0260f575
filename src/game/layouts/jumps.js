import { resamplePolyline, smoothPolyline } from './curves';
import { getAngle, getPolarPoint, interpolatePoint, translatePoint } from './geometry';
import jumpRoutes from './jumpRoutes.json';

const SAMPLE_SPACING = 2.5;
const DEFAULT_ROUTE = { start: [0, 10], end: [0, 10], offsets: [] };

/**
 * Returns the center line of a jump. `route.start` and `route.end` are relative to the centers of
 * `source` and `target`. `route.offsets` displace evenly spaced control points to the right of the
 * direction of travel, which keeps the curve off the numbers.
 */
function createJumpCurve(source, target, route) {
  const start = translatePoint(source, route.start);
  const end = translatePoint(target, route.end);
  const normalAngle = getAngle(start, end) + 90;
  const controlPoints = route.offsets.map((offset, index) => {
    const chordPoint = interpolatePoint(start, end, (index + 1) / (route.offsets.length + 1));
    return getPolarPoint(chordPoint, offset, normalAngle);
  });
  return resamplePolyline(smoothPolyline([start, ...controlPoints, end]), SAMPLE_SPACING);
}

/** Returns `{ kind, source, target, points }` for each jump of `layout`. */
export function createJumps(layout) {
  return layout.squares
    .filter((square) => square.jumpKind)
    .map((source) => {
      const target = layout.squares[source.jumpTo - 1];
      const route = jumpRoutes[layout.boardId]?.[source.number] ?? DEFAULT_ROUTE;
      const points = createJumpCurve(source, target, route);
      return { kind: source.jumpKind, source, target, points };
    });
}
