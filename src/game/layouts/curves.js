import { getAngle, getDistance, interpolatePoint, sampleCurve } from './geometry';

const SUBDIVISION_COUNT = 4;

function subdividePolyline(points) {
  const innerPoints = points
    .slice(1)
    .flatMap((end, index) => [0.25, 0.75].map((t) => interpolatePoint(points[index], end, t)));
  return [points[0], ...innerPoints.slice(1, -1), points[points.length - 1]];
}

/** Smooths `controlPoints` by Chaikin subdivision. The first and last points are preserved. */
export function smoothPolyline(controlPoints) {
  let points = controlPoints;
  for (let pass = 0; pass < SUBDIVISION_COUNT; pass += 1) {
    points = subdividePolyline(points);
  }
  return points;
}

/** Returns equidistant `{ x, y, angle }` samples of `points`, about `spacing` units apart. */
export function resamplePolyline(points, spacing) {
  const lengths = points.slice(1).map((end, index) => getDistance(points[index], end));
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  let index = 0;
  let consumedLength = 0;
  const samples = sampleCurve(Math.ceil(totalLength / spacing), (progress) => {
    while (index < lengths.length - 1 && consumedLength + lengths[index] < progress * totalLength) {
      consumedLength += lengths[index];
      index += 1;
    }
    const segmentProgress = (progress * totalLength - consumedLength) / lengths[index];
    return interpolatePoint(points[index], points[index + 1], segmentProgress);
  });
  return samples.map((sample, sampleIndex) => ({
    ...sample,
    angle: getAngle(samples[sampleIndex - 1] ?? sample, samples[sampleIndex + 1] ?? sample),
  }));
}
