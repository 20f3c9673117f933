import {useState, type ReactElement} from 'react';
import {usePhotoImage} from '../../../components/corner-editor/usePhotoImage';
import {Screen} from '../../../components/Screen';
import type {WallPhoto} from '../../../wall/importWallPhoto';
import type {PhotoReference} from '../../../wall/photoReference';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {LoadStatus} from '../LoadStatus';
import {PhotoPreview} from './PhotoPreview';
import {ReferenceEditor} from './ReferenceEditor';
import {StepHeader} from './StepHeader';
import {useReferenceDraft} from './useReferenceDraft';

interface PhotoStepsProps {
  artwork: WallArtwork;
  photo: WallPhoto;
  onNewPhoto: () => void;
}

/** The user marks a reference in `photo`, and then moves the work on it. */
export function PhotoSteps({
  artwork,
  photo,
  onNewPhoto,
}: PhotoStepsProps): ReactElement {
  const {photoImage, error, refetch} = usePhotoImage(photo.path);
  const draft = useReferenceDraft(photo, artwork.work.unit);
  const [reference, setReference] = useState<PhotoReference | null>(null);

  if (!photoImage) {
    return (
      <Screen header={<StepHeader onBack={onNewPhoto} />}>
        <LoadStatus error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return reference ? (
    <PhotoPreview
      artwork={artwork}
      photo={photo}
      wallImage={photoImage.image}
      reference={reference}
      onBack={() => setReference(null)}
      onNewPhoto={onNewPhoto}
    />
  ) : (
    <ReferenceEditor
      wallImage={photoImage.image}
      draft={draft}
      onBack={onNewPhoto}
      onSubmit={setReference}
    />
  );
}
