import {Canvas, Picture, Skia, type SkImage} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import type {Matrix3} from '../../../imaging/geometry/matrix3';
import type {Size} from '../../../imaging/types';
import {drawImage, drawWork} from '../../../wall/drawWork';
import {
  getWallToPhoto,
  type PhotoReference,
} from '../../../wall/photoReference';
import {getWorkBounds} from '../../../wall/placement';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {PlacementEditor} from '../placement/PlacementEditor';
import type {PlacementState} from '../placement/usePlacement';

interface PhotoCanvasProps {
  artwork: WallArtwork;
  wallImage: SkImage;
  workImage: SkImage;
  reference: PhotoReference;
  isScaleUncertain: boolean;
  placementState: PlacementState;
  /** Has the proportions of `wallImage`. */
  viewSize: Size;
}

/** Draws the work into the photo on the UI thread, with the same functions as the shared file. */
export function PhotoCanvas({
  artwork,
  wallImage,
  workImage,
  reference,
  isScaleUncertain,
  placementState,
  viewSize,
}: PhotoCanvasProps): ReactElement {
  const {sizeMeters} = artwork;
  const {sharedPlacement} = placementState;
  const homography = useMemo(
    () => getWallToPhoto(reference, viewSize),
    [reference, viewSize],
  );
  const wallToView = useDerivedValue<Matrix3 | null>(() => homography);

  const picture = useDerivedValue(() => {
    const viewBounds = {x: 0, y: 0, ...viewSize};
    const workBounds = getWorkBounds(sharedPlacement.get(), sizeMeters);
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(viewBounds);
    drawImage(canvas, wallImage, viewBounds);
    drawWork(canvas, workImage, workBounds, homography);
    return recorder.finishRecordingAsPicture();
  });

  return (
    <View style={viewSize}>
      <Canvas colorSpace="srgb" style={viewSize}>
        <Picture picture={picture} />
      </Canvas>
      <PlacementEditor
        {...placementState}
        artwork={artwork}
        wallToView={wallToView}
        isScaleUncertain={isScaleUncertain}
        viewSize={viewSize}
      />
    </View>
  );
}
