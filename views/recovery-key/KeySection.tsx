import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Skeleton} from '../../components/states/Skeleton';
import {commonMessages} from '../../i18n/commonMessages';
import {useFindRecoveryKeyQuery, useListDevicesQuery} from '../../store/sync';
import type {RecoveryKeyState} from '../../sync/storage/checkpoint';
import {KeyCard} from './KeyCard';
import {messages} from './messages';

/** Shows the key, unless it is known not to work. */
export function KeySection({
  keyState,
}: {
  keyState: RecoveryKeyState | null;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {data: recoveryKey, isFetching, refetch} = useFindRecoveryKeyQuery();
  const {data: devices} = useListDevicesQuery();

  if (keyState === null || keyState === 'replacing') {
    return (
      <Banner
        icon="key"
        title={formatMessage(messages.pendingTitle)}
        description={formatMessage(messages.pendingDescription)}
      />
    );
  }
  if (
    devices?.some(
      device => device.isThisDevice && !device.hasCurrentRecoveryKey,
    )
  ) {
    return (
      <Banner
        icon="key"
        title={formatMessage(messages.replacedTitle)}
        description={formatMessage(messages.replacedDescription)}
      />
    );
  }
  if (isFetching) {
    return <Skeleton heights={[300, 52]} />;
  }
  if (!recoveryKey) {
    return (
      <Banner
        icon="warning"
        iconColor="warning"
        title={formatMessage(messages.unreadableTitle)}
        action={{label: formatMessage(commonMessages.retry), onPress: refetch}}
      />
    );
  }
  return <KeyCard recoveryKey={recoveryKey} isSaved={keyState === 'saved'} />;
}
