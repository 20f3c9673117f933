import type {ReactElement} from 'react';
import type {ObservableValue} from '../../ObservableValue';
import type {FakePermissions} from '../../services/FakePermissions';
import type {MemoryFileStorage} from '../../services/MemoryFileStorage';
import type {PreviewNavigator} from '../navigator/PreviewNavigator';
import type {FileInputPhotoPicker} from '../services/FileInputPhotoPicker';
import type {ReadBehavior} from '../services/openIndexedDbConnection';
import {ControlGroup, SelectControl} from './inputs';

interface DeviceControlsProps {
  databaseReads: ObservableValue<ReadBehavior>;
  files: MemoryFileStorage;
  permissions: FakePermissions;
  navigator: PreviewNavigator;
  photoPicker: FileInputPhotoPicker;
}

export function DeviceControls({
  databaseReads,
  files,
  navigator,
  permissions,
  photoPicker,
}: DeviceControlsProps): ReactElement {
  return (
    <ControlGroup title="Phone">
      <SelectControl
        label="Camera permission"
        observable={permissions.cameraStatus}
        options={['granted', 'requestable', 'blocked', 'unavailable']}
      />
      <SelectControl
        label="Photo access"
        observable={photoPicker.access}
        options={['granted', 'denied', 'failing']}
      />
      <SelectControl
        label="Database reads"
        observable={databaseReads}
        options={['normal', 'stalled', 'failing']}
      />
      <label>
        Free storage
        <select
          aria-label="Free storage"
          onChange={({target}) => {
            files.freeBytes = Number(target.value);
          }}>
          <option value={32e9}>32 GB</option>
          <option value={150e6}>150 MB</option>
          <option value={0}>none</option>
        </select>
      </label>
      <button onClick={() => navigator.pressBackButton()}>
        Android back button
      </button>
      <a href="?library=sample">Load the sample library</a>
    </ControlGroup>
  );
}
