import { createCirclePath } from '../../game/layouts/paths';

const GLOW_FALLOFF = [1, 0.56, 0.25, 0.07, 0];

export function fillPath(path, color, opacity = 1) {
  return { d: path, fill: color, fillOpacity: opacity };
}

export function strokePath(path, color, opacity = 1, width = 1) {
  return { d: path, stroke: color, strokeOpacity: opacity, strokeWidth: width };
}

/** Draws dots of `diameter` along `path`, `spacing` units apart. */
export function dotPath(path, color, opacity, diameter, spacing) {
  return { ...strokePath(path, color, opacity, diameter), strokeDasharray: [0.1, spacing] };
}

/** Fills `path` from top to bottom with evenly spaced `stops`, each `[color, opacity]`. */
export function fillGradient(path, ...stops) {
  return { d: path, gradient: { stops } };
}

export function createGlow(center, radius, color, opacity) {
  const stops = GLOW_FALLOFF.map((factor) => [color, opacity * factor]);
  return { d: createCirclePath(center, radius), gradient: { isRadial: true, stops } };
}
