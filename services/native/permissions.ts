import {Platform} from 'react-native';
import {
  check,
  openSettings,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from '../Permissions';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios'
    ? 'ios.permission.CAMERA'
    : 'android.permission.CAMERA';
}

/** On Android only `requestCamera` can return `blocked`; `checkCamera` reports it as `requestable`. */
export const permissions: Permissions = {
  checkCamera: async () => STATUSES[await check(getCameraPermission())],
  requestCamera: async () => STATUSES[await request(getCameraPermission())],
  openSettings: () => openSettings('application'),
};
