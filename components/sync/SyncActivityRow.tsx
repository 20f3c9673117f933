import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {hasLargeText} from '../../helpers/hasLargeText';
import {useActiveTheme} from '../../helpers/useActiveTheme';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {useRetrySyncMutation} from '../../store/sync';
import {selectSyncStatus} from '../../store/syncStatus';
import {ListRow} from '../lists/ListRow';
import {TaskProgressBar} from '../TaskProgressBar';
import {TextButton} from '../TextButton';
import type {SyncActivity} from './describeSyncStatus';
import {messages} from './messages';

export function SyncActivityRow({
  title,
  description,
  progress,
  remedy,
}: SyncActivity): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useActiveTheme();
  const {openScreen} = useNavigation();
  const {isRunning} = useStoreSelector(selectSyncStatus);
  const [retrySync] = useRetrySyncMutation();

  if (remedy === 'reconnect') {
    return (
      <ListRow title={title} titleColor="warning" description={description}>
        <TextButton
          label={formatMessage(messages.reconnect)}
          align="left"
          onPress={() => openScreen('ReconnectSync')}
        />
      </ListRow>
    );
  }
  if (remedy === 'retry') {
    const isStacked = hasLargeText();
    const retryButton = (
      <TextButton
        label={formatMessage(messages.retry)}
        align={isStacked ? 'left' : 'right'}
        isDisabled={isRunning}
        onPress={retrySync}
      />
    );
    return (
      <ListRow
        title={title}
        titleColor="warning"
        description={description}
        trailing={!isStacked && retryButton}>
        {isStacked && retryButton}
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      description={description}
      trailing={
        isRunning &&
        !progress && <ActivityIndicator color={colors.textSecondary} />
      }>
      {progress && (
        <TaskProgressBar accessibilityLabel={title} progress={progress} />
      )}
    </ListRow>
  );
}
