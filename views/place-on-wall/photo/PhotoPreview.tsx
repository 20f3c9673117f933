import type {SkImage} from '@shopify/react-native-skia';
import {useMemo, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {usePhotoImage} from '../../../components/corner-editor/usePhotoImage';
import {useShareExport} from '../../../components/export/useShareExport';
import {Screen} from '../../../components/Screen';
import {TextButton} from '../../../components/TextButton';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {commonMessages} from '../../../i18n/commonMessages';
import {scaleToFit} from '../../../imaging/geometry/scaleToFit';
import {useNavigation} from '../../../navigation/useNavigation';
import {useExportPhotoViewMutation} from '../../../store/wall';
import type {WallPhoto} from '../../../wall/importWallPhoto';
import {
  getInitialPlacement,
  isScaleReliable,
} from '../../../wall/photoAccuracy';
import type {PhotoReference} from '../../../wall/photoReference';
import {getWorkBounds} from '../../../wall/placement';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {LoadStatus} from '../LoadStatus';
import {messages} from '../messages';
import {PlacementActions} from '../placement/PlacementActions';
import {usePlacement} from '../placement/usePlacement';
import {PhotoCanvas} from './PhotoCanvas';
import {StepHeader} from './StepHeader';

interface PhotoPreviewProps {
  artwork: WallArtwork;
  photo: WallPhoto;
  wallImage: SkImage;
  reference: PhotoReference;
  onBack: () => void;
  onNewPhoto: () => void;
}

export function PhotoPreview({
  artwork,
  photo,
  wallImage,
  reference,
  onBack,
  onNewPhoto,
}: PhotoPreviewProps): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const shareExport = useShareExport();
  const [exportPhotoView] = useExportPhotoViewMutation();
  const {work, sizeMeters, texturePath} = artwork;
  const {photoImage: texture, error, refetch} = usePhotoImage(texturePath);
  const [initialPlacement] = useState(() =>
    getInitialPlacement(reference, photo, sizeMeters),
  );
  const placementState = usePlacement(initialPlacement);
  const workBounds = getWorkBounds(placementState.placement, sizeMeters);
  const isScaleUncertain = !isScaleReliable(reference, photo, workBounds);
  const [areaSize, handleLayout] = useLayoutSize();
  const viewSize = useMemo(
    () => areaSize && scaleToFit(photo, areaSize),
    [areaSize, photo],
  );

  function shareView(): Promise<void> {
    return shareExport(control =>
      exportPhotoView({
        baseName: formatMessage(messages.workOnWall, {title: work.title}),
        photoPath: photo.path,
        reference,
        texturePath,
        workBounds,
        ...control,
      }).unwrap(),
    );
  }

  const header = (
    <StepHeader
      title={formatMessage(messages.previewTitle)}
      trailing={
        <TextButton
          label={formatMessage(commonMessages.done)}
          color="text"
          align="right"
          onPress={closeScreen}
        />
      }
      onBack={onBack}
    />
  );
  const footer = (
    <PlacementActions
      artwork={artwork}
      placementState={placementState}
      secondaryAction={{
        label: formatMessage(messages.newPhoto),
        onPress: onNewPhoto,
      }}
      isScaleUncertain={isScaleUncertain}
      onShare={shareView}
    />
  );

  return (
    <Screen layout="fixed" header={header} footer={footer}>
      <View testID="wall-photo" onLayout={handleLayout} style={styles.area}>
        {texture && viewSize ? (
          <PhotoCanvas
            artwork={artwork}
            wallImage={wallImage}
            workImage={texture.image}
            reference={reference}
            isScaleUncertain={isScaleUncertain}
            placementState={placementState}
            viewSize={viewSize}
          />
        ) : (
          <LoadStatus error={error} onRetry={refetch} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
