import {createSimulatedAr} from '../../../dev/room/createSimulatedAr';
import {RoomSimulator} from '../../../dev/room/RoomSimulator';

/** A PNG of one pixel replaces the room's large textures. */
const TEXTURE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export function createWallTestServices(_core) {
  const roomSimulator = new RoomSimulator(() => TEXTURE_URI);
  return {roomSimulator, augmentedReality: createSimulatedAr(roomSimulator)};
}
