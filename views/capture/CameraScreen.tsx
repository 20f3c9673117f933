import {useContext, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {MAX_CONTENT_WIDTH_PT, radii, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {describeError} from '../../i18n/describeError';
import {BehindSheetContext} from '../../navigation/useBackButton';
import type {CameraLens, CameraState} from '../../services/Camera';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {BatchThumbnail} from './controls/BatchThumbnail';
import {CaptureHeader, type CaptureMode} from './controls/CaptureHeader';
import {ExposureControl} from './controls/ExposureControl';
import {ShutterButton} from './controls/ShutterButton';
import {ToolRow} from './controls/ToolRow';
import {messages} from './messages';
import {useAutoCapture} from './useAutoCapture';
import {useBatch} from './useBatch';
import {useEyedropper} from './useEyedropper';
import {useShutter} from './useShutter';
import {useSingleCapture} from './useSingleCapture';
import {NextWorkPrompt} from './viewfinder/NextWorkPrompt';
import {NoticeArea} from './viewfinder/NoticeArea';
import {Viewfinder} from './viewfinder/Viewfinder';

interface CameraScreenProps {
  target: CaptureTarget;
  resumedBatchId: string | undefined;
  mainLens: CameraLens;
  lenses: CameraLens[];
  onImport: () => Promise<void>;
}

export function CameraScreen({
  target,
  resumedBatchId,
  mainLens,
  lenses,
  onImport,
}: CameraScreenProps): ReactElement {
  const intl = useIntl();
  const {autoCapture} = useStoreSelector(selectAllSettings);
  const isBehindSheet = useContext(BehindSheetContext);
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const [mode, setMode] = useState<CaptureMode>(
    resumedBatchId ? 'batch' : 'single',
  );
  const [lens, setLens] = useState(mainLens);
  const [exposureBias, setExposureBias] = useState(0);
  const [cameraState, setCameraState] = useState<CameraState>({
    status: 'stopped',
  });
  const [failureDescription, setFailureDescription] = useState<string | null>(
    null,
  );
  const [isImporting, setIsImporting] = useState(false);
  const controller =
    cameraState.status === 'running' ? cameraState.controller : null;

  function reportFailure(error: unknown): void {
    setFailureDescription(
      describeError(
        intl,
        error,
        intl.formatMessage(messages.captureFailedDescription),
      ),
    );
  }

  const eyedropper = useEyedropper(controller);
  const captureSingle = useSingleCapture(target);
  const batch = useBatch(resumedBatchId, reportFailure);
  const shutter = useShutter({
    controller,
    onPhoto: mode === 'batch' ? batch.addPhoto : captureSingle,
    onError: reportFailure,
  });

  function takePhoto(): void {
    setFailureDescription(null);
    shutter.takePhoto();
  }

  /** On iOS the camera keeps running behind the system's photo picker. */
  function importPhotos(): void {
    setIsImporting(true);
    onImport().finally(() => setIsImporting(false));
  }

  const canTakePhoto =
    controller !== null && !shutter.isBusy && !batch.isOpeningReview;
  const isAutoCaptureArmed =
    autoCapture &&
    canTakePhoto &&
    !isBehindSheet &&
    !isImporting &&
    !eyedropper.isActive;
  useAutoCapture(isAutoCaptureArmed, takePhoto);

  return (
    <Screen
      layout="fixed"
      bottomControlsHeight={controlsSize?.height}
      header={
        <CaptureHeader
          mode={target.kind === 'newWork' ? mode : null}
          onModeChange={setMode}
        />
      }>
      <Viewfinder
        lens={lens}
        exposureBias={exposureBias}
        cameraState={cameraState}
        onCameraStateChange={setCameraState}
        eyedropper={eyedropper}
        isTakingPhoto={shutter.isBusy}>
        {mode === 'batch' &&
          isAutoCaptureArmed &&
          failureDescription === null && <NextWorkPrompt />}
        <NoticeArea
          batch={batch}
          eyedropper={eyedropper}
          canZoomIn={lenses.some(
            ({zoomFactor}) => zoomFactor > Math.max(1, lens.zoomFactor),
          )}
          failureDescription={failureDescription}
          onDismissFailure={() => setFailureDescription(null)}
        />
      </Viewfinder>
      <View style={styles.controls} onLayout={handleControlsLayout}>
        {lens.exposureRange && (
          <ExposureControl
            range={lens.exposureRange}
            value={exposureBias}
            onChange={setExposureBias}
          />
        )}
        <ToolRow
          lenses={lenses}
          lens={lens}
          onLensChange={setLens}
          eyedropper={eyedropper}
        />
        <View style={styles.shutterRow}>
          <View style={styles.shutterSide}>
            <IconButton
              icon="image"
              variant="surface"
              accessibilityLabel={intl.formatMessage(messages.importPhotos)}
              isDisabled={shutter.isBusy}
              onPress={importPhotos}
              style={styles.importButton}
            />
          </View>
          <ShutterButton
            isBusy={shutter.isBusy}
            isDisabled={!canTakePhoto}
            isCountingDown={isAutoCaptureArmed}
            onPress={takePhoto}
          />
          <View style={styles.shutterSide}>
            {batch.photoCount > 0 && (
              <BatchThumbnail batch={batch} isDisabled={shutter.isBusy} />
            )}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: spacing.screen,
  },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  shutterSide: {width: 52, alignItems: 'center'},
  importButton: {borderRadius: radii.input},
});
