export type Interval = readonly [start: number, end: number];

export type Axis = { domain: Interval; ticks: number[] };

const STEP_MULTIPLIERS = [1, 2, 5];

/** Maps `domain` onto `range`. A domain of zero length maps to the middle of `range`. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const domainLength = domain[1] - domain[0];
  return value => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + fraction * (range[1] - range[0]);
  };
}

/** Returns the centre of band `index` when `width` is split into `bandCount` equal bands. */
export function getBandCenter(index: number, bandCount: number, width: number): number {
  return ((index + 0.5) * width) / bandCount;
}

/** Returns an axis that covers `min` to `max` in about `intervalCount` round, whole-number steps. */
export function calculateAxis(min: number, max: number, intervalCount: number): Axis {
  const minStep = Math.max(1, (max - min) / intervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(value => value * magnitude >= minStep) ?? 10);
  const start = Math.floor(min / step) * step;
  const end = Math.max(Math.ceil(max / step) * step, start + step);
  const tickCount = (end - start) / step + 1;
  return {
    domain: [start, end],
    ticks: Array.from({ length: tickCount }, (_, index) => start + index * step),
  };
}
