import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {formatByteCount} from '../../helpers/formatByteCount';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {useGetStorageUsageQuery} from '../../store/storage';
import {useCountTrashQuery} from '../../store/trash';
import {messages} from './messages';

export function LibrarySection(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {openScreen} = useNavigation();
  const {data: usage} = useGetStorageUsageQuery();
  const {data: count} = useCountTrashQuery();
  return (
    <ListGroup title={formatMessage(messages.library)}>
      <ListRow
        title={formatMessage(messages.storage)}
        value={usage && formatByteCount(intl, usage.usedBytes)}
        description={
          usage &&
          formatMessage(messages.freeStorage, {
            size: formatByteCount(intl, usage.freeBytes),
          })
        }
      />
      <ListRow
        title={formatMessage(messages.trash)}
        value={
          count === undefined
            ? undefined
            : formatMessage(
                count === 0 ? messages.emptyTrash : commonMessages.workCount,
                {count},
              )
        }
        onPress={() => openScreen('Trash')}
      />
      <ListRow
        title={formatMessage(messages.restoreArchive)}
        onPress={() => openScreen('RestoreArchive')}
      />
    </ListGroup>
  );
}
