import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useAddPhoto} from '../../components/add-photo/useAddPhoto';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/sheets/useDialogs';
import {EmptyState} from '../../components/states/EmptyState';
import {TextButton} from '../../components/TextButton';
import {useNavigation} from '../../navigation/useNavigation';
import {messages} from './messages';

export function EmptyLibrary(): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const {openScreen} = useNavigation();
  const {openCamera, importPhotos} = useAddPhoto();

  async function chooseRestoreSource(): Promise<void> {
    const openSource = await chooseOption({
      title: formatMessage(messages.restore),
      options: [
        {
          value: () => openScreen('RestoreLibrary'),
          icon: 'cloud',
          label: formatMessage(messages.restoreFromCloud),
          description: formatMessage(messages.restoreFromCloudDescription),
        },
        {
          value: () => openScreen('RestoreArchive'),
          icon: 'archive',
          label: formatMessage(messages.restoreFromArchive),
          description: formatMessage(messages.restoreFromArchiveDescription),
        },
      ],
    });
    await openSource?.();
  }

  return (
    <EmptyState
      title={formatMessage(messages.emptyTitle)}
      description={formatMessage(messages.emptyDescription)}>
      <Button
        icon="camera"
        label={formatMessage(messages.capture)}
        onPress={() => openCamera({kind: 'newWork'})}
      />
      <Button
        icon="image"
        variant="secondary"
        label={formatMessage(messages.import)}
        onPress={() => importPhotos({kind: 'newWork'})}
      />
      <TextButton
        label={formatMessage(messages.restore)}
        onPress={chooseRestoreSource}
      />
    </EmptyState>
  );
}
