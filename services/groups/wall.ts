import type {AugmentedReality} from '../AugmentedReality';

export interface WallServices {
  augmentedReality: AugmentedReality;
}
