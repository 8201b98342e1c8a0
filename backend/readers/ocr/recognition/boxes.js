/**
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box
 *   Pixel coordinates; `right` and `bottom` are exclusive.
 */

export function getWidth(box) {
  return box.right - box.left;
}

export function getHeight(box) {
  return box.bottom - box.top;
}

/** Returns the number of columns that both boxes cover, or the negated gap between them. */
export function measureHorizontalOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the number of rows that both boxes cover, or the negated gap between them. */
export function measureVerticalOverlap(first, second) {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Returns the bounding box of at least one box. */
export function mergeBoxes(boxes) {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function translateBox({ left, top, right, bottom }, offsetX, offsetY) {
  return { left: left + offsetX, top: top + offsetY, right: right + offsetX, bottom: bottom + offsetY };
}

/** Adds the margins on both sides and rounds to whole pixels, without leaving `bitmap`. */
export function expandBox(box, marginX, marginY, bitmap) {
  return {
    left: Math.max(0, Math.floor(box.left - marginX)),
    top: Math.max(0, Math.floor(box.top - marginY)),
    right: Math.min(bitmap.width, Math.ceil(box.right + marginX)),
    bottom: Math.min(bitmap.height, Math.ceil(box.bottom + marginY)),
  };
}
