import { createExtractedOrder } from '@/dev/scenarios/createExtractedOrder';

/** Builds a POST /extract response. Each row overrides the fields of createExtractedOrder. */
export function createExtractResponse(rows = [{}]) {
  return { orders: rows.map(createExtractedOrder), failures: [] };
}

/** Answers the next POST /extract calls in turn, each with an array of rows or an error. */
export function mockExtractResults({ readerApi }, results) {
  for (const result of results) {
    if (result instanceof Error) readerApi.extractOrders.mockRejectedValueOnce(result);
    else readerApi.extractOrders.mockResolvedValueOnce(createExtractResponse(result));
  }
}

export function createImageUris(imageCount) {
  return Array.from({ length: imageCount }, (_, imageIndex) => `file:///picked/${imageIndex}.png`);
}

/** Makes the photo picker return one screenshot for each of `results`, and the reader answer with them. */
export function mockScreenshots(services, results) {
  services.photos.pickImages.mockResolvedValueOnce(createImageUris(results.length));
  mockExtractResults(services, results);
}

/** Builds a file as the document picker returns it. */
export function createPickedFile(text, name = 'orders.csv') {
  const bytes = new TextEncoder().encode(text);
  return { name, size: bytes.length, readBytes: jest.fn(async () => bytes) };
}
