import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {Quad, RotationDegrees, Size} from '../../imaging/types';
import {AccessibleCorner} from './AccessibleCorner';
import {getEditorLayout} from './editorLayout';
import {Loupe} from './Loupe';
import {QuadOverlay} from './QuadOverlay';
import {useHandleDrag} from './useHandleDrag';

interface CornerEditorProps {
  /** The upright photo in sRGB. */
  image: SkImage;
  /** Normalized to `image`, whatever `rotationDegrees` is. */
  corners: Quad;
  /** Turns the photo clockwise on screen. */
  rotationDegrees?: RotationDegrees;
  /** Called once per drag or screen reader step. The corners are inside the photo, but may not be convex. */
  onChange: (corners: Quad) => void;
}

const PHOTO_SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** A photo with a quad whose corners and edges can be dragged. It fills its parent, which should be as wide as the display. */
export function CornerEditor(props: CornerEditorProps): ReactElement {
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View testID="corner-editor" onLayout={handleLayout} style={styles.editor}>
      {viewSize && <MeasuredEditor {...props} viewSize={viewSize} />}
    </View>
  );
}

function MeasuredEditor({
  image,
  corners,
  rotationDegrees = 0,
  onChange,
  viewSize,
}: CornerEditorProps & {viewSize: Size}): ReactElement {
  const layout = useMemo(
    () =>
      getEditorLayout(
        viewSize,
        {width: image.width(), height: image.height()},
        rotationDegrees,
      ),
    [image, rotationDegrees, viewSize],
  );
  const {gesture, ...dragValues} = useHandleDrag(layout, corners, onChange);

  const photo = (
    <Group matrix={layout.photoToView.flat()}>
      <Image
        image={image}
        x={0}
        y={0}
        width={1}
        height={1}
        fit="fill"
        sampling={PHOTO_SAMPLING}
      />
    </Group>
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={viewSize}>
          {photo}
          <QuadOverlay layout={layout} {...dragValues} />
          <Loupe viewSize={viewSize} {...dragValues}>
            {photo}
          </Loupe>
        </Canvas>
        {corners.map((_corner, index) => (
          <AccessibleCorner
            key={index}
            index={index}
            corners={corners}
            layout={layout}
            rotationDegrees={rotationDegrees}
            onChange={onChange}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({editor: {flex: 1}});
