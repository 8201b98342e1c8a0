/** A block stores no status: deriving it from the clock lets a wrong clock be corrected without ending the block. */
import { addDays } from 'date-fns/addDays';
import { constructFrom } from 'date-fns/constructFrom';
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import { sumCreditedAmounts } from '../checkIns/index.js';
import { instantSchema, toInstant, toLocalDate } from '../dates/index.js';

export const BLOCK_LENGTHS = [30, 90, 365];

export const blockSchema = z.object({
  length_days: z.literal(BLOCK_LENGTHS),
  starts_at: instantSchema,
  ends_at: instantSchema,
  is_ended_early: z.boolean(),
  is_outcome_seen: z.boolean(),
});

export function buildBlock(lengthDays, startDate) {
  return {
    length_days: lengthDays,
    starts_at: toInstant(startDate),
    ends_at: toInstant(addDays(startDate, lengthDays)),
    is_ended_early: false,
    is_outcome_seen: false,
  };
}

/** @returns {'none'|'active'|'completed'|'ended_early'} "none" when `block` is null. */
export function getBlockStatus(block, now) {
  if (block === null) return 'none';
  if (block.is_ended_early) return 'ended_early';
  return toInstant(now) < block.ends_at ? 'active' : 'completed';
}

export function isBlockActive(block, now) {
  return getBlockStatus(block, now) === 'active';
}

export function listExtensionLengths(block) {
  return BLOCK_LENGTHS.filter((lengthDays) => lengthDays > block.length_days);
}

/** Lengthens an active `block` to `lengthDays` from its start. Any other request returns `block`. */
export function extendBlock(block, lengthDays, now) {
  if (!isBlockActive(block, now) || !listExtensionLengths(block).includes(lengthDays)) return block;
  return buildBlock(lengthDays, constructFrom(now, block.starts_at));
}

export function endBlockEarly(block, now) {
  return isBlockActive(block, now) ? { ...block, is_ended_early: true, is_outcome_seen: false } : block;
}

/** Counts the days of an active `block`. A day in progress counts as remaining. */
export function countBlockDays(block, now) {
  const fullDayCount = differenceInDays(now, block.starts_at);
  const elapsedDayCount = Math.min(Math.max(fullDayCount, 0), block.length_days - 1);
  return { elapsedDayCount, remainingDayCount: block.length_days - elapsedDayCount };
}

/** Totals the clean `checkIns` from the first date of `block` up to, but not including, its end date. */
export function calculateBlockResults(block, checkIns, now) {
  const [startDate, endDate] = [block.starts_at, block.ends_at].map((instant) =>
    toLocalDate(constructFrom(now, instant)),
  );
  const cleanCheckIns = checkIns.filter(
    ({ date, ordered }) => !ordered && date >= startDate && date < endDate,
  );
  return { cleanDayCount: cleanCheckIns.length, moneyKept: sumCreditedAmounts(cleanCheckIns) };
}

/**
 * Returns whichever block locks for longer; either can be null. It ignores the clock, so that a restore
 * under a wrong clock cannot drop `deviceBlock`.
 */
export function mergeRestoredBlock(deviceBlock, restoredBlock) {
  if (deviceBlock === null || deviceBlock.is_ended_early) return restoredBlock;
  if (restoredBlock === null || restoredBlock.is_ended_early) return deviceBlock;
  return restoredBlock.ends_at > deviceBlock.ends_at ? restoredBlock : deviceBlock;
}
