import { angleBetween, norm, scaled, WEIGHTS_NORM, wholeWeights, type Vector } from './vectors';

/** The directions within `angle` of `axis`. */
export interface Cone {
  axis: Vector;
  angle: number;
}

/** Cones as the kernel tests them: whole weights, scaled so that one gain and one slack serve them all. */
export interface WeightedCones {
  weights: Vector[];
  gain: number;
  slack: number;
}

/** A wider cone rules out too little to pay for its test. */
const WIDEST_ANGLE = 1.5;

/** Covers the kernel's float32 rounding. */
const FLOAT_MARGIN = 1e-5;

/**
 * The cone in which a window's segments must lie for it to score `threshold`. The best fit of a window leaves
 * a residual of √(1 − r²), of which the segments' part alone is |target| × the sine of their angle.
 */
export function coneAround(target: Vector, threshold: number): Cone {
  const sine = Math.sqrt(1 - threshold ** 2) / norm(target);
  return { axis: target, angle: sine < 1 ? Math.asin(sine) : Math.PI };
}

export function enclosingCone(cones: readonly Cone[]): Cone {
  const units = cones.map(({ axis }) => scaled(axis, 1 / norm(axis)));
  const axis = units[0].map((_, i) => units.reduce((sum, unit) => sum + unit[i], 0));
  return { axis, angle: Math.max(...cones.map((cone) => cone.angle + angleBetween(axis, cone.axis))) };
}

/** Undefined when a cone is too wide to use. */
export function weighCones(cones: readonly Cone[]): WeightedCones | undefined {
  if (!cones.every(({ angle }) => angle < WIDEST_ANGLE)) return undefined;
  const leastCosine = Math.min(...cones.map(({ angle }) => Math.cos(angle)));
  let gain = Infinity;
  let slack = 0;
  const weights = cones.map(({ axis, angle }) => {
    const whole = wholeWeights(axis, (WEIGHTS_NORM * leastCosine) / Math.cos(angle));
    const widened = angle + angleBetween(whole, axis);
    gain = Math.min(gain, norm(whole) * Math.cos(widened));
    slack = Math.max(slack, norm(whole) * Math.sin(widened));
    return whole;
  });
  return { weights, gain: gain * (1 - FLOAT_MARGIN), slack: slack * (1 + FLOAT_MARGIN) };
}
