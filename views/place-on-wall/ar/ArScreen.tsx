import {useRef, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {useToasts} from '../../../components/toasts/useToasts';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {useServices} from '../../../helpers/useServices';
import type {Point} from '../../../imaging/types';
import type {ArSession} from '../../../services/AugmentedReality';
import {INITIAL_PLACEMENT} from '../../../wall/placement';
import {scaleSize} from '../../../wall/trueSize';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {getPoseAt} from '../../../wall/wallPose';
import {messages} from '../messages';
import {PlacementActions} from '../placement/PlacementActions';
import {PlacementEditor} from '../placement/PlacementEditor';
import {usePlacement} from '../placement/usePlacement';
import {ArHeader} from './ArHeader';
import {SearchControls} from './SearchControls';
import {StatusBarScrim} from './StatusBarScrim';
import {useSessionStatus} from './useSessionStatus';
import {useShareSnapshot} from './useShareSnapshot';
import {useWallSelection} from './useWallSelection';
import {WallTarget} from './WallTarget';

interface ArScreenProps {
  artwork: WallArtwork;
  onRestart: () => void;
  onUsePhoto: () => void;
}

/** One AR session and its overlays. */
export function ArScreen({
  artwork,
  onRestart,
  onUsePhoto,
}: ArScreenProps): ReactElement {
  const {formatMessage} = useIntl();
  const {augmentedReality, files, haptics} = useServices();
  const {showToast} = useToasts();
  const sessionRef = useRef<ArSession>(null);
  const [viewSize, handleLayout] = useLayoutSize();
  const status = useSessionStatus(sessionRef);
  const {wall, wallToView, selectWall, clearWall, handleCameraChange} =
    useWallSelection(sessionRef, viewSize);
  const placementState = usePlacement(INITIAL_PLACEMENT);
  const {placement, setPlacement} = placementState;
  const {isSharing, shareSnapshot} = useShareSnapshot(
    sessionRef,
    artwork.work.title,
  );

  const placedWork = wall && {
    imageUri: files.getUri(artwork.texturePath),
    sizeMeters: scaleSize(artwork.sizeMeters, placement.scale),
    pose: getPoseAt(wall, placement.center),
  };

  function placeWork(viewPoint?: Point): void {
    if (selectWall(viewPoint)) {
      haptics.playEffect('impact');
    } else {
      showToast({tone: 'info', message: formatMessage(messages.tapMissed)});
    }
  }

  function removeWork(): void {
    clearWall();
    setPlacement(INITIAL_PLACEMENT);
  }

  function renderControls(): ReactElement {
    if (status.isInterrupted) {
      return (
        <>
          <Button
            label={formatMessage(messages.startOver)}
            onPress={onRestart}
          />
          <Button
            label={formatMessage(messages.usePhoto)}
            variant="secondary"
            onPress={onUsePhoto}
          />
        </>
      );
    }
    return wall ? (
      <PlacementActions
        artwork={artwork}
        placementState={placementState}
        secondaryAction={{
          label: formatMessage(messages.placeAgain),
          onPress: removeWork,
        }}
        isSharing={isSharing}
        onShare={shareSnapshot}
      />
    ) : (
      <SearchControls
        artwork={artwork}
        status={status}
        onUsePhoto={onUsePhoto}
      />
    );
  }

  const backdrop = (
    <View
      testID="ar-view"
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}>
      {viewSize && (
        <>
          <augmentedReality.View
            ref={sessionRef}
            size={viewSize}
            placedWork={placedWork}
            onCameraChange={handleCameraChange}
          />
          <StatusBarScrim />
          {wall ? (
            <PlacementEditor
              {...placementState}
              artwork={artwork}
              wallToView={wallToView}
              viewSize={viewSize}
            />
          ) : (
            <WallTarget
              sizeMeters={artwork.sizeMeters}
              wallToView={wallToView}
              onTap={placeWork}
            />
          )}
        </>
      )}
    </View>
  );

  return (
    <Screen
      layout="fixed"
      header={null}
      backdrop={backdrop}
      footer={renderControls()}>
      <ArHeader banner={status.isInterrupted ? 'interrupted' : status.banner} />
    </Screen>
  );
}
