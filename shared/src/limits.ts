export const MEGABYTE = 1024 * 1024;

/** Counts code points, so that an emoji or a rare CJK character is one character. */
export const countChars = (text: string): number => [...text].length;

export const SUBJECT_NAME_MAX_CHARS = 60;
export const SUBJECT_DETAIL_MAX_CHARS = 80;
export const MEETING_TITLE_MAX_CHARS = 80;
export const TODO_TITLE_MAX_CHARS = 120;
export const TODO_NOTES_MAX_CHARS = 1000;
export const FILE_NAME_MAX_CHARS = 255;
export const EMAIL_MAX_CHARS = 254;
export const PASSWORD_MIN_CHARS = 8;
export const PASSWORD_MAX_CHARS = 256;
export const SEARCH_MIN_CHARS = 2;

export const NOTE_MAX_BYTES = MEGABYTE;
export const MEETING_MAX_ATTACHMENTS = 100;
export const IMAGE_MAX_SIDE_PX = 2048;
export const RECORDING_MAX_MS = 4 * 60 * 60 * 1000;
export const DELETED_FILE_KEPT_DAYS = 30;

/** Inclusive, and measured on the file itself. */
export const FILE_MAX_BYTES = {
  pdf: 50 * MEGABYTE,
  image: 20 * MEGABYTE,
  recording: 500 * MEGABYTE,
} as const;
