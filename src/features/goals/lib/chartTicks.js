const PREFERRED_STEP_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];
const MIN_STEP = 0.01;

/** Returns at least two round, evenly spaced values that enclose `values`, lowest first. */
export function calculateTicks(values) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const exactStep = Math.max((highest - lowest || PREFERRED_STEP_COUNT) / PREFERRED_STEP_COUNT, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= exactStep);
  const firstIndex = Math.floor(lowest / step);
  const stepCount = Math.max(Math.ceil(highest / step) - firstIndex, 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstIndex + index) * step);
}
