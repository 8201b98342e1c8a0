/** Flood-fills from `startIndex` and clears the pixels that it visits. */
function removeComponent({ pixels, width, height }, startIndex, threshold) {
  const component = { left: width, top: height, right: 0, bottom: 0, pixelIndexes: [startIndex] };
  pixels[startIndex] = 0;

  for (const index of component.pixelIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    component.left = Math.min(component.left, x);
    component.top = Math.min(component.top, y);
    component.right = Math.max(component.right, x + 1);
    component.bottom = Math.max(component.bottom, y + 1);

    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row += 1) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column += 1) {
        const neighborIndex = row * width + column;
        if (pixels[neighborIndex] < threshold) continue;
        pixels[neighborIndex] = 0;
        component.pixelIndexes.push(neighborIndex);
      }
    }
  }
  return component;
}

/**
 * Finds the 8-connected groups of pixels whose value is at least `threshold` (1-255), top to bottom.
 *
 * @returns {Array<import('./boxes.js').Box & { pixelIndexes: number[] }>}
 */
export function findComponents(bitmap, threshold) {
  const remaining = { ...bitmap, pixels: new Uint8Array(bitmap.pixels) };
  const components = [];
  for (let index = 0; index < remaining.pixels.length; index += 1) {
    if (remaining.pixels[index] >= threshold) components.push(removeComponent(remaining, index, threshold));
  }
  return components;
}
