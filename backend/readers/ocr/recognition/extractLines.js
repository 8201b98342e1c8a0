// Detected regions are only approximate: they clip currency symbols, and their margins reach into other lines.
// This module finds the exact glyphs of each line from connected components of ink.
import { cropBitmap } from './bitmap.js';
import {
  getHeight,
  getWidth,
  measureHorizontalOverlap,
  measureVerticalOverlap,
  mergeBoxes,
  translateBox,
} from './boxes.js';
import { extractInk, INK_THRESHOLD } from './extractInk.js';
import { findComponents } from './findComponents.js';

/**
 * @typedef {object} Line
 * @property {import('./boxes.js').Box} box The bounds of the ink in the image.
 * @property {import('./bitmap.js').Bitmap} ink The coverage inside `box`.
 * @property {import('./boxes.js').Box[]} glyphs Left to right, in `ink`. Touching letters are one glyph.
 * @property {number} contrast
 */

// Multiples of the line's height.
const MAX_WORD_GAP = 0.6;
const MIN_COLUMN_GAP = 1.3;
const MAX_ACCENT_GAP = 0.2;
const MAX_ACCENT_HEIGHT = 0.3;

const MIN_LINE_HEIGHT_PIXELS = 5;
const MIN_CONTRAST = 0.06;

/** Groups `boxes` from left to right. `isSameGroup` receives the bounds of the current group and the next box. */
function groupBoxes(boxes, isSameGroup) {
  const groups = [];
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    const group = groups.at(-1);
    if (group && isSameGroup(mergeBoxes(group), box)) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

/** Joins regions that the detector split at a space, so that no glyph between them is read twice. */
function mergeAdjacentRegions(regions) {
  const mergedRegions = [];
  for (const region of regions.toSorted((first, second) => first.left - second.left)) {
    const index = mergedRegions.findIndex((other) => {
      const height = Math.max(getHeight(region), getHeight(other));
      return (
        measureVerticalOverlap(region, other) > height / 2 &&
        -measureHorizontalOverlap(region, other) < 1.5 * height
      );
    });
    if (index === -1) mergedRegions.push(region);
    else mergedRegions[index] = mergeBoxes([mergedRegions[index], region]);
  }
  return mergedRegions;
}

function isIntersecting(first, second) {
  return measureHorizontalOverlap(first, second) > 0 && measureVerticalOverlap(first, second) > 0;
}

/** A component that leaves `area` anywhere but at the image's edge is a border, a picture or another line. */
function isInsideArea(component, area, bitmap) {
  return (
    (component.left > area.left || area.left === 0) &&
    (component.top > area.top || area.top === 0) &&
    (component.right < area.right || area.right === bitmap.width) &&
    (component.bottom < area.bottom || area.bottom === bitmap.height)
  );
}

/** Selects the components under `region`, then their dots, accents, punctuation and undetected neighbors. */
function selectTextComponents(components, region, regions) {
  const letters = components.filter((component) => isIntersecting(component, region));
  if (letters.length === 0) return [];
  const bounds = mergeBoxes(letters);
  const height = getHeight(bounds);

  const attachments = components.filter((component) => {
    const verticalOverlap = measureVerticalOverlap(component, bounds);
    const isOnLine = verticalOverlap >= 0.7 * getHeight(component);
    const isMark =
      getWidth(component) <= MAX_WORD_GAP * height &&
      getHeight(component) <= MAX_ACCENT_HEIGHT * height + Math.max(0, verticalOverlap) &&
      component.top < bounds.bottom &&
      -verticalOverlap <= MAX_ACCENT_GAP * height;
    return (
      (isOnLine || isMark) &&
      -measureHorizontalOverlap(component, bounds) <= MAX_WORD_GAP * height &&
      !regions.some((other) => isIntersecting(component, other))
    );
  });
  return [...letters, ...attachments];
}

/** Stacked components, such as the stem and dot of "i", form one glyph. */
function mergeIntoGlyphs(components) {
  const isStacked = (first, second) =>
    measureHorizontalOverlap(first, second) > 0.7 * Math.min(getWidth(first), getWidth(second));
  return groupBoxes(components, isStacked).map(mergeBoxes);
}

function extractRegionLines(bitmap, region, regions) {
  const { ink, area, contrast } = extractInk(bitmap, region);
  if (contrast < MIN_CONTRAST) return [];
  const components = findComponents(ink, INK_THRESHOLD)
    .map((component) => translateBox(component, area.left, area.top))
    .filter((component) => isInsideArea(component, area, bitmap));
  const glyphs = mergeIntoGlyphs(selectTextComponents(components, region, regions));
  const maxGap = MIN_COLUMN_GAP * getHeight(mergeBoxes(glyphs));

  return groupBoxes(glyphs, (column, glyph) => glyph.left - column.right < maxGap).map((columnGlyphs) => {
    const box = mergeBoxes(columnGlyphs);
    return {
      box,
      ink: cropBitmap(ink, translateBox(box, -area.left, -area.top)),
      glyphs: columnGlyphs.map((glyph) => translateBox(glyph, -box.left, -box.top)),
      contrast,
    };
  });
}

/** Two regions can claim the same ink, as above and below a strike. */
function isFragmentOf({ box }, other) {
  return (
    measureHorizontalOverlap(box, other.box) > getWidth(box) / 2 &&
    measureVerticalOverlap(box, other.box) > getHeight(box) / 2
  );
}

/** @returns {Line[]} Top to bottom. */
export function extractLines(bitmap, detectedRegions) {
  const regions = mergeAdjacentRegions(detectedRegions);
  const widestFirst = regions
    .flatMap((region) => extractRegionLines(bitmap, region, regions))
    .filter((line) => line.ink.height >= MIN_LINE_HEIGHT_PIXELS)
    .sort((first, second) => second.ink.width - first.ink.width);
  return widestFirst
    .filter((line, index) => !widestFirst.slice(0, index).some((wider) => isFragmentOf(line, wider)))
    .sort((first, second) => first.box.top - second.box.top);
}
