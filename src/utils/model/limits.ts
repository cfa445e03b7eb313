export const BYTES_PER_MB = 1_000_000;

export const MAX_NAME_LENGTH = 60;
export const MAX_FIELD_NAME_LENGTH = 100;
export const MAX_CHOICE_LABEL_LENGTH = 100;
export const MAX_SYMBOL_PREFIX_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_UNIT_LENGTH = 20;
export const MAX_DECIMAL_LENGTH = 80;

export const MAX_REGISTER_WIDTH = 64;
export const MAX_FIELD_COUNT = 128;
export const MAX_CHOICE_COUNT = 256;

export const MAX_REVIEW_NOTES_LENGTH = 20_000;
export const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_CHECKLIST_ITEM_LENGTH = 500;

/** Half of Android's 2 MB limit for one stored value. */
export const MAX_RECORD_SIZE_BYTES = BYTES_PER_MB;
export const MAX_BACKUP_SIZE_BYTES = 50 * BYTES_PER_MB;
export const MAX_SVD_SIZE_BYTES = 100 * BYTES_PER_MB;
export const MAX_TEXT_SIZE_BYTES = 25 * BYTES_PER_MB;
export const MAX_TRACE_SAMPLE_COUNT = 1_000_000;
