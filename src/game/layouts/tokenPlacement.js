import { getPolarPoint } from './geometry';

/** Radius of the circle that encloses the tokens of one square, in token radii. */
const CLUSTER_RADIUS_RATIO = 1.5;
const MIN_TOKEN_SCALE = 0.5;

function getClusterPlacement(layout, square, index, count) {
  const halfAngleSine = Math.sin(Math.PI / count);
  const fittedScale = (CLUSTER_RADIUS_RATIO * halfAngleSine) / (1 + halfAngleSine);
  const scale = Math.max(MIN_TOKEN_SCALE, fittedScale);
  const ringRadius = (layout.tokenRadius * scale) / halfAngleSine;
  const margin = ringRadius + layout.tokenRadius * scale;
  const center = {
    x: Math.min(layout.width - margin, Math.max(margin, square.x)),
    y: Math.min(layout.height - margin, Math.max(margin, square.y)),
  };
  return { ...getPolarPoint(center, ringRadius, ((index - 0.5) * 360) / count), scale };
}

/**
 * Returns `{ x, y, scale }` for each entry of `positions`, or null for position 0.
 * Tokens that share a square form a ring in which none covers another.
 */
export function getTokenPlacements(layout, positions) {
  return positions.map((position, tokenIndex) => {
    if (position === 0) {
      return null;
    }
    const square = layout.squares[position - 1];
    const isSamePosition = (otherPosition) => otherPosition === position;
    const count = positions.filter(isSamePosition).length;
    if (count === 1) {
      return { x: square.x, y: square.y, scale: 1 };
    }
    const index = positions.slice(0, tokenIndex).filter(isSamePosition).length;
    return getClusterPlacement(layout, square, index, count);
  });
}
