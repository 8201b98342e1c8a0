const MIN_CONFIDENCE = 0.7;

/** Returns the warning codes for how well the phrases that supply an order's values were recognized. */
export function findReadingWarnings(phrases) {
  const warnings = [];
  if (phrases.some((phrase) => phrase?.isCutOff)) warnings.push('cut_off');
  if (phrases.some((phrase) => phrase?.confidence < MIN_CONFIDENCE)) warnings.push('low_confidence');
  return warnings;
}
