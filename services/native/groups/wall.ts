import type {WallServices} from '../../groups/wall';

export const wallServices: WallServices = {};
