import { unzipSync, ZipPassThrough } from 'fflate';
import { OrderFileError } from './failures.js';

/** The size limit of a CSV file, and of all CSV entries of one archive after decompression. */
export const MAX_ORDER_FILE_BYTES = 50 * 1024 * 1024;

const CSV_PATH_PATTERN = /\.(csv|tsv|txt)$/i;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
// Excel, OpenDocument and Numbers workbooks are ZIP archives too.
const WORKBOOK_PATHS = ['xl/workbook.xml', 'META-INF/manifest.xml', 'Index/Document.iwa'];

// Signatures and central directory offsets from the ZIP file format specification.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_END_SIGNATURE = 0x06054b50;
const DIRECTORY_HEADER_LENGTH = 46;
const FLAGS_OFFSET = 8;
const CHECKSUM_OFFSET = 16;
const ENCRYPTED_FLAG = 1;

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function isArchive(bytes) {
  const signature = bytes.length >= 4 && createDataView(bytes).getUint32(0, true);
  return signature === LOCAL_HEADER_SIGNATURE || signature === DIRECTORY_END_SIGNATURE;
}

function unzipEntries(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new OrderFileError('corrupt_archive');
  }
}

/**
 * fflate ignores encryption flags and checksums, so a damaged entry could yield wrong amounts silently.
 * Both are read here from the last `entryCount` central directory headers.
 */
function readDirectoryHeaders(bytes, entryCount) {
  const view = createDataView(bytes);
  const headers = [];
  for (let offset = bytes.length - DIRECTORY_HEADER_LENGTH; headers.length < entryCount; offset -= 1) {
    if (offset < 0) throw new OrderFileError('corrupt_archive');
    if (view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
      headers.push({
        isEncrypted: (view.getUint16(offset + FLAGS_OFFSET, true) & ENCRYPTED_FLAG) !== 0,
        checksum: view.getInt32(offset + CHECKSUM_OFFSET, true),
      });
    }
  }
  return headers.reverse();
}

/** Lists `{path, size, isEncrypted, checksum}` for every entry without decompressing any. */
function listEntries(bytes) {
  const entries = [];
  unzipEntries(bytes, ({ name, originalSize }) => {
    entries.push({ path: name, size: originalSize });
    return false;
  });
  const headers = readDirectoryHeaders(bytes, entries.length);
  return entries.map((entry, index) => ({ ...entry, ...headers[index] }));
}

/** Returns the CRC-32 of `bytes` as a signed integer. */
function calculateChecksum(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc | 0;
}

/**
 * Decompresses the CSV entries of a ZIP archive, at any depth.
 *
 * @returns {{path: string, bytes: Uint8Array}[]}
 * @throws {OrderFileError}
 */
export function extractCsvEntries(bytes) {
  const entries = listEntries(bytes);
  if (entries.some(({ path }) => WORKBOOK_PATHS.includes(path))) throw new OrderFileError('spreadsheet_file');

  const csvEntries = entries.filter(
    ({ path }) => CSV_PATH_PATTERN.test(path) && !MACOS_METADATA_PATTERN.test(path),
  );
  if (csvEntries.some(({ isEncrypted }) => isEncrypted)) throw new OrderFileError('encrypted_archive');
  const totalSize = csvEntries.reduce((sum, { size }) => sum + size, 0);
  if (totalSize > MAX_ORDER_FILE_BYTES) throw new OrderFileError('file_too_large');

  const csvPaths = new Set(csvEntries.map(({ path }) => path));
  const bytesByPath = unzipEntries(bytes, ({ name }) => csvPaths.has(name));
  return csvEntries.map(({ path, checksum }) => {
    if (calculateChecksum(bytesByPath[path]) !== checksum) throw new OrderFileError('corrupt_archive');
    return { path, bytes: bytesByPath[path] };
  });
}
