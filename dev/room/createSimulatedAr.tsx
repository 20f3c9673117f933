import {
  Canvas,
  Picture,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import type {
  ArViewProps,
  AugmentedReality,
} from '../../services/AugmentedReality';
import {useObservableValue} from '../preview/controls/inputs';
import {drawRoom, renderRoom} from './drawRoom';
import {getRoomCamera} from './room';
import type {RoomSimulator} from './RoomSimulator';

export function createSimulatedAr(simulator: RoomSimulator): AugmentedReality {
  function RoomView({
    ref,
    size,
    placedWork,
    onCameraChange,
  }: ArViewProps): ReactElement {
    const angleDegrees = useObservableValue(simulator.angleDegrees);
    const distanceMeters = useObservableValue(simulator.distanceMeters);
    const tracking = useObservableValue(simulator.tracking);
    const wallDetection = useObservableValue(simulator.wallDetection);
    const isDark = tracking === 'tooDark';
    const camera = useMemo(
      () => getRoomCamera(angleDegrees, distanceMeters),
      [angleDegrees, distanceMeters],
    );
    const [picture, setPicture] = useState<SkPicture | null>(null);

    useImperativeHandle(ref, () => ({
      getTrackingSample: () => simulator.getTrackingSample(),
      getPlanes: () => simulator.getPlanes(),
      takeSnapshot: async () =>
        renderRoom(size, await simulator.loadScene(camera, isDark, placedWork)),
    }));

    // A phone reports its camera for every frame. Here a frame differs only after a setting changes.
    const reportCamera = useEffectEvent(onCameraChange);
    useEffect(
      () => reportCamera(camera),
      [camera, size, tracking, wallDetection],
    );

    useEffect(() => {
      let isCurrent = true;
      simulator.loadScene(camera, isDark, placedWork).then(scene => {
        if (isCurrent) {
          const recorder = Skia.PictureRecorder();
          drawRoom(recorder.beginRecording({x: 0, y: 0, ...size}), size, scene);
          setPicture(recorder.finishRecordingAsPicture());
        }
      });
      return () => {
        isCurrent = false;
      };
    }, [camera, isDark, placedWork, size]);

    return (
      <Canvas style={size}>{picture && <Picture picture={picture} />}</Canvas>
    );
  }

  return {
    getAvailability: () => simulator.getAvailability(),
    openInstallPage: async () => simulator.availability.setValue('supported'),
    View: RoomView,
  };
}
