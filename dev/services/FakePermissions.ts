import type {Permissions, PermissionStatus} from '../../services/Permissions';
import {ObservableValue} from '../ObservableValue';

export class FakePermissions implements Permissions {
  readonly cameraStatus = new ObservableValue<PermissionStatus>('granted');
  /** The simulated user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';

  async checkCamera(): Promise<PermissionStatus> {
    return this.cameraStatus.getValue();
  }

  async requestCamera(): Promise<PermissionStatus> {
    if (this.cameraStatus.getValue() === 'requestable') {
      this.cameraStatus.setValue(this.promptResult);
    }
    return this.cameraStatus.getValue();
  }

  async openSettings(): Promise<void> {
    console.info('A phone opens its system settings here.');
  }
}
