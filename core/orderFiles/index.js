export { MAX_ORDER_FILE_BYTES } from './archive.js';
export { formatOrdersCsv } from './formatOrdersCsv.js';
export { parseOrderFiles } from './parseOrderFiles.js';
