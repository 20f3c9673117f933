import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {Text} from '../../components/Text';
import {AddPhotoDialog, type PhotoChoice} from './AddPhotoDialog';
import {messages} from './messages';
import {PhotoSection} from './PhotoSection';
import {PhotoStrip} from './PhotoStrip';

export function AdditionalPhotos({
  details,
}: {
  details: WorkDetails;
}): ReactElement {
  const {formatMessage} = useIntl();
  const showSheet = useShowSheet();
  const photoSources = useAddPhoto();

  async function addPhoto(): Promise<void> {
    const choice = await showSheet<PhotoChoice>(closeSheet => (
      <AddPhotoDialog onClose={closeSheet} />
    ));
    if (choice) {
      await photoSources[choice.source]({
        kind: choice.kind,
        workId: details.work.id,
      });
    }
  }

  return (
    <PhotoSection
      title={formatMessage(messages.additionalPhotos)}
      addLabel={formatMessage(messages.addPhoto)}
      onAdd={addPhoto}>
      {details.additionalPhotos.length > 0 ? (
        <PhotoStrip details={details} group="additionalPhotos" />
      ) : (
        <Text color="textSecondary">
          {formatMessage(messages.additionalPhotosEmpty)}
        </Text>
      )}
    </PhotoSection>
  );
}
