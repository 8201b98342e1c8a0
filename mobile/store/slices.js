import { ACCOUNT_SLICES } from './account';
import { COOK_SLICES } from './cook';
import { deviceSlice } from './deviceSlice';
import { HABIT_SLICES } from './habit';
import { IMPORT_SLICES } from './import';
import { ordersSlice } from './ordersSlice';
import { PLUS_SLICES } from './plus';
import { profileSlice } from './profileSlice';
import { SPENDING_SLICES } from './spending';

/**
 * One feature's part of the store. Every property is optional.
 *
 * @typedef {Object} Slice
 * @property {Object} schemas The zod schema of each field that is persisted. Other fields stay in memory.
 * @property {(services) => Object} createInitialState Every field's value on a first launch.
 * @property {({set, get, services}) => Object} createActions
 * @property {({store, services}) => void} registerHandlers Registers background tasks, before hydration.
 * @property {({store, services}) => Function[]} startEffects Runs after hydration; returns unsubscribers.
 * @property {(state) => string[]} listPhotoNames The stored photos that the persisted fields refer to.
 * @property {(state, convert) => Object} convertAmounts The fields after `convert` maps each amount.
 * @property {(state) => Object} getStateAfterDeletion The fields that "Delete everything" does not reset.
 */

/** @type {Slice[]} */
export const SLICES = [
  deviceSlice,
  profileSlice,
  ordersSlice,
  ...IMPORT_SLICES,
  ...SPENDING_SLICES,
  ...HABIT_SLICES,
  ...PLUS_SLICES,
  ...COOK_SLICES,
  ...ACCOUNT_SLICES,
];

export function createInitialState(services) {
  return Object.assign({}, ...SLICES.map((slice) => slice.createInitialState?.(services)));
}
