// Limits that the backend enforces and the app explains.

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_DAYS = 180;

export const INVITE_CODE_LENGTH = 6;
export const MAX_GROUP_MEMBERS = 100;
export const MAX_GROUPS_PER_USER = 20;

/** For display names and group names, in Unicode code points. */
export const MAX_NAME_LENGTH = 40;

/** The size of a backup's `data` as UTF-8 JSON. */
export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;
