import type {ReactNode} from 'react';
import type {Clock} from '../../services/Clock';
import type {FakePermissions} from '../services/FakePermissions';
import type {MemoryFileStorage} from '../services/MemoryFileStorage';

export interface CoreStandIns {
  clock: Clock;
  files: MemoryFileStorage;
  permissions: FakePermissions;
}

/** Stand-ins, and the controls beside the phone frame that steer them. */
export interface StandInGroup<GroupServices> {
  services: GroupServices;
  controls: ReactNode;
}
