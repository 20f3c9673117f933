import {Canvas, ClipOp, Picture, Skia} from '@shopify/react-native-skia';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getContainedRect} from '../../imaging/frames/frameMapping';
import type {Size} from '../../imaging/types';
import {drawShot, type Shot} from './drawShot';

const PICTURE_PROPORTIONS: Size = {width: 3, height: 4};

export function ShotCanvas({shot}: {shot: Shot}): ReactElement {
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const picture = useMemo(() => {
    if (!viewSize) {
      return null;
    }
    const rect = getContainedRect(PICTURE_PROPORTIONS, viewSize);
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(
      Skia.XYWHRect(0, 0, viewSize.width, viewSize.height),
    );
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.translate(rect.x, rect.y);
    drawShot(canvas, rect, shot);
    return recorder.finishRecordingAsPicture();
  }, [shot, viewSize]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setViewSize(event.nativeEvent.layout)}>
      {picture && (
        <Canvas style={styles.canvas}>
          <Picture picture={picture} />
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({canvas: {flex: 1}});
