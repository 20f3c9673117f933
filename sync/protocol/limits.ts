export const MAX_PUSH_RECORD_COUNT = 200;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_PULL_RECORD_COUNT = 500;
export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_DEVICE_NAME_LENGTH = 100;
