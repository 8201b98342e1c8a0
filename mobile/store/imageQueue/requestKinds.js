import { FRIDGE_REQUEST_KIND, fridgeRequest } from '../cook/fridgeRequest';
import { screenshotRequest } from '../import/screenshotRequest';

/**
 * How the queue sends each kind of image and stores its result.
 *
 * @typedef {Object} RequestKind
 * @property {number} maxWidth The width in pixels that a wider image is reduced to.
 * @property {({photoName, signal, state, services}) => Promise<{failureCode: string|null}>} readImage
 * @property {({state, services, request, result}) => Object} applyResult The fields that a success changes.
 */

/** @type {Object<string, RequestKind>} */
export const REQUEST_KINDS = { screenshot: screenshotRequest, [FRIDGE_REQUEST_KIND]: fridgeRequest };
