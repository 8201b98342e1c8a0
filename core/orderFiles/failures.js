/**
 * @typedef {object} Failure
 * @property {string} file_name The picked file's name, followed by the entry's path for a ZIP archive.
 * @property {string} code
 * @property {number|null} line_number 1-based; null when the whole file failed.
 * @property {string|null} column The header of the column at fault.
 * @property {string|null} value The start of the cell or row at fault.
 */

const MAX_VALUE_LENGTH = 80;

/** Ends the reading of one file. parseOrderFiles reports it as a Failure. */
export class OrderFileError extends Error {
  constructor(code, column = null) {
    super(`The order file was rejected with code ${code}`);
    this.name = 'OrderFileError';
    this.code = code;
    this.column = column;
  }
}

/** @returns {Failure} */
export function buildFailure(fileName, { code, lineNumber = null, column = null, value = null }) {
  return {
    file_name: fileName,
    code,
    line_number: lineNumber,
    column,
    value: value?.trim().slice(0, MAX_VALUE_LENGTH) ?? null,
  };
}
