import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CameraStatus} from '../../../components/camera-status/CameraStatus';
import {restartCountdown} from '../../../guidance/guidanceState';
import {spacing} from '../../../helpers/theme';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {useServices} from '../../../helpers/useServices';
import {mapViewPointToFrame} from '../../../imaging/frames/frameMapping';
import type {Point} from '../../../imaging/types';
import {useIsScreenActive} from '../../../navigation/useIsScreenVisible';
import type {CameraLens, CameraState} from '../../../services/Camera';
import {useStoreSelector} from '../../../store/hooks';
import {selectAllSettings} from '../../../store/settings';
import type {Eyedropper} from '../useEyedropper';
import {useFocus} from '../useFocus';
import {useGuidanceStore} from '../useGuidance';
import {useGuidanceInputs} from '../useGuidanceInputs';
import {FocusMarker} from './FocusMarker';
import {Grid} from './Grid';
import {HistogramChart} from './HistogramChart';
import {LevelBubble} from './LevelBubble';
import {QuadOverlay} from './QuadOverlay';
import {ShutterFlash} from './ShutterFlash';
import {StatusBadges} from './StatusBadges';
import {TouchSurface} from './TouchSurface';
import {usePictureRect} from './usePictureRect';

interface ViewfinderProps {
  lens: CameraLens;
  exposureBias: number;
  cameraState: CameraState;
  onCameraStateChange: (state: CameraState) => void;
  eyedropper: Eyedropper;
  isTakingPhoto: boolean;
  /** Drawn at the bottom, over the picture. */
  children: ReactNode;
}

/** Badges and notices stay inside a picture of at least this width, and use the whole view otherwise. */
const MIN_OVERLAY_WIDTH_PT = 340;

export function Viewfinder({
  lens,
  exposureBias,
  cameraState,
  onCameraStateChange,
  eyedropper,
  isTakingPhoto,
  children,
}: ViewfinderProps): ReactElement {
  const {camera} = useServices();
  const settings = useStoreSelector(selectAllSettings);
  const isScreenActive = useIsScreenActive();
  const guidanceStore = useGuidanceStore();
  const [viewSize, handleLayout] = useLayoutSize();
  const [startCount, setStartCount] = useState(0);
  const isRunning = cameraState.status === 'running';
  const frameListener = useGuidanceInputs(isRunning, eyedropper.samplePoint);
  const focus = useFocus(isRunning ? cameraState.controller : null, () => {
    guidanceStore.updateState(restartCountdown);
    eyedropper.restoreLock();
  });

  const picture = usePictureRect(viewSize);
  const overlayMargins = {
    marginHorizontal:
      picture && picture.width >= MIN_OVERLAY_WIDTH_PT ? picture.x : 0,
  };

  function sampleAt(viewPoint: Point): void {
    const {analysis} = guidanceStore.getState();
    const framePoint =
      analysis &&
      viewSize &&
      mapViewPointToFrame(viewPoint, analysis.frameSize, viewSize);
    if (framePoint) {
      eyedropper.sampleAt(viewPoint, framePoint);
    }
  }

  return (
    <View style={styles.viewfinder} onLayout={handleLayout}>
      <camera.View
        key={startCount}
        lens={lens}
        isActive={isScreenActive}
        exposureBias={exposureBias}
        frameListener={frameListener}
        onStateChange={onCameraStateChange}
      />
      {isRunning ? (
        <>
          <TouchSurface
            viewSize={viewSize}
            onTap={eyedropper.isActive ? sampleAt : focus.focusAt}
            onHold={focus.lockAt}
          />
          <View aria-hidden style={styles.drawings}>
            {viewSize && settings.grid && <Grid viewSize={viewSize} />}
            {viewSize && <QuadOverlay viewSize={viewSize} />}
            {!eyedropper.isActive && <LevelBubble />}
            {focus.target && <FocusMarker target={focus.target} />}
            <ShutterFlash isTakingPhoto={isTakingPhoto} />
          </View>
          <View style={[styles.readouts, overlayMargins]}>
            <StatusBadges isFocusLocked={focus.target?.status === 'locked'} />
            {settings.histogram && <HistogramChart />}
          </View>
        </>
      ) : (
        <CameraStatus
          status={cameraState.status}
          onRetry={() => setStartCount(startCount + 1)}
        />
      )}
      <View style={[styles.notices, overlayMargins]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden'},
  drawings: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  notices: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  readouts: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});
