import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {usePickPhotos} from '../../../components/add-photo/usePickPhotos';
import {Button} from '../../../components/Button';
import {CameraAccessGuard} from '../../../components/camera-access/CameraAccessGuard';
import {Screen} from '../../../components/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {useToasts} from '../../../components/toasts/useToasts';
import {useImportWallPhotoMutation} from '../../../store/wall';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';
import {PhotoSteps} from './PhotoSteps';
import {StepHeader} from './StepHeader';
import {WallCamera} from './WallCamera';

interface PhotoModeProps {
  artwork: WallArtwork;
  onBack: () => void;
}

/** Gets a photo of the wall from the camera or the picker, and then hands it to `PhotoSteps`. */
export function PhotoMode({artwork, onBack}: PhotoModeProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const pickPhotos = usePickPhotos();
  const [importWallPhoto, {data: photo, isLoading, reset: clearPhoto}] =
    useImportWallPhotoMutation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function importPhoto(uri: string | Promise<string>): Promise<void> {
    try {
      await importWallPhoto(await uri).unwrap();
      setIsCameraOpen(false);
    } catch (error) {
      showError(error, formatMessage(messages.photoFailed));
    }
  }

  async function choosePhoto(): Promise<void> {
    const [pickedPhoto] = await pickPhotos(1);
    if (pickedPhoto) {
      await importPhoto(pickedPhoto.uri);
    }
  }

  if (photo) {
    return (
      <PhotoSteps artwork={artwork} photo={photo} onNewPhoto={clearPhoto} />
    );
  }

  const chooseButton = (
    <Button
      label={formatMessage(messages.choosePhoto)}
      icon="image"
      variant="secondary"
      isBusy={isLoading}
      onPress={choosePhoto}
    />
  );
  if (isCameraOpen) {
    return (
      <CameraAccessGuard
        purpose={formatMessage(messages.cameraPurpose)}
        alternative={chooseButton}>
        {lens => (
          <WallCamera
            lens={lens}
            onCapture={importPhoto}
            onBack={() => setIsCameraOpen(false)}
          />
        )}
      </CameraAccessGuard>
    );
  }
  return (
    <Screen header={<StepHeader onBack={onBack} />}>
      <EmptyState
        title={formatMessage(messages.usePhoto)}
        description={formatMessage(messages.photoDescription)}>
        <Button
          label={formatMessage(messages.takePhoto)}
          icon="camera"
          isDisabled={isLoading}
          onPress={() => setIsCameraOpen(true)}
        />
        {chooseButton}
      </EmptyState>
    </Screen>
  );
}
