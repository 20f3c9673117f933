import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ADDITIONAL_PHOTO_KINDS} from '../../catalog/types';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {useDialogs} from '../../components/sheets/useDialogs';
import {photoKindMessages} from '../../components/stages/messages';
import {Text} from '../../components/Text';
import {messages, photoKindDescriptions} from './messages';
import {PhotoSection} from './PhotoSection';
import {PhotoStrip} from './PhotoStrip';

export function AdditionalPhotos({
  details,
}: {
  details: WorkDetails;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const {chooseSource} = useAddPhoto();

  async function addPhoto(): Promise<void> {
    const chosenKind = await chooseOption({
      title: formatMessage(messages.photoKindTitle),
      options: ADDITIONAL_PHOTO_KINDS.map(kind => ({
        value: kind,
        label: formatMessage(photoKindMessages[kind]),
        description: formatMessage(photoKindDescriptions[kind]),
      })),
    });
    if (chosenKind) {
      await chooseSource(formatMessage(messages.addPhoto), {
        kind: chosenKind,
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
