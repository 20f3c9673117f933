import {Platform} from 'react-native';

/** iOS gives the user's own name for the device only to apps with a special entitlement. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
