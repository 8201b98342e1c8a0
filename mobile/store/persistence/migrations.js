/**
 * MIGRATIONS[n] converts the persisted fields of version n + 1 to version n + 2. Append a function here,
 * with a test, whenever a released field changes shape or a persisted field is added.
 */
const MIGRATIONS = [];

/** The version of both the device storage and the backup. */
export const DATA_VERSION = MIGRATIONS.length + 1;

export class NewerVersionError extends Error {
  constructor(version) {
    super(`version must be at most ${DATA_VERSION}, received ${version}`);
  }
}

export function assertVersionNotNewer(version) {
  if (version > DATA_VERSION) throw new NewerVersionError(version);
}

/** Returns `fields`, which were saved at `version`, in the shape of DATA_VERSION. */
export function migrateFields(fields, version) {
  assertVersionNotNewer(version);
  return MIGRATIONS.slice(version - 1).reduce((migratedFields, migrate) => migrate(migratedFields), fields);
}
