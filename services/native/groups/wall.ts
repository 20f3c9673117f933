import type {WallServices} from '../../groups/wall';
import {augmentedReality} from '../ar/augmentedReality';

export const wallServices: WallServices = {augmentedReality};
