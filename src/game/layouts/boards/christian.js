import { interpolatePoint, mapRange, translatePoint } from '../geometry';
import { createPolylinePath, joinPaths } from '../paths';
import { createCircleShape } from '../squareShapes';

const RAILS = [
  { bottom: { x: 44, y: 388 }, top: { x: 226, y: 36 }, markerOffset: -18 },
  { bottom: { x: 156, y: 388 }, top: { x: 294, y: 36 }, markerOffset: 17 },
];

function getRailPoint(rail, progress) {
  return interpolatePoint(rail.bottom, rail.top, progress);
}

/** A leaning ladder whose rung markers alternate between the two rails. */
export default function createChristianLayout(board) {
  const rungs = mapRange(board.squareCount, (index) => {
    const progress = index / (board.squareCount - 1);
    const [markerRail, oppositeRail] = [RAILS[index % 2], RAILS[(index + 1) % 2]];
    const marker = translatePoint(getRailPoint(markerRail, progress), [markerRail.markerOffset, 0]);
    return [marker, getRailPoint(oppositeRail, progress)];
  });
  const shapes = rungs.map(([marker], index) =>
    index + 1 === board.goalSquare
      ? createCircleShape(translatePoint(marker, [6, -4]), 17)
      : createCircleShape(marker, 12.2),
  );
  const railsPath = joinPaths(RAILS, (rail) =>
    createPolylinePath([getRailPoint(rail, -0.04), getRailPoint(rail, 1.05)]),
  );
  const rungsPath = joinPaths(rungs, createPolylinePath);
  return { height: 414, shapes, railsPath, rungsPath, silhouettePath: railsPath + rungsPath };
}
