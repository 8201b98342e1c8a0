import sharp from 'sharp';
import { createVisionReader } from '../../readers/vision/createVisionReader.js';
import { createFakeClock } from './createFakeClock.js';
import { respondWithOutput, startVisionServer } from './visionServer.js';

export const READ_OPTIONS = {
  currency: 'USD',
  locale: 'en-US',
  referenceDate: '2027-01-08',
  signal: new AbortController().signal,
};

/** Returns a sharp pipeline that encodes a blank JPEG. */
export function createBlankJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();
}

export const BLANK_IMAGE = await createBlankJpeg(40, 80).toBuffer();

/** Creates a vision reader on a loopback server that answers with `handleResponse`. */
export async function createTestVisionReader(testContext, { database }, options = {}) {
  const {
    handleResponse = respondWithOutput({ ingredients: [] }),
    apiPath = '/v1',
    timeoutMs,
    vision,
  } = options;
  const { origin, requests } = await startVisionServer(testContext, handleResponse);
  const clock = createFakeClock();
  const reader = createVisionReader({
    vision: { apiUrl: origin + apiPath, model: 'test-model', apiKey: null, dailyLimit: 100, ...vision },
    database,
    clock,
    timeoutMs,
  });
  return { reader, requests, clock };
}
