import {
  type NetworkState,
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
} from 'expo-network';
import type {ConnectionType, NetworkStatus} from '../NetworkStatus';

/** Ignores `isConnected`, which Android sets to false for a working connection of unknown type. */
function toConnectionType({type}: NetworkState): ConnectionType {
  switch (type) {
    case NetworkStateType.NONE:
      return 'none';
    case NetworkStateType.WIFI:
    case NetworkStateType.ETHERNET:
      return 'wifi';
    default:
      return 'cellular';
  }
}

export const networkStatus: NetworkStatus = {
  async getConnectionType() {
    return toConnectionType(await getNetworkStateAsync());
  },

  subscribe(listener) {
    let previousState: NetworkState = {};
    // Android also sends an event when only the signal strength changes.
    const subscription = addNetworkStateListener(state => {
      if (
        state.type !== previousState.type ||
        state.isInternetReachable !== previousState.isInternetReachable
      ) {
        previousState = state;
        listener();
      }
    });
    return () => subscription.remove();
  },
};
