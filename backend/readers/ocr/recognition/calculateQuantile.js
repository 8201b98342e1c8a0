/** Returns the value that `fraction` (0-1) of `values` lie below, or undefined when there are none. */
export function calculateQuantile(values, fraction) {
  return Float32Array.from(values).sort()[Math.round((values.length - 1) * fraction)];
}
