import {
  Canvas,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  type SkImage,
} from '@shopify/react-native-skia';
import {useState, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {
  createPreviewEffect,
  getCorrectionUniforms,
  getOutputToPhoto,
} from '../../imaging/rendering/correctionShader';
import type {ColorAdjustments, Correction, Size} from '../../imaging/types';

interface CorrectedCanvasProps {
  image: SkImage;
  /** Supplies the corners and the rotation. */
  correction: Correction;
  /** A shared value, so that a slider redraws the canvas without rendering the screen again. */
  adjustments: SharedValue<ColorAdjustments>;
  size: Size;
}

const PHOTO_SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.None};

/** Draws the photo through the shader that also renders saved and exported images. */
export function CorrectedCanvas({
  image,
  correction,
  adjustments,
  size,
}: CorrectedCanvasProps): ReactElement {
  const [effect] = useState(createPreviewEffect);
  const outputToPhoto = getOutputToPhoto(
    correction,
    {width: image.width(), height: image.height()},
    size,
  );
  const uniforms = useDerivedValue(() =>
    getCorrectionUniforms(outputToPhoto, adjustments.get()),
  );
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Fill>
        <Shader source={effect} uniforms={uniforms}>
          <ImageShader
            image={image}
            tx="clamp"
            ty="clamp"
            sampling={PHOTO_SAMPLING}
          />
        </Shader>
      </Fill>
    </Canvas>
  );
}
