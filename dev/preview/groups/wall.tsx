import type {WallServices} from '../../../services/groups/wall';
import {createSimulatedAr} from '../../room/createSimulatedAr';
import {RoomControls} from '../../room/RoomControls';
import {RoomSimulator} from '../../room/RoomSimulator';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createWallStandIns(
  _core: CoreStandIns,
): StandInGroup<WallServices> {
  const simulator = new RoomSimulator(path => `/${path}`);
  return {
    services: {augmentedReality: createSimulatedAr(simulator)},
    controls: <RoomControls simulator={simulator} />,
  };
}
