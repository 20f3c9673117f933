import {
  ViroImage,
  ViroMaterials,
  ViroNode,
  ViroQuad,
} from '@reactvision/react-viro';
import type {ReactElement} from 'react';
import {SHADOW} from '../../../wall/shadow';
import type {PlacedWork} from '../../AugmentedReality';

/** Keeps the image in front of its shadow in the depth buffer. */
const IMAGE_OFFSET_METERS = 0.004;

// The constant lighting model ignores lights, so the work keeps its colors.
ViroMaterials.createMaterials({
  work: {lightingModel: 'Constant'},
  shadow: {
    lightingModel: 'Constant',
    diffuseColor: '#000000',
    writesToDepthBuffer: false,
  },
});

/** Each shape is a scaled unit square, because a new width or height makes Viro rebuild its geometry. */
export function WorkNode({
  imageUri,
  sizeMeters: {width, height},
  pose,
}: PlacedWork): ReactElement {
  return (
    <ViroNode
      position={pose.position}
      rotation={[0, (pose.yawRadians * 180) / Math.PI, 0]}>
      {SHADOW.layerSpreadsMeters.map(spread => (
        <ViroQuad
          key={spread}
          materials="shadow"
          opacity={SHADOW.layerOpacity}
          width={1}
          height={1}
          position={[0, -SHADOW.offsetMeters, 0]}
          scale={[width + 2 * spread, height + 2 * spread, 1]}
        />
      ))}
      <ViroImage
        source={{uri: imageUri}}
        materials="work"
        resizeMode="StretchToFill"
        width={1}
        height={1}
        position={[0, 0, IMAGE_OFFSET_METERS]}
        scale={[width, height, 1]}
      />
    </ViroNode>
  );
}
