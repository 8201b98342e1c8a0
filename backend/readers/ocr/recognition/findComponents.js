/** Flood-fills from `startIndex`, clears the pixels that it visits, and returns their bounds. */
function removeComponent({ pixels, width, height }, startIndex, threshold) {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  const pendingIndexes = [startIndex];
  pixels[startIndex] = 0;

  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    const x = index % width;
    const y = (index - x) / width;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);

    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row += 1) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column += 1) {
        const neighborIndex = row * width + column;
        if (pixels[neighborIndex] < threshold) continue;
        pixels[neighborIndex] = 0;
        pendingIndexes.push(neighborIndex);
      }
    }
  }
  return bounds;
}

/**
 * Finds the 8-connected groups of pixels whose value is at least `threshold` (1-255), top to bottom.
 *
 * @returns {import('./boxes.js').Box[]}
 */
export function findComponents({ pixels, width, height }, threshold) {
  const remaining = { pixels: new Uint8Array(pixels), width, height };
  const components = [];
  for (let index = 0; index < width * height; index += 1) {
    if (remaining.pixels[index] >= threshold) components.push(removeComponent(remaining, index, threshold));
  }
  return components;
}
