import { createOcrReader } from './ocr/createOcrReader.js';
import { createVisionReader } from './vision/createVisionReader.js';

/** Returns the vision reader when VISION_API_URL is set, and otherwise the in-process OCR reader. */
export async function createOrderReader({ config, database, clock }) {
  return config.vision ? createVisionReader({ vision: config.vision, database, clock }) : createOcrReader();
}
