// Lists repeat labels such as "Delivered" and "Reorder" on every row, so each is read only once per image.
import { isDigit } from './characters.js';

// Above JPEG noise, and below the difference between ink and background.
const MAX_COVERAGE_DIFFERENCE = 128;

function isSameInk(first, second) {
  return (
    first.width === second.width &&
    first.height === second.height &&
    first.pixels.every(
      (coverage, index) => Math.abs(coverage - second.pixels[index]) <= MAX_COVERAGE_DIFFERENCE,
    )
  );
}

/** Wraps `readLine`. Lines with digits are always read, since a small 6 and 8 differ by very few pixels. */
export function createLineCache(readLine) {
  const entries = [];
  return async function readCachedLine(line) {
    const entry = entries.find(({ ink }) => isSameInk(ink, line.ink));
    if (entry) return entry.characters;
    const characters = await readLine(line);
    if (!characters.some(isDigit)) entries.push({ ink: line.ink, characters });
    return characters;
  };
}
