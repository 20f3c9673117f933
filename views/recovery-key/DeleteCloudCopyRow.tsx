import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {useDialogs} from '../../components/sheets/useDialogs';
import {describeSyncError} from '../../components/sync/describeSyncStatus';
import {useToasts} from '../../components/toasts/useToasts';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {useDeleteCloudCopyMutation} from '../../store/sync';
import {RemoteFilesError} from '../../sync/errors';
import {messages} from './messages';

export function DeleteCloudCopyRow(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {colors} = useActiveTheme();
  const {confirmAction} = useDialogs();
  const {closeScreen} = useNavigation();
  const {showToast} = useToasts();
  const [deleteCloudCopy, {isLoading}] = useDeleteCloudCopyMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle),
      description: formatMessage(messages.deleteDescription),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await deleteCloudCopy();
    if (error instanceof RemoteFilesError) {
      showToast({
        tone: 'error',
        message: formatMessage(messages.deleteBlocked, {
          count: error.fileCount,
        }),
      });
    } else if (error) {
      showToast({tone: 'error', message: describeSyncError(intl, error)});
    } else {
      showToast({tone: 'success', message: formatMessage(messages.deleted)});
      await closeScreen();
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="trash"
        title={formatMessage(messages.deleteCopy)}
        titleColor="danger"
        trailing={isLoading && <ActivityIndicator color={colors.text} />}
        isDisabled={isLoading}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
