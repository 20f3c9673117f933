import type {ConnectionType, NetworkStatus} from '../../services/NetworkStatus';
import {ObservableValue} from '../ObservableValue';

export class FakeNetworkStatus implements NetworkStatus {
  readonly connectionType = new ObservableValue<ConnectionType>('wifi');

  async getConnectionType(): Promise<ConnectionType> {
    return this.connectionType.getValue();
  }

  subscribe(listener: () => void): () => void {
    return this.connectionType.subscribeToChanges(listener);
  }
}
