/** `requestable` can still show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  checkCamera(): Promise<PermissionStatus>;
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
