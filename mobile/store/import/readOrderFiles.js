import { MAX_ORDER_FILE_BYTES, parseOrderFiles } from '@doughkeep/core/orderFiles';

function createFailure(file, code) {
  return { file_name: file.name, code, line_number: null, column: null, value: null };
}

/** Loads picked files and resolves the result of parseOrderFiles. An oversized file is never loaded. */
export async function readOrderFiles(pickedFiles, options) {
  const files = [];
  const loadFailures = [];
  for (const file of pickedFiles) {
    try {
      if (file.size > MAX_ORDER_FILE_BYTES) loadFailures.push(createFailure(file, 'file_too_large'));
      else files.push({ name: file.name, bytes: await file.readBytes() });
    } catch {
      loadFailures.push(createFailure(file, 'not_loaded'));
    }
  }
  const { orders, failures } = parseOrderFiles(files, options);
  return { orders, failures: [...loadFailures, ...failures] };
}
