import type {ReactElement} from 'react';
import {ObservableValue} from '../../ObservableValue';
import type {FakeNetworkStatus} from '../../services/FakeNetworkStatus';
import {FAULT_COOKIE, PREVIEW_FAULTS} from '../../syncProxySettings';
import {ControlGroup, SelectControl} from './inputs';

const faultName = new ObservableValue('none');
faultName.subscribeToChanges(name => {
  document.cookie = `${FAULT_COOKIE}=${name}`;
});
// Replaces the cookie of an earlier page load.
faultName.setValue('none');

export function SyncControls({
  networkStatus,
}: {
  networkStatus: FakeNetworkStatus;
}): ReactElement {
  return (
    <ControlGroup title="Sync">
      <SelectControl
        label="Network"
        observable={networkStatus.connectionType}
        options={['wifi', 'cellular', 'none']}
      />
      <SelectControl
        label="Server fault"
        observable={faultName}
        options={Object.keys(PREVIEW_FAULTS)}
      />
    </ControlGroup>
  );
}
