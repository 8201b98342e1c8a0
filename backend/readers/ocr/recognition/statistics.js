/** Returns the value that `fraction` (0-1) of `values` lie below, or undefined when there are none. */
export function calculateQuantile(values, fraction) {
  return Float32Array.from(values).sort()[Math.round((values.length - 1) * fraction)];
}

export function findMaxIndex(values) {
  let maxIndex = 0;
  let maxValue = -Infinity;
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] > maxValue) {
      maxIndex = index;
      maxValue = values[index];
    }
  }
  return maxIndex;
}
